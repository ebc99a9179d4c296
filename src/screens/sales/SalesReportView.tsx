import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryView } from '../../components/QueryView';
import type { CalendarPeriod } from '../../domain/calendarPeriods';
import { toCalendarDate } from '../../domain/dates';
import { getSalesReport, type SalesReport } from '../../services/sales/getSalesReport';
import { useNow } from '../../state/currentTime';
import { useDatabaseQuery } from '../../state/queries';
import { useFormatters } from '../../state/settings';
import { Card, CardContent } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { EmptyStateContent } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TileRow } from '../../ui/Stack';
import { StatTile } from '../../ui/StatTile';
import { MAX_COLUMNS_WIDTH, spacing } from '../../ui/theme/tokens';
import { BucketList } from './BucketList';
import { SalesGraph } from './SalesGraph';
import { SalesHeadline } from './SalesHeadline';
import { TopProducts } from './TopProducts';

interface SalesReportViewProps {
  period: CalendarPeriod;
  onChangePeriod: (period: CalendarPeriod) => void;
}

export function SalesReportView({ period, onChangePeriod }: SalesReportViewProps): ReactElement {
  const { t } = useTranslation();
  const today = toCalendarDate(useNow());
  const query = useDatabaseQuery(['sales', period, today], (context) =>
    getSalesReport(context, period),
  );

  function renderReport(report: SalesReport): ReactElement {
    const hasSales = report.orderCount > 0;
    const overview = (
      <Card>
        <CardContent style={styles.overview}>
          <SalesHeadline report={report} onChangePeriod={onChangePeriod} />
          {hasSales ? (
            <SalesGraph
              key={report.period.unit + report.period.firstDate}
              unit={report.period.unit}
              buckets={report.buckets}
            />
          ) : (
            <EmptyStateContent
              icon={ChartLine}
              title={t('sales.emptyTitle')}
              message={t('sales.emptyMessage')}
            />
          )}
        </CardContent>
      </Card>
    );
    return (
      <ScrollContent maxWidth={MAX_COLUMNS_WIDTH}>
        {overview}
        {hasSales && <SalesFigures report={report} />}
        {hasSales && (
          <Columns
            primary={<TopProducts products={report.topProducts} />}
            secondary={<BucketList unit={report.period.unit} buckets={report.buckets} />}
          />
        )}
      </ScrollContent>
    );
  }

  return <QueryView query={query}>{renderReport}</QueryView>;
}

function SalesFigures({ report }: { report: SalesReport }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { grossProfit } = report;
  const uncostedItemCount = grossProfit?.uncostedItemCount ?? 0;
  const notes = [
    t('sales.profitHint'),
    uncostedItemCount > 0 && t('sales.uncostedItems', { count: uncostedItemCount }),
  ];
  return (
    <Section footer={grossProfit ? notes.filter(Boolean).join(' ') : undefined}>
      <TileRow>
        <StatTile label={t('orders.countLabel')} value={formatNumber(report.orderCount)} />
        <StatTile label={t('sales.average')} value={formatMoney(report.averageOrderValue)} />
        {grossProfit && (
          <StatTile label={t('sales.grossProfit')} value={formatMoney(grossProfit.amount)} />
        )}
      </TileRow>
    </Section>
  );
}

const styles = StyleSheet.create({ overview: { paddingTop: spacing.xs } });
