import { range } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import { runWrite } from '../../src/database/write/runWrite';
import type { ServiceContext } from '../../src/services/serviceContext';
import { writeSettings } from '../../src/services/settings/settings';
import { ENGLISH_SHOP } from './englishShop';
import {
  addCatalogEntry,
  addFinishedOrder,
  createDayLookup,
  type CatalogEntry,
  type DayLookup,
  type OrderSource,
} from './generatedOrders';
import { JAPANESE_SHOP } from './japaneseShop';
import { SCRIPTED_ORDERS } from './scriptedOrders';
import { getCyclicItem, SeededRandom } from './seededRandom';
import {
  SAMPLE_ORDER_IDS,
  SAMPLE_PRODUCT_IDS,
  type CustomerKey,
  type ProductKey,
  type ShopProfile,
} from './shopProfile';
import { buildProductItem, ShopRows, type CustomerRow } from './shopRows';

const SEED = 20_240_611;
const HISTORY_DAY_COUNT = 760;
const GENERATED_CUSTOMER_COUNT = 64;

/** Orders a day in each month, from January: spring weddings, a slow summer and a holiday peak. */
const DAILY_ORDER_RATES = [0.3, 0.36, 0.42, 0.4, 0.56, 0.5, 0.36, 0.34, 0.5, 0.52, 0.7, 0.82];

/** The shop's volume on its first day, relative to today's. */
const INITIAL_VOLUME = 0.65;

/**
 * Fills an empty database with a one-person shop and two years of its history, dated relative to
 * the clock: a Japanese shop in yen when the app's language is Japanese, or else one in dollars.
 */
export async function seedSampleShop(context: ServiceContext): Promise<void> {
  const profile = context.locale.language === 'ja' ? JAPANESE_SHOP : ENGLISH_SHOP;
  const rows = buildSampleShop(profile, createDayLookup(context.clock.now()));
  await runWrite(context, async (writer) => {
    await writeSettings(writer, profile.settings);
    await rows.writeRows(context, writer);
  });
}

function buildSampleShop(profile: ShopProfile, getDay: DayLookup): ShopRows {
  const random = new SeededRandom(SEED);
  const rows = new ShopRows(random, getDay(-HISTORY_DAY_COUNT - 30).afternoon);
  const catalog = mapValues(profile.products, (product, key) =>
    addCatalogEntry(rows, { ...product, id: SAMPLE_PRODUCT_IDS[key] }),
  );
  rows.addProduct({ ...profile.deletedProduct, deletedAt: getDay(-9).afternoon });

  const namedCustomers = mapValues(profile.namedCustomers, (customer) =>
    rows.addCustomer(customer),
  );
  const otherCustomers = [
    ...range(GENERATED_CUSTOMER_COUNT).map((index) => profile.generateCustomer(index, random)),
    ...profile.foreignCustomers,
  ].map((customer) => rows.addCustomer(customer));
  const { boutique, cafe, ringBuyer, cook } = namedCustomers;
  const customers = [...otherCustomers, boutique, cafe, ringBuyer, cook];

  addHistory(rows, { profile, customers, catalog: Object.values(catalog), getDay });
  addScriptedOrders(rows, { profile, customers: namedCustomers, catalog, getDay });
  return rows;
}

/** Demand accumulates from day to day, so that each month's count follows its rate closely. */
function addHistory(rows: ShopRows, source: OrderSource): void {
  let demand = 0;
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset < 0; dayOffset += 1) {
    const monthIndex = new Date(source.getDay(dayOffset).afternoon).getMonth();
    const volume = 1 + ((1 - INITIAL_VOLUME) * dayOffset) / HISTORY_DAY_COUNT;
    const dailyVariation = 2 * rows.random.drawFraction();
    demand += getCyclicItem(DAILY_ORDER_RATES, monthIndex) * volume * dailyVariation;
    while (demand >= 1) {
      addFinishedOrder(rows, source, dayOffset);
      demand -= 1;
    }
  }
}

interface ScriptSource extends Pick<OrderSource, 'profile' | 'getDay'> {
  customers: Record<CustomerKey, CustomerRow>;
  catalog: Record<ProductKey, CatalogEntry>;
}

function addScriptedOrders(rows: ShopRows, source: ScriptSource): void {
  const { profile, customers, catalog, getDay } = source;
  for (const script of SCRIPTED_ORDERS) {
    const { key, deadlineDay, shippingDay, deletionDay } = script;
    const { paidAmount, ...fields } = profile.orders[key];
    const { date, afternoon } = getDay(script.orderDay);
    rows.addOrder(
      {
        ...fields,
        id: SAMPLE_ORDER_IDS[key],
        customerId: customers[script.customer].id,
        statusId: script.statusId,
        orderDate: date,
        createdAt: afternoon,
        deadline: deadlineDay === undefined ? null : getDay(deadlineDay).deadline,
        shippedAt: shippingDay === undefined ? null : getDay(shippingDay).afternoon,
        trackingNumber:
          shippingDay === undefined ? '' : profile.generateTrackingNumber(rows.random),
        deletedAt: deletionDay === undefined ? null : getDay(deletionDay).afternoon,
      },
      script.items.map(([product, quantity]) =>
        buildProductItem(catalog[product].product, quantity),
      ),
      paidAmount ? [{ amount: paidAmount, paymentDate: date, paymentMethod: 'online' }] : [],
    );
  }
}
