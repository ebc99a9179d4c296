import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColors } from './theme/colors';
import { spacing } from './theme/tokens';

/** Most queries finish sooner than this, and then no spinner is mounted. */
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSpinnerShown, setIsSpinnerShown] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSpinnerShown(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.container}>
      {isSpinnerShown && (
        <Animated.View entering={FadeIn}>
          <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
});
