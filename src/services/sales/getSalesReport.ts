import { sumBy } from 'es-toolkit/math/sumBy';

import { listTopProducts, type ProductRevenue } from '../../database/queries/itemGroups';
import {
  findGrossProfit,
  hasSales,
  sumSales,
  type GrossProfit,
  type SalesTotals,
} from '../../database/queries/sales';
import type { Database } from '../../database/schema';
import {
  shiftDate,
  shiftPeriod,
  splitPeriod,
  type CalendarPeriod,
} from '../../domain/calendarPeriods';
import { toCalendarDate, toLocalTimestamp } from '../../domain/dates';
import type { CalendarDate, MinorUnits, Timestamp } from '../../domain/entities';
import type { ServiceContext } from '../serviceContext';

const TOP_PRODUCT_COUNT = 5;
const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

/** One month of a year, or one day of a month. */
export interface SalesBucket extends SalesTotals {
  firstDate: CalendarDate;
  /** Local midnight on `firstDate`. */
  start: Timestamp;
  /** Whether it starts after today. It is not plotted, but orders dated in it are still counted. */
  isFuture: boolean;
}

export interface SalesComparison {
  /** Whether today is in the period, so that both periods are counted only up to the same day. */
  isToDate: boolean;
  previousTotal: MinorUnits;
  /** 0.18 for a rise of 18%, and -1 for a fall to zero. */
  changeRatio: number;
}

export interface SalesReport extends SalesTotals {
  period: CalendarPeriod;
  buckets: SalesBucket[];
  /** Rounded to a whole minor unit; 0 without orders. */
  averageOrderValue: MinorUnits;
  topProducts: ProductRevenue[];
  /** `null` when the period has not begun, or the previous one has no sales to compare with. */
  comparison: SalesComparison | null;
  /** `null` when no line sold in the period has a cost. */
  grossProfit: GrossProfit | null;
  /** `null` when neither today nor any sale is before the period. */
  previousPeriod: CalendarPeriod | null;
  /** `null` when neither today nor any sale is after the period. */
  nextPeriod: CalendarPeriod | null;
}

export function getSalesReport(
  context: ServiceContext,
  period: CalendarPeriod,
): Promise<SalesReport> {
  const today = toCalendarDate(context.clock.now());
  // One transaction, so that a concurrent write cannot make the figures disagree.
  return context.database.transaction().execute(async (database) => {
    const buckets = await listBuckets(database, period, today);
    const total = sumBy(buckets, (bucket) => bucket.total);
    const orderCount = sumBy(buckets, (bucket) => bucket.orderCount);
    return {
      period,
      buckets,
      total,
      orderCount,
      averageOrderValue: orderCount === 0 ? 0 : Math.round(total / orderCount),
      topProducts: await listTopProducts(database, period, TOP_PRODUCT_COUNT),
      comparison: await compareWithPreviousPeriod(database, period, today),
      grossProfit: await findGrossProfit(database, period),
      ...(await findAdjacentPeriods(database, period, today)),
    };
  });
}

async function listBuckets(
  database: Database,
  period: CalendarPeriod,
  today: CalendarDate,
): Promise<SalesBucket[]> {
  const buckets: SalesBucket[] = [];
  for (const dateRange of splitPeriod(period)) {
    const { firstDate } = dateRange;
    const totals = await sumSales(database, dateRange);
    buckets.push({
      firstDate,
      start: toLocalTimestamp(firstDate),
      isFuture: firstDate > today,
      ...totals,
    });
  }
  return buckets;
}

async function compareWithPreviousPeriod(
  database: Database,
  period: CalendarPeriod,
  today: CalendarDate,
): Promise<SalesComparison | null> {
  if (today < period.firstDate) return null;
  const isToDate = today <= period.lastDate;
  const previousPeriod = shiftPeriod(period, -1);
  const currentRange = isToDate ? { ...period, lastDate: today } : period;
  const previousRange = isToDate
    ? { ...previousPeriod, lastDate: shiftDate(today, period.unit, -1) }
    : previousPeriod;

  const { total: previousTotal } = await sumSales(database, previousRange);
  if (previousTotal === 0) return null;
  const { total } = await sumSales(database, currentRange);
  return { isToDate, previousTotal, changeRatio: (total - previousTotal) / previousTotal };
}

async function findAdjacentPeriods(
  database: Database,
  period: CalendarPeriod,
  today: CalendarDate,
): Promise<Pick<SalesReport, 'previousPeriod' | 'nextPeriod'>> {
  const previousPeriod = shiftPeriod(period, -1);
  const nextPeriod = shiftPeriod(period, 1);
  const hasPrevious =
    today < period.firstDate ||
    (await hasSales(database, { firstDate: MIN_DATE, lastDate: previousPeriod.lastDate }));
  const hasNext =
    today > period.lastDate ||
    (await hasSales(database, { firstDate: nextPeriod.firstDate, lastDate: MAX_DATE }));
  return {
    previousPeriod: hasPrevious ? previousPeriod : null,
    nextPeriod: hasNext ? nextPeriod : null,
  };
}
