import { Children, Fragment, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColorStyles } from './theme/colorStyles';
import { radii, spacing } from './theme/tokens';

interface SeparatorProps {
  /** Lies over the top edge of its parent, and takes no height. */
  isOverlay?: boolean;
}

export const Separator = memo(function Separator({ isOverlay }: SeparatorProps): ReactElement {
  const { background } = useColorStyles();
  return <View style={[styles.separator, background.separator, isOverlay && styles.overlay]} />;
});

/** A rounded surface that draws a separator between its direct children. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const { background } = useColorStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, background.surface]}>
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
  overlay: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
