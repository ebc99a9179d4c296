/** `CloudStore` on the Swift module. modules/icloud-sync/ios/Messages.swift defines the JSON. */
import { z } from 'zod';

import type { ICloudSyncFunction, ICloudSyncModule } from '../../../modules/icloud-sync';
import { CLOUD_ERROR_CODES, CloudError, type CloudStore, type PushResult } from '../cloudStore';

const PAGE_SIZE = 200;

const errorSchema = z
  .object({
    code: z.enum(CLOUD_ERROR_CODES),
    message: z.string(),
    retryAfterSeconds: z.number().optional(),
  })
  .transform(({ code, ...details }) => new CloudError(code, details));

const responseSchema = z.object({ value: z.unknown().optional(), error: errorSchema.optional() });
const emptySchema = z.object({});
const accountSchema = z.object({ accountId: z.string() });
const recordSchema = z.object({ name: z.string(), payload: z.string(), changeTag: z.string() });
const fetchSchema = z.object({ record: recordSchema.optional() });
const downloadSchema = z.object({ uri: z.string().optional() });

const pushResultSchema = z.union([
  z
    .object({ name: z.string(), changeTag: z.string() })
    .transform((result): PushResult => ({ ...result, outcome: 'saved' })),
  z
    .object({ name: z.string(), serverRecord: recordSchema })
    .transform((result): PushResult => ({ ...result, outcome: 'conflict' })),
  z
    .object({ name: z.string(), error: errorSchema })
    .transform((result): PushResult => ({ ...result, outcome: 'failed' })),
]);
const pushSchema = z.object({ results: z.array(pushResultSchema) });

const pageSchema = z.object({
  records: z.array(recordSchema),
  deletedNames: z.array(z.string()),
  changeToken: z.string(),
  hasMore: z.boolean(),
});

/** A `nativeModule` of `null`, as on Android, behaves as a device without an account. */
export function createCloudKitStore(nativeModule: ICloudSyncModule | null): CloudStore {
  async function callModule<Value>(
    functionName: ICloudSyncFunction,
    request: object,
    valueSchema: z.ZodType<Value>,
  ): Promise<Value> {
    if (!nativeModule) throw new CloudError('notAuthenticated');
    const json = await nativeModule[functionName](JSON.stringify(request));
    const { value, error } = responseSchema.parse(JSON.parse(json));
    if (error) throw error;
    return valueSchema.parse(value);
  }

  return {
    async getAccountId() {
      return (await callModule('getAccountId', {}, accountSchema)).accountId;
    },
    async createZones() {
      await callModule('createZones', {}, emptySchema);
    },
    async deleteZones() {
      await callModule('deleteZones', {}, emptySchema);
    },
    async push(records) {
      return (await callModule('push', { records }, pushSchema)).results;
    },
    pull(since) {
      return callModule('pull', { changeToken: since, resultsLimit: PAGE_SIZE }, pageSchema);
    },
    async fetchRecord(name) {
      return (await callModule('fetchRecord', { name }, fetchSchema)).record ?? null;
    },
    async uploadFile(name, uri) {
      await callModule('uploadFile', { name, uri }, emptySchema);
    },
    async downloadFile(name) {
      return (await callModule('downloadFile', { name }, downloadSchema)).uri ?? null;
    },
    async deleteFiles(names) {
      await callModule('deleteFiles', { names }, emptySchema);
    },
  };
}
