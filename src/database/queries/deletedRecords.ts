import { sql } from 'kysely';

import type { Timestamp } from '../../domain/entities';
import type { Database } from '../schema';
import type { PageRange } from './paging';

/** Identifies a record that the maker can delete and bring back. */
export interface RecordReference {
  tableName: 'orders' | 'customers' | 'products';
  id: string;
}

export interface DeletedRecord extends RecordReference {
  name: string;
  deletedAt: Timestamp;
}

/** Returns the orders, customers and products deleted after `cutoff`, most recent first. */
export async function listDeletedRecords(
  database: Database,
  cutoff: Timestamp,
  { offset, limit }: PageRange,
): Promise<DeletedRecord[]> {
  const { rows } = await sql<DeletedRecord>`
    SELECT 'orders' AS tableName, id, title AS name, deletedAt FROM orders WHERE deletedAt > ${cutoff}
    UNION ALL SELECT 'customers', id, name, deletedAt FROM customers WHERE deletedAt > ${cutoff}
    UNION ALL SELECT 'products', id, name, deletedAt FROM products WHERE deletedAt > ${cutoff}
    ORDER BY deletedAt DESC, id
    LIMIT ${limit} OFFSET ${offset}`.execute(database);
  return rows;
}
