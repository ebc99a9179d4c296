import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionBar } from '../../../components/SelectionBar';
import { listOrderSummaries } from '../../../database/queries/orderLists';
import { useAppNavigation } from '../../../navigation/routes';
import { useDatabaseQuery } from '../../../state/queries';
import { useStatusChange } from '../useStatusChange';

interface OrderSelectionBarProps {
  selectedIds: string[];
  onFinish: () => void;
}

/** Printing keeps the selection, because changing the status usually follows it. */
export function OrderSelectionBar({ selectedIds, onFinish }: OrderSelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pickStatus } = useStatusChange();
  // An order can be deleted, here or on another device, while it is selected.
  const orders = useDatabaseQuery(['selectedOrders', selectedIds], ({ database }) =>
    listOrderSummaries(database, selectedIds),
  ).data;
  const orderIds = orders?.map((order) => order.id) ?? [];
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
