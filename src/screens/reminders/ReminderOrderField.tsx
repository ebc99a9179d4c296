import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OrderRow } from '../../components/OrderRow';
import { RecordSheet } from '../../components/pickers/RecordSheet';
import { findLiveRow } from '../../database/bulkSql';
import { listOrders } from '../../database/queries/orderLists';
import type { ReminderInput } from '../../domain/reminders';
import { useDatabaseQuery } from '../../state/queries';
import { useSheets } from '../../ui/overlay/SheetHost';
import { LinkRow } from '../../ui/Row';

/** Links a custom reminder to an open order. */
export function ReminderOrderField({
  control,
}: {
  control: Control<ReminderInput, unknown, ReminderInput>;
}): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { field } = useController({ control, name: 'orderId' });
  const orderId = field.value;
  const order = useDatabaseQuery(['orderRow', orderId], async ({ database }) =>
    orderId === null ? null : findLiveRow(database, 'orders', orderId),
  ).data;
  const label = t('common.recordKinds.orders');

  const sheet = (
    <RecordSheet
      title={label}
      searchLabel={t('orders.search')}
      queryName="openOrders"
      // The deadline sort lists open orders first, so a page that the filter shortens is the last.
      loadPage={async (database, searchText, range) =>
        (await listOrders(database, { searchText }, 'deadline', range)).filter(
          (item) => !item.isFinished,
        )
      }
      renderItem={(item, onPress) => (
        <OrderRow order={item} isHighlighted={item.id === orderId} onPress={onPress} />
      )}
      onSelect={(item) => field.onChange(item.id)}
      getActions={() => [
        { icon: X, label: t('reminders.noOrder'), onPress: () => field.onChange(null) },
      ]}
    />
  );
  return (
    <LinkRow
      label={label}
      value={order?.title ?? t('common.none')}
      onPress={() => openSheet(sheet)}
    />
  );
}
