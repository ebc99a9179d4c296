/** The conflict rules: which of a local and a cloud version of one record stays. */
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { RecordVersion } from '../../database/queries/syncRecords';
import type { CloudRecordState } from '../../database/schema';
import { isUneditedCopy } from '../../domain/rowVersions';
import { getOriginId } from './pushIds';
import { CURRENCY_SETTING_ID, type CloudVersion } from './recordFormat';

export interface VersionPair {
  cloud: CloudVersion;
  local: RecordVersion | undefined;
  /** Whether `local` is in the outbox. */
  isPending: boolean;
  /** What this device knew of the record before `cloud` arrived. */
  state: CloudRecordState | undefined;
}

export interface Resolution {
  winner: RecordVersion;
  /** The version that lost a true conflict, if it holds anything that the maker could miss. */
  replacedVersion: RecordVersion | null;
}

export type ResolvedPair = VersionPair & Pick<Resolution, 'winner'>;

/** Two devices can differ in these for the same content, as when both import one file. */
const METADATA_FIELDS = ['createdAt', 'restoredAt'];

export function resolveVersions(pair: VersionPair): Resolution {
  const { cloud, local } = pair;
  if (!local || isSameVersion(local, cloud)) return { winner: cloud, replacedVersion: null };
  if (isCloudAncestor(pair)) return { winner: local, replacedVersion: null };
  if (!pair.isPending && hasSharedHistory(pair)) return { winner: cloud, replacedVersion: null };

  const [winner, loser] = isNewerVersion(local, cloud) ? [local, cloud] : [cloud, local];
  return { winner, replacedVersion: shouldKeepLoser(loser, winner) ? loser : null };
}

/** Returns whether this device has already merged or sent `cloud`. */
export function isCloudAncestor({ cloud, state }: VersionPair): boolean {
  return cloud.pushId === state?.mergedPushId || cloud.pushId === state?.sentPushId;
}

/** Returns whether `cloud` is a successor of the last version that this device merged. */
export function hasSharedHistory({ cloud, state }: VersionPair): boolean {
  if (!state?.mergedPushId) return false;
  return getOriginId(cloud.pushId) === getOriginId(state.mergedPushId);
}

export function isSameVersion(left: RecordVersion, right: RecordVersion): boolean {
  return left.updatedAt === right.updatedAt && isEqual(left.fields, right.fields);
}

/** Every device gives the same answer for the same two versions. */
function isNewerVersion(left: RecordVersion, right: RecordVersion): boolean {
  if (left.fields && !right.fields) return isRestoredAfter(left, right);
  if (!left.fields && right.fields) return !isRestoredAfter(right, left);
  const difference =
    left.updatedAt - right.updatedAt || getRestoreTime(left) - getRestoreTime(right);
  return difference === 0 ? serializeContent(left) > serializeContent(right) : difference > 0;
}

function getRestoreTime(version: RecordVersion): number {
  return version.fields?.restoredAt ?? 0;
}

function isRestoredAfter(version: RecordVersion, tombstone: RecordVersion): boolean {
  return getRestoreTime(version) > tombstone.updatedAt;
}

function serializeContent({ fields }: RecordVersion, omittedFields: string[] = []): string {
  const fieldNames = Object.keys(fields ?? {}).filter((name) => !omittedFields.includes(name));
  return JSON.stringify(fields, fieldNames.sort());
}

function shouldKeepLoser(loser: RecordVersion, winner: RecordVersion): boolean {
  const isDeletion = loser.fields?.deletedAt !== null || loser.fields.state === 'cancelled';
  const isUnedited = isUneditedCopy({
    updatedAt: loser.updatedAt,
    restoredAt: getRestoreTime(loser),
  });
  if (isDeletion || isUnedited) return false;

  // Restoring a currency could rescale the stored amounts.
  if (loser.tableName === 'settings' && loser.id === CURRENCY_SETTING_ID) return false;

  return serializeContent(loser, METADATA_FIELDS) !== serializeContent(winner, METADATA_FIELDS);
}
