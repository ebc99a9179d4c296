import {
  CloudError,
  type CloudErrorCode,
  type CloudPage,
  type CloudRecord,
  type CloudStore,
  type OutgoingRecord,
  type PushResult,
} from '../../src/platform/cloudStore';
import { FakeCloudAccount } from './fakeCloudAccount';

export type CloudOperation = Exclude<keyof CloudStore, 'getAccountId'>;

/** The device's files. `FakeFileStorage` has this shape. */
interface DeviceFiles {
  readFile(uri: string): Uint8Array | Promise<Uint8Array>;
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
}

/** One device's connection to the cloud. Two devices share data by sharing an `account`. */
export class FakeCloudStore implements CloudStore {
  /** While set, every request fails with it. `networkUnavailable` is airplane mode. */
  errorCode: CloudErrorCode | null = null;
  /** Pushes of these records fail, and leave the rest of their batch alone. */
  readonly recordErrorCodes = new Map<string, CloudErrorCode>();
  /** Awaited before each request. It can add latency, count requests, or change the database. */
  onRequest: (operation: CloudOperation) => void | Promise<void> = () => undefined;

  private readonly injectedErrors = new Map<CloudOperation, CloudError[]>();

  constructor(
    private readonly deviceFiles: DeviceFiles,
    /** `null` when the device is signed out. */
    public account: FakeCloudAccount | null = new FakeCloudAccount(),
  ) {}

  /** Fails one request. With `serverResponseLost` the request takes effect first. */
  failNext(operation: CloudOperation, code: CloudErrorCode, retryAfterSeconds = 0): void {
    const errors = this.injectedErrors.get(operation) ?? [];
    this.injectedErrors.set(operation, [...errors, new CloudError(code, { retryAfterSeconds })]);
  }

  clearInjectedErrors(): void {
    this.injectedErrors.clear();
  }

  async getAccountId(): Promise<string> {
    return this.getReachableAccount().id;
  }

  createZones(): Promise<void> {
    return this.sendRequest('createZones', (account) => account.createZones());
  }

  deleteZones(): Promise<void> {
    return this.sendRequest('deleteZones', (account) => account.removeZones('zoneNotFound'));
  }

  push(records: readonly OutgoingRecord[]): Promise<PushResult[]> {
    return this.sendRequest('push', (account) => {
      const failures = records.flatMap(({ name }): PushResult[] => {
        const code = this.recordErrorCodes.get(name);
        return code ? [{ name, outcome: 'failed', error: new CloudError(code) }] : [];
      });
      const otherRecords = records.filter(({ name }) => !this.recordErrorCodes.has(name));
      return [...account.saveRecords(otherRecords), ...failures].reverse();
    });
  }

  pull(since: string | null): Promise<CloudPage> {
    return this.sendRequest('pull', (account) => account.readChanges(since));
  }

  fetchRecord(name: string): Promise<CloudRecord | null> {
    return this.sendRequest('fetchRecord', (account) => {
      account.assertZonesExist();
      return account.records.get(name) ?? null;
    });
  }

  uploadFile(name: string, uri: string): Promise<void> {
    return this.sendRequest('uploadFile', async (account) =>
      account.saveFile(name, await this.deviceFiles.readFile(uri)),
    );
  }

  downloadFile(name: string): Promise<string | null> {
    return this.sendRequest('downloadFile', async (account) => {
      account.assertZonesExist();
      const bytes = account.files.get(name);
      return bytes ? this.deviceFiles.writeTemporaryFile(name, bytes) : null;
    });
  }

  deleteFiles(names: readonly string[]): Promise<void> {
    return this.sendRequest('deleteFiles', (account) => {
      account.assertZonesExist();
      for (const name of names) account.files.delete(name);
    });
  }

  private getReachableAccount(): FakeCloudAccount {
    if (!this.account) throw new CloudError('notAuthenticated');
    if (this.errorCode) throw new CloudError(this.errorCode);
    return this.account;
  }

  private async sendRequest<Result>(
    operation: CloudOperation,
    handleRequest: (account: FakeCloudAccount) => Result | Promise<Result>,
  ): Promise<Result> {
    const account = this.getReachableAccount();
    await this.onRequest(operation);
    const error = this.injectedErrors.get(operation)?.shift();
    if (error && error.code !== 'serverResponseLost') throw error;
    const result = await handleRequest(account);
    if (error) throw error;
    return result;
  }
}
