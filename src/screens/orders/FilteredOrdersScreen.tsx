import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderList } from '../../components/OrderList';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';

/** The orders behind a figure on another screen. */
export function FilteredOrdersScreen({ route }: ScreenProps<'FilteredOrders'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderList
      filter={route.params.filter}
      emptyState={<EmptyState icon={Inbox} title={t('orders.noneInStatus')} />}
    />
  );
}
