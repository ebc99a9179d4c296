/** Pseudorandom orders, for the sample shop's history and for the large shop. */
import { memoize } from 'es-toolkit/function';

import { getStartOfDay, toCalendarDate } from '../../src/domain/dates';
import { createDeadlineOnDate } from '../../src/domain/deadlines';
import type { CalendarDate, Timestamp } from '../../src/domain/entities';
import { calculateOrderTotal } from '../../src/domain/orderTotal';
import {
  CANCELLED_STATUS_ID,
  IN_PROGRESS_STATUS_ID,
  RECEIVED_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../src/domain/statuses';
import type { SeededRandom } from './seededRandom';
import type { CatalogProduct, ShopProfile } from './shopProfile';
import {
  buildProductItem,
  type CustomerRow,
  type ItemFields,
  type ProductRow,
  type ShopRows,
} from './shopRows';

const HOUR_MS = 60 * 60 * 1000;
const USUAL_PAYMENT_METHODS = ['online', 'card', 'bankTransfer', 'cash'] as const;

interface SampleDay {
  date: CalendarDate;
  /** 14 hours after midnight, which is not 14:00 on the day of a clock change. */
  afternoon: Timestamp;
  deadline: Timestamp;
}

export type DayLookup = (dayOffset: number) => SampleDay;

/** Each day is calculated once, because time zone arithmetic is too slow to repeat per order. */
export function createDayLookup(now: Timestamp): DayLookup {
  return memoize((dayOffset: number) => {
    const start = getStartOfDay(now, dayOffset);
    const date = toCalendarDate(start);
    return { date, afternoon: start + 14 * HOUR_MS, deadline: createDeadlineOnDate(date) };
  });
}

export interface CatalogEntry extends Pick<CatalogProduct, 'maxQuantity' | 'orderTitles'> {
  product: ProductRow;
}

/** What generated orders are drawn from. Earlier customers and products are drawn more often. */
export interface OrderSource {
  profile: ShopProfile;
  customers: readonly CustomerRow[];
  catalog: readonly CatalogEntry[];
  getDay: DayLookup;
}

export function addCatalogEntry(
  rows: ShopRows,
  { maxQuantity, orderTitles, ...fields }: CatalogProduct & { id?: string },
): CatalogEntry {
  return { product: rows.addProduct(fields), maxQuantity, orderTitles };
}

/** Adds an order that was shipped and paid, or else cancelled, on the past day `dayOffset`. */
export function addFinishedOrder(rows: ShopRows, source: OrderSource, dayOffset: number): void {
  const { random } = rows;
  const { profile, getDay } = source;
  const orderDay = getDay(dayOffset - random.drawInteger(2, 14));
  const { items, ...order } = drawOrder(random, source, orderDay);
  const { deadline } = getDay(Math.min(-1, dayOffset + random.drawInteger(0, 3)));

  if (random.drawBoolean(0.05)) {
    const notes = random.drawItem(profile.cancellationNotes);
    rows.addOrder({ ...order, deadline, notes, statusId: CANCELLED_STATUS_ID }, items, []);
    return;
  }
  const shipment = {
    statusId: SHIPPED_STATUS_ID,
    shippedAt: getDay(dayOffset).afternoon + random.drawInteger(-4 * HOUR_MS, 3 * HOUR_MS),
    trackingNumber: order.shippingFee > 0 ? profile.generateTrackingNumber(random) : '',
  };
  const payment = {
    amount: calculateOrderTotal({ ...order, items }),
    paymentDate: orderDay.date,
    paymentMethod: random.drawItem(USUAL_PAYMENT_METHODS, 2),
  };
  rows.addOrder({ ...order, ...shipment, deadline }, items, [payment]);
}

/** Adds an unpaid order from the last month, which may be overdue or have no deadline. */
export function addOpenOrder(rows: ShopRows, source: OrderSource): void {
  const { random } = rows;
  const { items, ...order } = drawOrder(random, source, source.getDay(-random.drawInteger(4, 30)));
  const { deadline } = source.getDay(random.drawInteger(-3, 60));
  const statusId = random.drawItem([RECEIVED_STATUS_ID, IN_PROGRESS_STATUS_ID]);
  rows.addOrder(
    { ...order, statusId, deadline: random.drawBoolean(0.9) ? deadline : null },
    items,
    [],
  );
}

interface DrawnOrder {
  title: string;
  customerId: string;
  orderDate: CalendarDate;
  createdAt: Timestamp;
  shippingFee: number;
  discount: number;
  notes: string;
  items: ItemFields[];
}

function drawOrder(random: SeededRandom, source: OrderSource, orderDay: SampleDay): DrawnOrder {
  const { profile, customers, catalog } = source;
  const mainEntry = random.drawItem(catalog, 1.7);
  const entries = new Set([mainEntry]);
  if (random.drawBoolean(0.35)) entries.add(random.drawItem(catalog));
  const items = [...entries].map(({ product, maxQuantity }) =>
    buildProductItem(product, random.drawInteger(1, maxQuantity)),
  );
  if (random.drawBoolean(0.15)) {
    items.push({ ...random.drawItem(profile.freeTextItems), productId: null, quantity: 1 });
  }
  return {
    title: random.drawItem(mainEntry.orderTitles),
    customerId: random.drawItem(customers, 1.3).id,
    orderDate: orderDay.date,
    createdAt: orderDay.afternoon + random.drawInteger(-5 * HOUR_MS, 7 * HOUR_MS),
    shippingFee: random.drawItem(profile.shippingFees),
    discount: random.drawBoolean(0.12) ? random.drawItem(profile.discounts) : 0,
    notes: random.drawBoolean(0.25) ? random.drawItem(profile.orderNotes) : '',
    items,
  };
}
