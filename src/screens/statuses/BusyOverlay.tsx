import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/colors';
import { radii, spacing } from '../../ui/theme/tokens';

/** Most writes finish sooner than this, and then nothing flashes. */
const APPEARANCE_DELAY_MS = 300;

/** Covers the screen and blocks its touches during a write that can take seconds. */
export function BusyOverlay({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <Animated.View
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      aria-modal
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <Text role="status" weight="medium" isCentered>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
  panel: { gap: spacing.lg, padding: spacing.xxl, borderRadius: radii.sheet },
});
