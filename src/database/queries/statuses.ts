import type { Status } from '../../domain/entities';
import { sortStatuses } from '../../domain/statuses';
import type { Database } from '../schema';

/** Returns every status, including deleted ones, in the maker's order. */
export async function listAllStatuses(database: Database): Promise<Status[]> {
  return sortStatuses(await database.selectFrom('statuses').selectAll().execute());
}

export async function listStatuses(database: Database): Promise<Status[]> {
  return (await listAllStatuses(database)).filter((status) => status.deletedAt === null);
}
