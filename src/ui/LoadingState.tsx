import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColors } from './theme/colors';
import { spacing } from './theme/tokens';

/** Most queries finish sooner than this, and then no spinner flashes. */
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
});
