import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionBar } from '../../../components/SelectionBar';
import { useAppNavigation } from '../../../navigation/routes';
import { useStatusChange } from '../useStatusChange';

interface OrderSelectionBarProps {
  orderIds: string[];
  onFinish: () => void;
}

/** Printing keeps the selection, because changing the status usually follows it. */
export function OrderSelectionBar({ orderIds, onFinish }: OrderSelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pickStatus } = useStatusChange();
  return (
    <SelectionBar
      selectedCount={orderIds.length}
      actions={[
        { label: t('labels.short'), onPress: () => navigation.navigate('Labels', { orderIds }) },
        {
          label: t('documents.packingSlips'),
          onPress: () => navigation.navigate('Documents', { orderIds }),
        },
        {
          label: t('orders.fields.status'),
          onPress: () => pickStatus({ orderIds, onChanged: onFinish }),
        },
      ]}
    />
  );
}
