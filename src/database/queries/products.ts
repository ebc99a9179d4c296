import type { Product } from '../../domain/entities';
import type { Database } from '../schema';
import { matchSearchKey, type PageRange } from './paging';

export interface ProductFilter {
  searchText: string;
  includesInactive: boolean;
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
    .where(matchSearchKey(searchText))
    .$if(!includesInactive, (query) => query.where('active', '=', true))
    .orderBy('sortKey')
    .orderBy('productListings.id')
    .limit(limit)
    .offset(offset)
    .execute();
}
