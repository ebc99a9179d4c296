import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from '../../components/CustomerRow';
import { PagedList } from '../../components/PagedList';
import { SelectionBar } from '../../components/SelectionBar';
import { listCustomers } from '../../database/queries/customers';
import { useDetailPane } from '../../navigation/detailPane';
import { useAppNavigation } from '../../navigation/routes';
import { useListState } from '../../state/listState';
import { usePagedQuery } from '../../state/queries';
import { useSelection } from '../../state/useSelection';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SearchBar } from '../../ui/fields/SearchField';
import { RootScreen } from '../../ui/Screen';

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openDetail, openRecordId } = useDetailPane();
  const { selectedIds, startSelection, endSelection, toggleId } = useSelection('customers');
  const [searchText, setSearchText] = useListState('searchText', '');
  const query = usePagedQuery(['customers', searchText], ({ database }, range) =>
    listCustomers(database, searchText, range),
  );
  const hasCustomers = searchText !== '' || query.isPlaceholderData || Boolean(query.data?.length);

  function openNewCustomer(): void {
    // The search would hide the new customer.
    setSearchText('');
    navigation.navigate('CustomerForm', {});
  }

  const actions = selectedIds ? (
    <TextButton variant="body" weight="semibold" label={t('common.done')} onPress={endSelection} />
  ) : (
    <>
      {hasCustomers && (
        <IconButton
          variant="neutral"
          icon={CircleCheck}
          label={t('customers.select')}
          onPress={startSelection}
        />
      )}
      <IconButton
        variant="filled"
        icon={Plus}
        label={t('customers.new')}
        onPress={openNewCustomer}
      />
    </>
  );

  return (
    <RootScreen title={t('customers.title')} actions={actions}>
      {hasCustomers && (
        <SearchBar label={t('customers.search')} value={searchText} onChangeText={setSearchText} />
      )}
      <PagedList
        query={query}
        searchText={searchText}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            isHighlighted={customer.id === openRecordId}
            isChecked={selectedIds?.includes(customer.id)}
            onPress={() =>
              selectedIds
                ? toggleId(customer.id)
                : openDetail('CustomerDetail', { id: customer.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Users}
            sideIcons={[Mail, Heart]}
            title={t('customers.emptyTitle')}
            message={t('customers.emptyMessage')}
          >
            <Button icon={Plus} label={t('customers.add')} onPress={openNewCustomer} />
          </EmptyState>
        }
      />
      {selectedIds && (
        <SelectionBar
          selectedCount={selectedIds.length}
          actions={[
            {
              label: t('labels.title'),
              icon: Printer,
              onPress: () => navigation.navigate('Labels', { customerIds: selectedIds }),
            },
          ]}
        />
      )}
    </RootScreen>
  );
}
