import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { ProductLine } from '../../components/ProductLine';
import { listOpenItemGroups, type OpenItemGroup } from '../../database/queries/itemGroups';
import { isOverdue } from '../../domain/deadlines';
import { useAppNavigation } from '../../navigation/routes';
import { useNow } from '../../state/currentTime';
import { usePagedQuery } from '../../state/queries';
import { useFormatters } from '../../state/settings';
import { EmptyState } from '../../ui/EmptyState';
import { RowButton } from '../../ui/Row';
import { SectionFooter } from '../../ui/Section';
import { Text } from '../../ui/Text';

/** "To make": the lines of all open orders, summed by product. */
export function OpenItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(['openItems'], async ({ database }, range) => {
    const groups = await listOpenItemGroups(database, range);
    return groups.map((group) => ({ ...group, id: group.productId ?? group.name }));
  });
  return (
    <PagedList
      query={query}
      renderItem={(group) => <OpenItemRow group={group} />}
      footer={<SectionFooter>{t('orders.openItems.footer')}</SectionFooter>}
      emptyState={
        <EmptyState
          icon={Hammer}
          title={t('orders.openItems.emptyTitle')}
          message={t('orders.openItems.emptyMessage')}
        />
      }
    />
  );
}

function OpenItemRow({ group }: { group: OpenItemGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNumber, formatShortDate } = useFormatters();
  const now = useNow();
  const { productId, name, earliestDeadline: deadline } = group;
  const isLate = isOverdue({ deadline, isFinished: false }, now);
  const deadlineText =
    deadline === null
      ? t('orders.sections.noDeadline')
      : t(isLate ? 'orders.overdueSince' : 'orders.dueOn', {
          date: formatShortDate(deadline, now),
        });

  return (
    <RowButton
      onPress={() =>
        navigation.navigate('FilteredOrders', {
          title: name,
          filter: { openItemGroup: { productId, name } },
        })
      }
    >
      <ProductLine
        productId={productId}
        name={name}
        showsFullName
        value={`× ${formatNumber(group.quantity)}`}
        description={
          <>
            <Text variant="callout" color={isLate ? 'danger' : 'secondaryText'}>
              {deadlineText}
            </Text>
            {` · ${t('common.orderCount', { count: group.orderCount })}`}
          </>
        }
      />
    </RowButton>
  );
}
