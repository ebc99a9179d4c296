/** The parts of the sample shop that differ by language. */
import type { MinorUnits } from '../../src/domain/entities';
import type { CustomerInput, ProductInput } from '../../src/domain/inputs';
import type { Settings } from '../../src/domain/settings';
import type { SeededRandom } from './seededRandom';

/** The same in both languages and on every run. */
export const SAMPLE_PRODUCT_IDS = {
  mug: '00000000-0001-4000-8000-000000000001',
  ring: '00000000-0001-4000-8000-000000000002',
  portrait: '00000000-0001-4000-8000-000000000003',
  apron: '00000000-0001-4000-8000-000000000004',
  teaspoon: '00000000-0001-4000-8000-000000000005',
  servingSpoon: '00000000-0001-4000-8000-000000000006',
  vase: '00000000-0001-4000-8000-000000000007',
  wreath: '00000000-0001-4000-8000-000000000008',
  ornament: '00000000-0001-4000-8000-000000000009',
  cards: '00000000-0001-4000-8000-000000000010',
  candle: '00000000-0001-4000-8000-000000000011',
} as const;

/** The orders that are written out rather than generated. Stable, like the product ids. */
export const SAMPLE_ORDER_IDS = {
  portrait: '00000000-0002-4000-8000-000000000001',
  ring: '00000000-0002-4000-8000-000000000002',
  mugSet: '00000000-0002-4000-8000-000000000003',
  aprons: '00000000-0002-4000-8000-000000000004',
  wreath: '00000000-0002-4000-8000-000000000005',
  spoons: '00000000-0002-4000-8000-000000000006',
  ornaments: '00000000-0002-4000-8000-000000000007',
  vases: '00000000-0002-4000-8000-000000000008',
  restock: '00000000-0002-4000-8000-000000000009',
  gift: '00000000-0002-4000-8000-000000000010',
  deleted: '00000000-0002-4000-8000-000000000011',
} as const;

export type ProductKey = keyof typeof SAMPLE_PRODUCT_IDS;
export type OrderKey = keyof typeof SAMPLE_ORDER_IDS;

export type CustomerKey =
  'boutique' | 'cafe' | 'petOwner' | 'ringBuyer' | 'florist' | 'cook' | 'overseas' | 'neighbor';

export type CustomerFields = Pick<CustomerInput, 'name'> & Partial<CustomerInput>;
export type ProductFields = Pick<ProductInput, 'name' | 'unitPrice'> & Partial<ProductInput>;

export interface CatalogProduct extends ProductFields {
  /** The largest quantity on a generated line. */
  maxQuantity: number;
  /** Titles for generated orders whose first line is this product. */
  orderTitles: readonly string[];
}

interface OrderText {
  title: string;
  notes?: string;
  shippingFee?: MinorUnits;
  discount?: MinorUnits;
  paidAmount?: MinorUnits;
}

export interface ShopProfile {
  settings: Partial<Settings>;
  products: Record<ProductKey, CatalogProduct>;
  deletedProduct: ProductFields;
  freeTextItems: readonly Pick<ProductInput, 'name' | 'unitPrice' | 'unitCost'>[];
  /** The customers of `orders`. */
  namedCustomers: Record<CustomerKey, CustomerFields>;
  foreignCustomers: readonly CustomerFields[];
  generateCustomer: (index: number, random: SeededRandom) => CustomerFields;
  generateTrackingNumber: (random: SeededRandom) => string;
  orders: Record<OrderKey, OrderText>;
  orderNotes: readonly string[];
  cancellationNotes: readonly string[];
  shippingFees: readonly MinorUnits[];
  discounts: readonly MinorUnits[];
}
