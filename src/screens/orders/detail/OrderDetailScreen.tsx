import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeaderActions } from '../../../components/DetailHeaderActions';
import { NotesSection } from '../../../components/NotesSection';
import { PhotoSection } from '../../../components/photos/PhotoSection';
import { QueryView } from '../../../components/QueryView';
import { TextEntrySheet } from '../../../components/TextEntrySheet';
import { useNewOrder } from '../../../components/useNewOrder';
import { useRecordDeletion } from '../../../components/useRecordDeletion';
import { orderInputSchema } from '../../../domain/inputs';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { saveTrackingNumber } from '../../../services/orders/saveTrackingNumber';
import { useAppContext } from '../../../state/appContext';
import { useDatabaseQuery } from '../../../state/queries';
import { Columns } from '../../../ui/Columns';
import { useSheets } from '../../../ui/overlay/SheetHost';
import { ScrollContent } from '../../../ui/Screen';
import { MAX_COLUMNS_WIDTH } from '../../../ui/theme/tokens';
import { loadOrderContent, type OrderContent } from './loadOrderContent';
import { OrderCustomerCard } from './OrderCustomerCard';
import { OrderHeading } from './OrderHeading';
import { OrderItemsCard } from './OrderItemsCard';
import { OrderReminders } from './OrderReminders';
import { TrackingNumberCard } from './TrackingNumberCard';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { id } = route.params;
  const query = useDatabaseQuery(['order', id], ({ database }) => loadOrderContent(database, id));
  return <QueryView query={query}>{(content) => <OrderCards {...content} />}</QueryView>;
}

function OrderCards({ detail, payments, reminders }: OrderContent): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const context = useAppContext();
  const { openSheet } = useSheets();
  const openNewOrder = useNewOrder();
  const requestDeletion = useRecordDeletion();
  const { id, title, notes, trackingNumber } = detail.order;
  const trackingSheet = (
    <TextEntrySheet
      title={t('orders.fields.trackingNumber')}
      initialText={trackingNumber}
      schema={orderInputSchema.shape.trackingNumber}
      isCode
      save={(text) => saveTrackingNumber(context, id, text)}
    />
  );

  return (
    <ScrollContent maxWidth={MAX_COLUMNS_WIDTH}>
      <DetailHeaderActions
        recordName={title}
        onEdit={() => navigation.navigate('OrderForm', { id })}
        menuActions={[
          {
            label: t(
              trackingNumber === '' ? 'orders.addTrackingNumber' : 'orders.editTrackingNumber',
            ),
            icon: Truck,
            onPress: () => openSheet(trackingSheet),
          },
          {
            label: t('orders.duplicate'),
            icon: Copy,
            onPress: () => openNewOrder({ duplicatedOrderId: id }),
          },
          {
            label: t('orders.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => requestDeletion({ tableName: 'orders', id, name: title }),
          },
        ]}
      />
      <OrderHeading detail={detail} />
      <Columns
        primary={<OrderItemsCard detail={detail} payments={payments} />}
        secondary={
          <>
            <OrderCustomerCard detail={detail} />
            {trackingNumber !== '' && <TrackingNumberCard trackingNumber={trackingNumber} />}
            <OrderReminders detail={detail} reminders={reminders} />
          </>
        }
        remainder={
          <>
            <NotesSection title={t('common.notes')} notes={notes} />
            <PhotoSection ownerType="order" ownerId={id} />
          </>
        }
      />
    </ScrollContent>
  );
}
