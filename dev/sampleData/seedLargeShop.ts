import { range } from 'es-toolkit/math';

import { runWrite } from '../../src/database/write/runWrite';
import type { ServiceContext } from '../../src/services/serviceContext';
import { writeSettings } from '../../src/services/settings/settings';
import { ENGLISH_SHOP } from './englishShop';
import {
  addCatalogEntry,
  addFinishedOrder,
  addOpenOrder,
  createDayLookup,
  type DayLookup,
  type OrderSource,
} from './generatedOrders';
import { JAPANESE_SHOP } from './japaneseShop';
import { getCyclicItem, SeededRandom } from './seededRandom';
import type { ShopProfile } from './shopProfile';
import { ShopRows } from './shopRows';

const SEED = 19_870_305;
const HISTORY_DAY_COUNT = 5 * 365;
const ORDERS_PER_CUSTOMER = 5;
const ORDERS_PER_OPEN_ORDER = 100;

const ENGLISH_VARIANTS = 'Moss Rust Indigo Sand Slate Plum Ochre Ivory Teal Coral'.split(' ');
const JAPANESE_VARIANTS = '若草 茜 藍 生成り 墨 藤 山吹 ミント ネイビー ベージュ'.split(' ');

/**
 * Fills an empty database with exactly `orderCount` orders over five years, half in English and
 * half in Japanese, for benchmarks and scrolling checks. The currency is the dollar.
 */
export async function seedLargeShop(context: ServiceContext, orderCount: number): Promise<void> {
  const getDay = createDayLookup(context.clock.now());
  const rows = new ShopRows(new SeededRandom(SEED), getDay(-HISTORY_DAY_COUNT - 30).afternoon);
  const customerCount = Math.ceil(orderCount / ORDERS_PER_CUSTOMER / 2);
  const sources = [
    addOrderSource(rows, {
      profile: ENGLISH_SHOP,
      variants: ENGLISH_VARIANTS,
      customerCount,
      getDay,
    }),
    addOrderSource(rows, {
      profile: JAPANESE_SHOP,
      variants: JAPANESE_VARIANTS,
      customerCount,
      getDay,
    }),
  ];

  const finishedCount = orderCount - Math.ceil(orderCount / ORDERS_PER_OPEN_ORDER);
  for (const index of range(orderCount)) {
    const source = getCyclicItem(sources, index);
    if (index < finishedCount) {
      addFinishedOrder(rows, source, Math.floor((index / finishedCount - 1) * HISTORY_DAY_COUNT));
    } else {
      addOpenOrder(rows, source);
    }
  }

  await runWrite(context, async (writer) => {
    await writeSettings(writer, ENGLISH_SHOP.settings);
    await rows.writeRows(context, writer);
  });
}

interface OrderSourceOptions {
  profile: ShopProfile;
  /** Each product of `profile` is added once in every variant. */
  variants: readonly string[];
  customerCount: number;
  getDay: DayLookup;
}

function addOrderSource(rows: ShopRows, options: OrderSourceOptions): OrderSource {
  const { profile, variants, customerCount, getDay } = options;
  const customers = range(customerCount).map((index) =>
    rows.addCustomer(profile.generateCustomer(index, rows.random)),
  );
  const catalog = variants.flatMap((variant, variantIndex) =>
    Object.values(profile.products).map((product) =>
      addCatalogEntry(rows, {
        ...product,
        name: `${product.name} (${variant})`,
        sku: `${product.sku}-${variantIndex}`,
        orderTitles: product.orderTitles.map((title) => `${title} (${variant})`),
      }),
    ),
  );
  return { profile, customers, catalog, getDay };
}
