import { listAllStatuses } from '../../database/queries/statuses';
import type { Database } from '../../database/schema';
import type { Status } from '../../domain/entities';
import { resolveStatus } from '../../domain/statuses';
import { ServiceError } from '../serviceError';

/** Returns the status with `statusId`, or its replacement if it has been deleted. */
export async function getLiveStatus(database: Database, statusId: string): Promise<Status> {
  const status = resolveStatus(statusId, await listAllStatuses(database));
  if (!status) {
    throw new ServiceError('statusDeleted', `statusId ${statusId} resolves to no live status`);
  }
  return status;
}
