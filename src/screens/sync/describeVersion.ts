import type { TFunction } from 'i18next';

import type { ReplacedVersion } from '../../database/queries/replacedVersions';
import { formatAddressLines } from '../../domain/addresses';
import type { Formatters } from '../../i18n/formatters';

/** Returns the content by which the maker recognises a version, apart from its name. */
export function describeVersion(
  t: TFunction,
  formatters: Formatters,
  version: ReplacedVersion,
): string {
  return listVersionDetails(t, formatters, version).filter(Boolean).join(' · ');
}

function listVersionDetails(
  t: TFunction,
  formatters: Formatters,
  version: ReplacedVersion,
): (string | false | null)[] {
  const { formatCalendarDate, formatDate, formatMoney, formatTime } = formatters;
  switch (version.tableName) {
    case 'orders': {
      const { deadline, shippedAt, trackingNumber, notes } = version.row;
      return [
        deadline !== null && t('orders.dueOn', { date: formatDate(deadline) }),
        shippedAt !== null && t('orders.shippedOn', { date: formatDate(shippedAt) }),
        trackingNumber,
        notes,
      ];
    }
    case 'orderItems':
      return [
        `${version.row.quantity} × ${formatMoney(version.row.unitPrice)}`,
        version.orderTitle,
      ];
    case 'customers':
      return [
        formatAddressLines(version.row).join(', '),
        version.row.phone,
        version.row.email,
        version.row.notes,
      ];
    case 'products':
      return [formatMoney(version.row.unitPrice), version.row.sku, version.row.stockNote];
    case 'payments':
      return [formatMoney(version.row.amount), formatCalendarDate(version.row.paymentDate)];
    case 'reminders':
      return [formatDate(version.row.fireAt), formatTime(version.row.fireAt)];
    case 'statuses':
      return [
        t(version.row.countsAsSales ? 'statuses.countsAsSales' : 'statuses.notSales'),
        version.row.isFinished && t('statuses.finished'),
      ];
    case 'settings':
      return [describeSetting(t, JSON.parse(version.row.value))];
    case 'photos':
      return [];
  }
}

function describeSetting(t: TFunction, value: unknown): string {
  if (typeof value === 'boolean')
    return `${t('reminders.defaultOn')}: ${t(value ? 'common.on' : 'common.off')}`;
  return typeof value === 'number' ? t('reminders.daysBefore', { count: value }) : String(value);
}
