import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonAction } from '../ui/Button';
import { BottomBar } from '../ui/Screen';
import { HStack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/theme/useLayout';

interface SelectionBarProps {
  selectedCount: number;
  actions: ButtonAction[];
}

/** The actions of a list in selection mode. */
export function SelectionBar({ selectedCount, actions }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // In a narrow window the tab bar is below, and covers the inset.
  const { isWide } = useLayout();
  return (
    <BottomBar bottomInset={isWide ? insets.bottom : 0}>
      <Text role="status" variant="footnote" color="secondaryText" isCentered>
        {t('common.selectedCount', { count: selectedCount })}
      </Text>
      <HStack gap="sm" style={styles.actions}>
        {actions.map((action) => (
          <View key={action.label} style={styles.action}>
            <Button variant="tinted" isDisabled={selectedCount === 0} {...action} />
          </View>
        ))}
      </HStack>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Unlike in a `TileRow`, the widths follow the labels, so that three fit in a 320-point window.
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
