import {
  CloudError,
  type CloudPage,
  type CloudRecord,
  type OutgoingRecord,
  type PushResult,
} from '../../src/platform/cloudStore';

const MAX_RECORD_BYTE_COUNT = 1_000_000;
const MAX_REQUEST_BYTE_COUNT = 2_000_000;

type ZoneStatus = 'created' | 'zoneNotFound' | 'userDeletedZone' | 'encryptedDataReset';

/** One account's private database on the server. Devices reach it through `FakeCloudStore`. */
export class FakeCloudAccount {
  readonly records = new Map<string, CloudRecord>();
  readonly files = new Map<string, Uint8Array>();
  /** While set, saving a record or a file fails with `quotaExceeded`. */
  isFull = false;
  pageSize = 200;
  maxRequestRecordCount = 400;

  private zoneStatus: ZoneStatus = 'zoneNotFound';
  /** The name of each change, oldest first. A change's tag is its index. */
  private changeLog: string[] = [];
  private readonly deletionIndexes = new Map<string, number>();
  /** Tokens of an earlier epoch have expired. */
  private epoch = 0;

  constructor(readonly id = 'account-1') {}

  createZones(): void {
    if (this.zoneStatus === 'encryptedDataReset') throw new CloudError(this.zoneStatus);
    this.zoneStatus = 'created';
  }

  /** Erases everything. Requests then fail with `reason` until the zones are created again. */
  removeZones(reason: Exclude<ZoneStatus, 'created'> = 'userDeletedZone'): void {
    this.zoneStatus = reason;
    this.records.clear();
    this.files.clear();
    this.deletionIndexes.clear();
    this.changeLog = [];
    this.expireChangeTokens();
  }

  expireChangeTokens(): void {
    this.epoch += 1;
  }

  /** Saves unconditionally, as another version of the app or the CloudKit Console could. */
  writeRecord(name: string, payload: string): CloudRecord {
    this.createZones();
    const record = { name, payload, changeTag: String(this.changeLog.push(name) - 1) };
    this.records.set(name, record);
    this.deletionIndexes.delete(name);
    return record;
  }

  deleteRecord(name: string): void {
    this.records.delete(name);
    this.deletionIndexes.set(name, this.changeLog.push(name) - 1);
  }

  assertZonesExist(): void {
    if (this.zoneStatus !== 'created') throw new CloudError(this.zoneStatus);
  }

  saveRecords(records: readonly OutgoingRecord[]): PushResult[] {
    this.assertZonesExist();
    const byteCount = records.reduce((sum, record) => sum + countBytes(record), 0);
    if (records.length > this.maxRequestRecordCount || byteCount > MAX_REQUEST_BYTE_COUNT) {
      throw new CloudError('limitExceeded');
    }
    return records.map((record) => this.saveRecord(record));
  }

  /** Each page holds the current version of its records, newest first. */
  readChanges(since: string | null): CloudPage {
    this.assertZonesExist();
    const [epoch, startIndex = 0] = since?.split(':').map(Number) ?? [this.epoch];
    if (epoch !== this.epoch) throw new CloudError('changeTokenExpired');

    const records: CloudRecord[] = [];
    const deletedNames: string[] = [];
    let index = startIndex;
    for (; index < this.changeLog.length && records.length < this.pageSize; index += 1) {
      const name = this.changeLog[index] ?? '';
      const record = this.records.get(name);
      if (record?.changeTag === String(index)) records.unshift(record);
      if (this.deletionIndexes.get(name) === index) deletedNames.push(name);
    }
    const hasMore = index < this.changeLog.length;
    return { records, deletedNames, changeToken: `${this.epoch}:${index}`, hasMore };
  }

  saveFile(name: string, bytes: Uint8Array): void {
    this.assertZonesExist();
    if (this.files.has(name)) return;
    if (this.isFull) throw new CloudError('quotaExceeded');
    this.files.set(name, bytes);
  }

  private saveRecord(record: OutgoingRecord): PushResult {
    const { name, payload, changeTag } = record;
    const serverRecord = this.records.get(name);
    if (serverRecord && serverRecord.changeTag !== changeTag) {
      return { name, outcome: 'conflict', serverRecord };
    }
    // The Swift module reports `unknownItem` as `unknown`.
    if (!serverRecord && changeTag !== null) {
      return { name, outcome: 'failed', error: new CloudError('unknown') };
    }
    if (this.isFull) return { name, outcome: 'failed', error: new CloudError('quotaExceeded') };
    if (countBytes(record) > MAX_RECORD_BYTE_COUNT) {
      return { name, outcome: 'failed', error: new CloudError('limitExceeded') };
    }
    return { name, outcome: 'saved', changeTag: this.writeRecord(name, payload).changeTag };
  }
}

const textEncoder = new TextEncoder();

function countBytes(record: OutgoingRecord): number {
  return textEncoder.encode(record.payload).length;
}
