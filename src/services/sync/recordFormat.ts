/** The names and payloads of cloud records. docs/sync.md describes the format. */
import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

import type { RecordVersion } from '../../database/queries/syncRecords';
import type { SyncedTableName } from '../../database/schema';
import type { Timestamp } from '../../domain/entities';
import { getPhotoFilePath } from '../../domain/photos';
import { settingsSchema } from '../../domain/settings';
import type { CloudRecord } from '../../platform/cloudStore';
import { CLOUD_FIELD_SCHEMAS, cloudTimestampSchema, SYNCED_TABLE_NAMES } from './cloudFieldSchemas';

/** Increase it with any change to the fields. An older app then pauses instead of erasing them. */
const FORMAT_VERSION = 1;

export const CURRENCY_SETTING_ID = 'currency';

/** An id that is safe as part of a record name and of a file name. */
const SAFE_ID_PATTERN = /^[\w-]{1,100}$/;

export interface CloudVersion extends RecordVersion {
  /** Identifies this version, since two devices can produce equal `updatedAt`. See `pushIds.ts`. */
  pushId: string;
  /** Of a deadline reminder: the order's deadline that its `fireAt` is relative to. */
  orderDeadline?: Timestamp | null;
}

export class NewerFormatError extends Error {
  constructor(name: string, formatVersion: number) {
    super(`record ${name} has formatVersion ${formatVersion}, the maximum is ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

const headerSchema = z.object({ formatVersion: z.int().min(1) });

const envelopeSchema = z.object({
  pushId: z.string().min(1),
  tableName: z.enum(SYNCED_TABLE_NAMES),
  id: z.string().min(1),
  updatedAt: cloudTimestampSchema,
  fields: z.unknown(),
  orderDeadline: cloudTimestampSchema.nullable().optional(),
});

const settingSchema = settingsSchema.partial().strict();

/** A backup edited by hand can hold ids that CloudKit would refuse, so those are hashed. */
export function getRecordName(tableName: SyncedTableName, id: string): string {
  const key = SAFE_ID_PATTERN.test(id) ? id : `hash.${createUuidV5(id, createUuidV5.URL)}`;
  return `${tableName}.${key}`;
}

export function encodePayload(version: CloudVersion): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...version });
}

/**
 * Returns the version that `record` holds, or why it is invalid.
 *
 * @throws NewerFormatError
 */
export function decodeRecord(
  record: CloudRecord,
): { version: CloudVersion } | { version: null; reason: string } {
  try {
    return { version: parseRecord(record) };
  } catch (error) {
    if (error instanceof NewerFormatError) throw error;
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return { version: null, reason };
  }
}

function parseRecord({ name, payload }: CloudRecord): CloudVersion {
  const json: unknown = JSON.parse(payload);
  const { formatVersion } = headerSchema.parse(json);
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(name, formatVersion);

  const envelope = envelopeSchema.parse(json);
  const { tableName, id } = envelope;
  if (name !== getRecordName(tableName, id)) {
    throw new RangeError(`record ${name} holds ${getRecordName(tableName, id)}`);
  }
  const fields =
    envelope.fields === null ? null : CLOUD_FIELD_SCHEMAS[tableName].parse(envelope.fields);
  const version: CloudVersion = { ...envelope, fields };
  if (tableName === 'settings') assertValidSetting(version);
  if (tableName === 'photos') assertValidPhoto(version);
  return version;
}

function assertValidSetting({ id, fields }: RecordVersion): void {
  if (id === CURRENCY_SETTING_ID && fields?.deletedAt !== null) {
    throw new RangeError('the currency setting cannot be deleted');
  }
  if (fields) settingSchema.parse({ [id]: JSON.parse(String(fields.value)) as unknown });
}

/** A download writes to `filePath`, so it must not be able to name any other file. */
function assertValidPhoto({ id, fields }: RecordVersion): void {
  if (!SAFE_ID_PATTERN.test(id))
    throw new RangeError(`photo id must match ${SAFE_ID_PATTERN}, received ${id}`);
  if (fields && fields.filePath !== getPhotoFilePath(id)) {
    throw new RangeError(`filePath must be ${getPhotoFilePath(id)}`);
  }
}
