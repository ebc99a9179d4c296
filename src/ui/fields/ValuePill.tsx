import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { useColors } from '../theme/colors';
import { radii } from '../theme/tokens';

/** Shows a value in the style of the compact date picker of iOS. */
export function ValuePill({ text }: { text: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors.fill }]}>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { marginVertical: 5, paddingHorizontal: 10, paddingVertical: 6, borderRadius: radii.chip },
});
