import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HStack, SplitRow } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { MIN_TOUCH_SIZE, spacing } from './theme/tokens';

interface SectionHeaderProps {
  title: string;
  /** Shown after the title in the secondary colour, such as a count. */
  detail?: string;
  titleColor?: ColorName;
  action?: ReactElement | false;
}

export const SectionHeader = memo(function SectionHeader(props: SectionHeaderProps): ReactElement {
  const title = (
    <HStack style={styles.titleGroup}>
      <Text
        role="heading"
        variant="callout"
        weight="semibold"
        color={props.titleColor}
        numberOfLines={1}
        style={styles.title}
      >
        {props.title}
      </Text>
      {props.detail !== undefined && (
        <Text variant="callout" color="secondaryText" isTabular>
          {props.detail}
        </Text>
      )}
    </HStack>
  );
  return (
    <View style={styles.header}>
      <SplitRow leading={title} trailing={props.action || null} />
    </View>
  );
});

export function SectionFooter({ children }: { children: string }): ReactElement {
  return (
    <Text variant="footnote" color="secondaryText" style={styles.footer}>
      {children}
    </Text>
  );
}

interface SectionProps extends Partial<SectionHeaderProps> {
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children, ...header }: SectionProps): ReactElement {
  return (
    <View style={title !== undefined && styles.titledSection}>
      {title !== undefined && <SectionHeader title={title} {...header} />}
      {children}
      {footer !== undefined && <SectionFooter>{footer}</SectionFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header is as tall as its action's touch target, which already separates it from above.
  titledSection: { marginTop: -spacing.xs },
  header: { marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
  titleGroup: { gap: 6, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
  title: { flexShrink: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
