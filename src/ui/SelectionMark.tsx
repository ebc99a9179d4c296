import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useColors } from './theme/colors';
import { radii } from './theme/tokens';

export function SelectionMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const colors = useColors();
  const markColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.secondaryText };
  return (
    <View style={[styles.mark, markColors]}>
      {isChecked && <Icon icon={Check} color="onAccent" size={15} isFixedSize />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
});
