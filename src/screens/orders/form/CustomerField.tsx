import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from '../../../components/CustomerRow';
import { RecordSheet } from '../../../components/pickers/RecordSheet';
import { findLiveRow } from '../../../database/bulkSql';
import { listCustomers } from '../../../database/queries/customers';
import { useAppNavigation } from '../../../navigation/routes';
import { useDatabaseQuery } from '../../../state/queries';
import { useSheets } from '../../../ui/overlay/SheetHost';
import { LinkRow } from '../../../ui/Row';
import type { OrderControl } from './orderFormValues';

export function CustomerField({ control }: { control: OrderControl }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useSheets();
  const { field } = useController({ control, name: 'customerId' });
  const customerId = field.value;
  const customer = useDatabaseQuery(['customerRow', customerId], async ({ database }) =>
    customerId === null ? null : findLiveRow(database, 'customers', customerId),
  ).data;

  const sheet = (
    <RecordSheet
      title={t('orders.fields.customer')}
      searchLabel={t('customers.search')}
      queryName="customers"
      loadPage={listCustomers}
      renderItem={(item, onPress) => (
        <CustomerRow customer={item} isHighlighted={item.id === customerId} onPress={onPress} />
      )}
      onSelect={(item) => field.onChange(item.id)}
      getActions={(name) => [
        {
          icon: UserRoundPlus,
          label: name === '' ? t('customers.new') : t('customers.newNamed', { name }),
          onPress: () => navigation.navigate('CustomerForm', { name, returnsToOrderForm: true }),
        },
        ...(customer
          ? [
              {
                icon: UserRoundX,
                label: t('orders.noCustomer'),
                onPress: () => field.onChange(null),
              },
            ]
          : []),
      ]}
    />
  );

  return (
    <LinkRow
      label={t('orders.fields.customer')}
      value={customer === null ? t('common.choose') : customer?.name}
      onPress={() => openSheet(sheet)}
    />
  );
}
