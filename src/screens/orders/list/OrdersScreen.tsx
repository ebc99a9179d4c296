import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hammer from 'lucide-react-native/icons/hammer';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/QueryView';
import { useNewOrder } from '../../../components/useNewOrder';
import { countOrdersByStatus } from '../../../database/queries/orderLists';
import { listStatuses } from '../../../database/queries/statuses';
import { useDetailPane } from '../../../navigation/detailPane';
import { useAppNavigation } from '../../../navigation/routes';
import { useDatabaseQuery } from '../../../state/queries';
import { useSelection } from '../../../state/useSelection';
import { Button, IconButton, TextButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { MenuSheet } from '../../../ui/overlay/MenuSheet';
import { useSheets } from '../../../ui/overlay/SheetHost';
import { RootScreen } from '../../../ui/Screen';
import { OrderBrowser } from './OrderBrowser';
import { OrderSelectionBar } from './OrderSelectionBar';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openDetail } = useDetailPane();
  const { openSheet } = useSheets();
  const openNewOrder = useNewOrder();
  const selection = useSelection('orders');
  const overview = useDatabaseQuery(['orderOverview'], async ({ database }) => ({
    statuses: await listStatuses(database),
    statusCounts: await countOrdersByStatus(database),
  }));
  const hasOrders = Object.keys(overview.data?.statusCounts ?? {}).length > 0;

  const menu = (
    <MenuSheet
      title={t('orders.title')}
      actions={[
        { label: t('orders.select'), icon: CircleCheck, onPress: selection.startSelection },
        {
          label: t('orders.openItems.title'),
          icon: Hammer,
          onPress: () => openDetail('OpenItems'),
        },
        { label: t('payments.balanceDue'), icon: Wallet, onPress: () => openDetail('BalanceDue') },
      ]}
    />
  );
  const actions = selection.selectedIds ? (
    <TextButton
      variant="body"
      weight="semibold"
      label={t('common.done')}
      onPress={selection.endSelection}
    />
  ) : (
    <>
      {hasOrders && (
        <IconButton
          variant="neutral"
          icon={CalendarDays}
          label={t('calendar.title')}
          onPress={() => openDetail('Calendar')}
        />
      )}
      {hasOrders && (
        <IconButton
          variant="neutral"
          icon={Ellipsis}
          label={t('orders.moreActions')}
          onPress={() => openSheet(menu)}
        />
      )}
      <IconButton
        variant="filled"
        icon={Plus}
        label={t('orders.new')}
        onPress={() => openNewOrder()}
      />
    </>
  );

  return (
    <RootScreen title={t('orders.title')} actions={actions}>
      <QueryView query={overview}>
        {(data) =>
          hasOrders ? (
            <OrderBrowser {...data} selection={selection} />
          ) : (
            <EmptyState
              icon={PackageOpen}
              sideIcons={[Shirt, Palette]}
              title={t('orders.emptyTitle')}
              message={t('orders.emptyMessage')}
            >
              <Button icon={Plus} label={t('orders.add')} onPress={() => openNewOrder()} />
              <TextButton
                label={t('dataImport.fromMarketplace')}
                isCentered
                onPress={() => navigation.navigate('Import')}
              />
            </EmptyState>
          )
        }
      </QueryView>
      {selection.selectedIds && (
        <OrderSelectionBar orderIds={selection.selectedIds} onFinish={selection.endSelection} />
      )}
    </RootScreen>
  );
}
