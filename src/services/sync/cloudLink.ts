/** The cloud account that this device's data belongs to, and how far it has been pulled. */
import { sql } from 'kysely';
import { z } from 'zod';

import { replaceRows } from '../../database/bulkSql';
import { readLocalValue } from '../../database/queries/settings';
import type { Database } from '../../database/schema';
import { runWrite, type WriteContext } from '../../database/write/runWrite';
import { SYNCED_TABLE_NAMES } from './cloudFieldSchemas';

const CLOUD_LINK_KEY = 'cloudLink';

const cloudLinkSchema = z.object({
  /** `null` until the first sync. */
  accountId: z.string().nullable(),
  /** `approved`: the zones may be created. `removed`: only after the maker confirms. */
  zoneStatus: z.enum(['unchecked', 'approved', 'created', 'removed']),
  changeToken: z.string().nullable(),
  /** Records that depend on others, and are merged with the last page of a pull at the latest. */
  deferredRecords: z.array(
    z.object({ name: z.string(), payload: z.string(), changeTag: z.string() }),
  ),
  /** Whether the cloud may lack rows that are not in the outbox. */
  needsBackfill: z.boolean(),
  lastSyncAt: z.int().nullable(),
});

export type CloudLink = z.infer<typeof cloudLinkSchema>;

const INITIAL_LINK: CloudLink = {
  accountId: null,
  zoneStatus: 'unchecked',
  changeToken: null,
  deferredRecords: [],
  needsBackfill: false,
  lastSyncAt: null,
};

export async function readCloudLink(database: Database): Promise<CloudLink> {
  return (await readLocalValue(database, CLOUD_LINK_KEY, cloudLinkSchema)) ?? INITIAL_LINK;
}

/** Publishes nothing on the change feed: no screen's query depends on the link. */
export async function updateCloudLink(
  database: Database,
  fields: Partial<CloudLink>,
): Promise<void> {
  const value = JSON.stringify({ ...(await readCloudLink(database)), ...fields });
  await replaceRows(database, 'localValues', [{ id: CLOUD_LINK_KEY, value }]);
}

/** Forgets what the cloud holds, so that the next sync pulls everything and uploads the rest. */
export async function resetCloudLink(
  context: WriteContext,
  fields: Partial<Pick<CloudLink, 'accountId' | 'zoneStatus'>>,
): Promise<void> {
  await runWrite(context, async ({ database }) => {
    const link = await readCloudLink(database);
    if (fields.accountId !== undefined && fields.accountId !== link.accountId) {
      // Another account's records share no history with this device's.
      await database.deleteFrom('cloudRecords').execute();
      await updateCloudLink(database, { lastSyncAt: null });
    }
    await database.updateTable('cloudRecords').set({ changeTag: null }).execute();
    await database.deleteFrom('cloudFiles').execute();
    await database.deleteFrom('quarantinedRecords').execute();
    await updateCloudLink(database, {
      ...fields,
      changeToken: null,
      deferredRecords: [],
      needsBackfill: true,
    });
  });
}

/** Queues each row and tombstone that is not known to be in the cloud, except seeded statuses. */
export async function queueMissingRecords(database: Database): Promise<void> {
  const sources = [
    sql`SELECT tableName, id, updatedAt FROM tombstones`,
    ...SYNCED_TABLE_NAMES.map(
      (tableName) => sql`
        SELECT ${tableName} AS tableName, id, updatedAt FROM ${sql.table(tableName)}
        WHERE updatedAt <> 0 OR restoredAt IS NOT NULL`,
    ),
  ];
  for (const source of sources) {
    await sql`
      INSERT OR REPLACE INTO outbox (tableName, id, updatedAt)
      SELECT * FROM (${source}) AS version
      WHERE NOT EXISTS (
        SELECT 1 FROM cloudRecords
        WHERE cloudRecords.id = version.tableName || '.' || version.id AND changeTag IS NOT NULL
      )`.execute(database);
  }
}
