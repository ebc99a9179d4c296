import { sql } from 'kysely';
import type { z } from 'zod';

import { settingsSchema, type Settings } from '../../domain/settings';
import type { Database } from '../schema';

const storedSettingsSchema = settingsSchema.partial();

/** Returns the settings that the maker has set. The others have their defaults and no row. */
export async function readStoredSettings(database: Database): Promise<Partial<Settings>> {
  const rows = await database
    .selectFrom('settings')
    .select(['id', 'value'])
    .where('deletedAt', 'is', null)
    .execute();
  const entries = rows.map((row): [string, unknown] => [row.id, JSON.parse(row.value)]);
  return storedSettingsSchema.parse(Object.fromEntries(entries));
}

/** Returns the value stored by `Writer.saveLocalValue`, or `null` when there is none. */
export async function readLocalValue<Value>(
  database: Database,
  id: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const row = await database
    .selectFrom('localValues')
    .select('value')
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? schema.parse(JSON.parse(row.value)) : null;
}

/** Returns whether any non-zero amount is stored. Deleted rows count, because they can return. */
export async function hasStoredAmounts(database: Database): Promise<boolean> {
  const { rows } = await sql`
    SELECT 1 FROM products WHERE unitPrice > 0 OR unitCost > 0
    UNION ALL SELECT 1 FROM orderItems WHERE unitPrice > 0 OR unitCost > 0
    UNION ALL SELECT 1 FROM orders WHERE shippingFee > 0 OR discount > 0
    UNION ALL SELECT 1 FROM payments WHERE amount > 0
    LIMIT 1`.execute(database);
  return rows.length > 0;
}
