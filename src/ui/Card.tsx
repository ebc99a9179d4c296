import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from './theme/colors';
import { radii, spacing } from './theme/tokens';

export function Separator(): ReactElement {
  const colors = useColors();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

/** A rounded surface that draws a separator between its direct children. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** Gives free-form content the insets of a row. */
export function CardContent({ style, ...props }: ViewProps): ReactElement {
  return <View style={[cardStyles.content, style]} {...props} />;
}

export const cardStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  separator: { height: 1, marginStart: spacing.lg },
});
