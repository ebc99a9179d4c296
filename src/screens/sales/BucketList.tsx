import { dropWhile } from 'es-toolkit/array/dropWhile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodUnit } from '../../domain/calendarPeriods';
import { useAppNavigation } from '../../navigation/routes';
import type { SalesBucket } from '../../services/sales/getSalesReport';
import { useFormatters } from '../../state/settings';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface BucketListProps {
  unit: PeriodUnit;
  buckets: readonly SalesBucket[];
}

/** The graph's figures as text. A month opens its days, and a day its orders. */
export function BucketList({ unit, buckets }: BucketListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatMoney, formatMonth, formatWeekdayDate } = useFormatters();
  const listedBuckets = dropWhile(buckets, (bucket) => bucket.orderCount === 0).filter(
    (bucket) => bucket.orderCount > 0 || (unit === 'year' && !bucket.isFuture),
  );

  function openBucket({ firstDate, start }: SalesBucket): void {
    if (unit === 'year') navigation.navigate('SalesMonth', { date: firstDate });
    else
      navigation.navigate('FilteredOrders', {
        title: formatDate(start),
        filter: { salesDate: firstDate },
      });
  }

  return (
    <Section title={t(unit === 'year' ? 'sales.byMonth' : 'sales.byDay')}>
      <Card>
        {listedBuckets.map((bucket) => (
          <LinkRow
            key={bucket.firstDate}
            label={
              unit === 'year'
                ? formatMonth(bucket.start)
                : formatWeekdayDate(bucket.start, bucket.start)
            }
            description={t('common.orderCount', { count: bucket.orderCount })}
            value={<Text isTabular>{formatMoney(bucket.total)}</Text>}
            onPress={() => openBucket(bucket)}
          />
        ))}
      </Card>
    </Section>
  );
}
