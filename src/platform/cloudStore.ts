/** The maker's private cloud database. It stores opaque payloads and makes no sync decision. */

export interface CloudRecord {
  /** Unique among records; ASCII, at most 255 characters. */
  name: string;
  payload: string;
  /** Changes with each save of the record. */
  changeTag: string;
}

export interface OutgoingRecord extends Omit<CloudRecord, 'changeTag'> {
  /** The tag of the record that this one replaces, or `null` when none is known. */
  changeTag: string | null;
}

export type PushResult = { name: string } & (
  | { outcome: 'saved'; changeTag: string }
  | { outcome: 'conflict'; serverRecord: CloudRecord }
  | { outcome: 'failed'; error: CloudError }
);

export interface CloudPage {
  /** The current version of each changed record, in no particular order. */
  records: CloudRecord[];
  deletedNames: string[];
  changeToken: string;
  hasMore: boolean;
}

/** Each method rejects with a `CloudError` when the request as a whole fails. */
export interface CloudStore {
  /** Rejects with `notAuthenticated` when the device has no cloud account. */
  getAccountId(): Promise<string>;
  /** Creates the zones for records and for files. An existing zone keeps its contents. */
  createZones(): Promise<void>;
  deleteZones(): Promise<void>;
  /** Saves each record unless the stored one has another tag. Records fail independently. */
  push(records: readonly OutgoingRecord[]): Promise<PushResult[]>;
  /** Returns one page of the changes after the token `since`; `null` starts at the beginning. */
  pull(since: string | null): Promise<CloudPage>;
  fetchRecord(name: string): Promise<CloudRecord | null>;
  /** Files are immutable: an existing file with `name` is kept. */
  uploadFile(name: string, uri: string): Promise<void>;
  /** Returns the URI of a temporary copy, or `null` when the cloud has no file with `name`. */
  downloadFile(name: string): Promise<string | null>;
  /** A name without a file is ignored. */
  deleteFiles(names: readonly string[]): Promise<void>;
}

/** The names of `CKError.Code`. `encryptedDataReset` is `zoneNotFound` with the reset key. */
export const CLOUD_ERROR_CODES = [
  'networkUnavailable',
  'networkFailure',
  'serviceUnavailable',
  'requestRateLimited',
  'zoneBusy',
  'serverResponseLost',
  'limitExceeded',
  'quotaExceeded',
  'notAuthenticated',
  'accountTemporarilyUnavailable',
  'changeTokenExpired',
  'zoneNotFound',
  'encryptedDataReset',
  'userDeletedZone',
  'badContainer',
  'missingEntitlement',
  'invalidArguments',
  'unknown',
] as const;

export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];

export class CloudError extends Error {
  /** The minimum delay that the server asks for before the next request. */
  readonly retryAfterSeconds: number;

  constructor(
    readonly code: CloudErrorCode,
    details: { message?: string; retryAfterSeconds?: number } = {},
  ) {
    super(details.message ?? `cloud request failed with code ${code}`);
    this.name = 'CloudError';
    this.retryAfterSeconds = details.retryAfterSeconds ?? 0;
  }
}

export function hasCloudErrorCode(error: unknown, ...codes: CloudErrorCode[]): error is CloudError {
  return error instanceof CloudError && codes.includes(error.code);
}
