import { sql } from 'kysely';

import type { MinorUnits, Product } from '../../domain/entities';
import { findLiveRow } from '../bulkSql';
import type { Database } from '../schema';
import { sumAmounts } from './aggregates';
import { matchSalesStatus } from './orderConditions';
import type { PageRange } from './paging';
import { matchSearchText } from './search';

export interface ProductFilter {
  searchText: string;
  includesInactive: boolean;
}

/** The figures cover the orders whose status counts as sales. */
export interface ProductDetail {
  product: Product;
  soldQuantity: number;
  /** Quantity times unit price, before the orders' discounts and shipping fees. */
  revenue: MinorUnits;
  orderCount: number;
}

/** Returns products in the order of their names. */
export function listProducts(
  database: Database,
  { searchText, includesInactive }: ProductFilter,
  { offset, limit }: PageRange,
): Promise<Product[]> {
  return database
    .selectFrom('productListings')
    .innerJoin('products', 'products.id', 'productListings.id')
    .selectAll('products')
    .where(matchSearchText('productListings', searchText))
    .$if(!includesInactive, (query) => query.where('active', '=', true))
    .orderBy('sortKey')
    .orderBy('productListings.id')
    .limit(limit)
    .offset(offset)
    .execute();
}

/** Returns `null` when the product is missing or deleted. */
export async function findProductDetail(
  database: Database,
  productId: string,
): Promise<ProductDetail | null> {
  const product = await findLiveRow(database, 'products', productId);
  if (!product) return null;
  const totals = await database
    .selectFrom('orderItems')
    .innerJoin('orderListings', 'orderListings.id', 'orderItems.orderId')
    .select([
      sql<number>`total(quantity)`.as('soldQuantity'),
      sumAmounts('quantity * unitPrice').as('revenue'),
      sql<number>`count(DISTINCT orderId)`.as('orderCount'),
    ])
    .where('productId', '=', productId)
    .where('deletedAt', 'is', null)
    .where(matchSalesStatus())
    .executeTakeFirstOrThrow();
  return { product, ...totals };
}
