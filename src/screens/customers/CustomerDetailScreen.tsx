import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DetailHeaderActions } from '../../components/DetailHeaderActions';
import { NotesSection } from '../../components/NotesSection';
import { OrderList } from '../../components/OrderList';
import { PhotoSection } from '../../components/photos/PhotoSection';
import { QueryView } from '../../components/QueryView';
import { useAddressLines } from '../../components/useAddressLines';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { findCustomerDetail, type CustomerDetail } from '../../database/queries/customers';
import { hasStreetAddress } from '../../domain/addresses';
import type { Customer } from '../../domain/entities';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useFormatters } from '../../state/settings';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { ActionRow, DetailRow } from '../../ui/Row';
import { SectionHeader } from '../../ui/Section';
import { TileRow, VStack } from '../../ui/Stack';
import { StatTile } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { CustomerActions } from './CustomerActions';

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { id } = route.params;
  const query = useDatabaseQuery(['customer', id], ({ database }) =>
    findCustomerDetail(database, id),
  );
  return <QueryView query={query}>{(detail) => <CustomerContent {...detail} />}</QueryView>;
}

function CustomerContent({ customer, orderCount, lifetimeTotal }: CustomerDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatNumber } = useFormatters();
  const requestDeletion = useRecordDeletion();
  const { id, name } = customer;
  const subtitle = [customer.reading, customer.snsHandle].filter(Boolean).join(' · ');
  const unlinkQuestion = {
    message: t('customers.deleteWithOrders', { count: orderCount }),
    confirmLabel: t('customers.deleteAndKeepOrders'),
  };

  const header = (
    <VStack gap="sm">
      <VStack style={styles.heading}>
        <Avatar name={name} size={72} />
        <Text role="heading" variant="title" isCentered selectable style={styles.name}>
          {name}
        </Text>
        {subtitle !== '' && (
          <Text variant="callout" color="secondaryText" isCentered selectable>
            {subtitle}
          </Text>
        )}
      </VStack>
      <CustomerActions customer={customer} />
      <TileRow>
        <StatTile label={t('customers.lifetimeTotal')} value={formatMoney(lifetimeTotal)} />
        <StatTile label={t('orders.countLabel')} value={formatNumber(orderCount)} />
      </TileRow>
      <ContactCard customer={customer} />
      <NotesSection title={t('common.notes')} notes={customer.notes} />
      <PhotoSection ownerType="customer" ownerId={id} />
      {orderCount > 0 && <SectionHeader title={t('orders.title')} />}
    </VStack>
  );

  return (
    <>
      <DetailHeaderActions
        recordName={name}
        onEdit={() => navigation.navigate('CustomerForm', { id })}
        menuActions={[
          {
            label: t('customers.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () =>
              requestDeletion({
                tableName: 'customers',
                id,
                name,
                question: orderCount > 0 ? unlinkQuestion : undefined,
              }),
          },
        ]}
      />
      <OrderList filter={{ customerId: id }} header={header} />
    </>
  );
}

function ContactCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, phone, email } = customer;
  const addressLines = useAddressLines(customer);

  return (
    <Card>
      {addressLines.length > 0 && (
        <DetailRow label={t('customers.address')} value={addressLines.join('\n')} />
      )}
      {!hasStreetAddress(customer) && (
        <ActionRow
          label={t('labels.needsAddress')}
          onPress={() => navigation.navigate('CustomerForm', { id })}
        />
      )}
      {phone !== '' && <DetailRow label={t('customers.fields.phone')} value={phone} />}
      {email !== '' && <DetailRow label={t('customers.fields.email')} value={email} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingBottom: spacing.sm },
  name: { marginTop: spacing.sm, maxWidth: '100%' },
});
