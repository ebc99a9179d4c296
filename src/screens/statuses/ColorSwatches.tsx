import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_COLORS } from '../../domain/statuses';
import { useColors } from '../../ui/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

const COLOR_NAMES = Object.keys(STATUS_COLORS) as (keyof typeof STATUS_COLORS)[];

interface ColorSwatchesProps {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function ColorSwatches({ selectedColor, onSelect }: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.swatches}>
      {COLOR_NAMES.map((name) => {
        const color = STATUS_COLORS[name];
        const isSelected = color === selectedColor;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`statuses.colors.${name}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(color)}
            style={styles.cell}
          >
            <View style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { alignItems: 'center', width: '20%', paddingVertical: spacing.xs },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.round,
  },
  swatch: { flex: 1, borderRadius: radii.round },
});
