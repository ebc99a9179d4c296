import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../../components/useAction';
import { useAppContext } from '../../../state/appContext';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { useToast } from '../../../ui/overlay/toasts';
import { RowButton } from '../../../ui/Row';
import { VStack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

export function TrackingNumberCard({ trackingNumber }: { trackingNumber: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useAppContext();
  const showToast = useToast();
  const { runAction } = useAction();

  async function copyTrackingNumber(): Promise<void> {
    await clipboard.copyText(trackingNumber);
    showToast({ message: t('orders.trackingNumberCopied') });
  }

  return (
    <Card>
      <RowButton
        aria-label={t('orders.copyTrackingNumber', { trackingNumber })}
        onPress={() => runAction(copyTrackingNumber)}
      >
        <VStack isFlexible>
          <Text variant="footnote" color="secondaryText">
            {t('orders.fields.trackingNumber')}
          </Text>
          <Text isTabular>{trackingNumber}</Text>
        </VStack>
        <Icon icon={Copy} color="accent" />
      </RowButton>
    </Card>
  );
}
