/** Keeps sync from reinterpreting this device's amounts in another device's currency. */
import { hasStoredAmounts } from '../../database/queries/settings';
import { saveMergedStates, toRow, type RecordVersion } from '../../database/queries/syncRecords';
import type { CloudRecordState, Database } from '../../database/schema';
import { runWrite, type WriteContext } from '../../database/write/runWrite';
import { getDecimalCount } from '../../domain/money';
import { writeSettings } from '../settings/settings';
import { CURRENCY_SETTING_ID, getRecordName, type CloudVersion } from './recordFormat';
import {
  hasSharedHistory,
  isCloudAncestor,
  resolveVersions,
  type Resolution,
  type VersionPair,
} from './resolveVersions';

export const CURRENCY_RECORD_NAME = getRecordName('settings', CURRENCY_SETTING_ID);

export class CurrencyMismatchError extends Error {
  constructor(
    readonly deviceCurrency: string,
    readonly cloudCurrency: string,
    readonly cloudVersion: CloudVersion,
    readonly mergedState: CloudRecordState,
  ) {
    super(`this device stores amounts in ${deviceCurrency}, and the cloud in ${cloudCurrency}`);
    this.name = 'CurrencyMismatchError';
  }
}

/**
 * Resolves the currency setting. A change between currencies of one scale, made on a device that
 * already shared this one's currency, is an ordinary edit. Any other difference is not.
 *
 * @throws CurrencyMismatchError when the cloud's currency would reinterpret stored amounts.
 */
export async function resolveCurrencyVersions(
  database: Database,
  pair: VersionPair,
  mergedState: CloudRecordState,
): Promise<Resolution> {
  const { local, cloud } = pair;
  if (!local?.fields || isCloudAncestor(pair)) return resolveVersions(pair);

  const deviceCurrency = readCurrency(local);
  const cloudCurrency = readCurrency(cloud);
  const isSameScale = getDecimalCount(deviceCurrency) === getDecimalCount(cloudCurrency);
  const isOrdinaryEdit = isSameScale && hasSharedHistory(pair);
  if (deviceCurrency === cloudCurrency || isOrdinaryEdit) return resolveVersions(pair);

  if (await hasStoredAmounts(database)) {
    throw new CurrencyMismatchError(deviceCurrency, cloudCurrency, cloud, mergedState);
  }
  return { winner: cloud, replacedVersion: null };
}

/** Makes `currency` the successor of the cloud's version. No amount is converted. */
export async function saveChosenCurrency(
  context: WriteContext,
  mismatch: CurrencyMismatchError,
  currency: string,
): Promise<void> {
  await runWrite(context, async (writer) => {
    await writer.saveVersions(mismatch.cloudVersion.tableName, [toRow(mismatch.cloudVersion)], {
      shouldUpload: false,
    });
    await saveMergedStates(writer.database, [mismatch.mergedState]);
    await writeSettings(writer, { currency });
  });
}

function readCurrency(version: RecordVersion): string {
  return JSON.parse(String(version.fields?.value)) as string;
}
