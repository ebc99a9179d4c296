import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '../../components/useAction';
import { usePopoverAnchor } from '../../components/usePopoverAnchor';
import type { PopoverAnchor } from '../../platform/sharing';
import { Button } from '../../ui/Button';

interface PrintActionsProps {
  isDisabled: boolean;
  print: () => Promise<void>;
  sharePdf: (anchor: PopoverAnchor) => Promise<void>;
}

export function PrintActions({ isDisabled, print, sharePdf }: PrintActionsProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAction();
  const { anchorProps, getAnchor } = usePopoverAnchor();
  return (
    <>
      <Button
        icon={Printer}
        label={t('common.print')}
        isDisabled={isDisabled}
        isBusy={isRunning}
        onPress={() => runAction(print)}
      />
      <View {...anchorProps}>
        <Button
          variant="plain"
          label={t('labels.savePdf')}
          isDisabled={isDisabled || isRunning}
          onPress={() => runAction(() => sharePdf(getAnchor()))}
        />
      </View>
    </>
  );
}
