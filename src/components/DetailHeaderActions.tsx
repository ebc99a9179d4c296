import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useAppNavigation } from '../navigation/routes';
import { IconButton, TextButton } from '../ui/Button';
import { MenuSheet, type MenuAction } from '../ui/overlay/MenuSheet';
import { useSheets } from '../ui/overlay/SheetHost';
import { HStack } from '../ui/Stack';
import { LIMITED_FONT_SCALE } from '../ui/Text';
import { spacing } from '../ui/theme/tokens';

interface DetailHeaderActionsProps {
  /** The menu's title. */
  recordName: string;
  onEdit: () => void;
  menuActions: MenuAction[];
}

/** Puts Edit and a menu in the stack's header for as long as it is mounted. */
export function DetailHeaderActions(props: DetailHeaderActionsProps): null {
  const { recordName, onEdit, menuActions } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useSheets();
  // Setting the options renders the whole stack, so they must not change with each render.
  const editRecord = useLatestCallback(onEdit);
  const openMenu = useLatestCallback(() =>
    openSheet(<MenuSheet title={recordName} actions={menuActions} />),
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HStack gap="xs" style={styles.actions}>
          <TextButton
            label={t('common.edit')}
            variant="body"
            weight="regular"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            onPress={editRecord}
          />
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
        </HStack>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, editRecord, openMenu, t]);

  return null;
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: spacing.xs } });
