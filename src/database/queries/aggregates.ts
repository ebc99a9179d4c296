import { sql, type RawBuilder } from 'kysely';

import type { MinorUnits } from '../../domain/entities';

/**
 * Sums the SQL `expression`, giving 0 for no rows. `total` adds in floating point, which is exact
 * up to 2^53, whereas `sum` fails the whole query on integer overflow.
 */
export function sumAmounts(expression: string): RawBuilder<MinorUnits> {
  return sql`total(${sql.raw(expression)})`;
}
