import { sql } from 'kysely';

import type { Timestamp } from '../../domain/entities';
import { getRetentionCutoff } from '../../domain/retention';
import type { Database, SyncedTableName, SyncedTables } from '../schema';
import type { PageRange } from './paging';

/** A version that lost a sync conflict. `tableName` is its kind, and narrows the type of `row`. */
export type ReplacedVersion = {
  [Name in SyncedTableName]: {
    id: string;
    tableName: Name;
    /** The row's name, title or caption. Empty for a payment or a setting, which have none. */
    name: string;
    /** The title of the order that a line, payment or reminder belongs to. */
    orderTitle: string | null;
    replacedAt: Timestamp;
    row: SyncedTables[Name];
  };
}[SyncedTableName];

/** Returns the versions whose retention period has not ended at `now`, most recent first. */
export async function listReplacedVersions(
  database: Database,
  now: Timestamp,
  { offset, limit }: PageRange,
): Promise<ReplacedVersion[]> {
  const { rows } = await sql<Omit<ReplacedVersion, 'row'> & { rowJson: string }>`
    SELECT version.id, tableName, rowJson, replacedAt, orders.title AS orderTitle,
      coalesce(rowJson ->> 'name', rowJson ->> 'title', rowJson ->> 'caption', '') AS name
    FROM replacedVersions AS version
    LEFT JOIN orders ON orders.id = rowJson ->> 'orderId'
    WHERE replacedAt > ${getRetentionCutoff(now)}
    ORDER BY replacedAt DESC, version.id
    LIMIT ${limit} OFFSET ${offset}`.execute(database);
  return rows.map(
    ({ rowJson, ...version }) =>
      ({ ...version, row: JSON.parse(rowJson) as unknown }) as ReplacedVersion,
  );
}

export async function countReplacedVersions(database: Database, now: Timestamp): Promise<number> {
  const { versionCount } = await database
    .selectFrom('replacedVersions')
    .select(sql<number>`count(*)`.as('versionCount'))
    .where('replacedAt', '>', getRetentionCutoff(now))
    .executeTakeFirstOrThrow();
  return versionCount;
}
