import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, type ColorName } from './theme/colors';
import { radii } from './theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  hasTrack?: boolean;
}

/** Decorative: show the same figure as text beside it. */
export function ProgressBar(props: ProgressBarProps): ReactElement {
  const { fraction, color = 'accent', hasTrack = true } = props;
  const colors = useColors();
  const width = `${clamp(fraction || 0, 0, 1) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.bar, hasTrack && { backgroundColor: colors.fill }]}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: radii.round } });
