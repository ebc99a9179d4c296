import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OrderList } from '../../components/OrderList';
import { QueryView } from '../../components/QueryView';
import { findBalanceDueSummary } from '../../database/queries/payments';
import { calculateBalance } from '../../domain/payments';
import { useDatabaseQuery } from '../../state/queries';
import { useFormatters } from '../../state/settings';
import { EmptyState } from '../../ui/EmptyState';
import { TileRow } from '../../ui/Stack';
import { StatTile } from '../../ui/StatTile';
import { spacing } from '../../ui/theme/tokens';

export function BalanceDueScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const query = useDatabaseQuery(['balanceDue'], async ({ database }) => ({
    summary: await findBalanceDueSummary(database),
  }));

  return (
    <QueryView query={query}>
      {({ summary }) =>
        summary === null ? (
          <EmptyState
            icon={Wallet}
            title={t('payments.unusedTitle')}
            message={t('payments.unusedMessage')}
          />
        ) : (
          <OrderList
            filter={{ hasBalanceDue: true }}
            getAmount={calculateBalance}
            emptyState={
              <EmptyState
                icon={CircleCheck}
                isSuccess
                title={t('payments.allPaidTitle')}
                message={t('payments.allPaidMessage')}
              />
            }
            header={
              <TileRow style={styles.summary}>
                <StatTile label={t('payments.totalDue')} value={formatMoney(summary.amount)} />
                <StatTile label={t('orders.countLabel')} value={formatNumber(summary.orderCount)} />
              </TileRow>
            }
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
