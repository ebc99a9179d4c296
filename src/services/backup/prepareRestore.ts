import { findRowStates } from '../../database/queries/rowStates';
import type { PickedFile } from '../../platform/filePicker';
import { findCurrencySwitch, type CurrencySwitch } from '../csv/fileCurrency';
import { toPreparationResult, type CsvAnswers, type Preparation } from '../csv/preparation';
import { Progress, type ProgressOptions } from '../csv/progress';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/settings';
import { readBackup, type Backup } from './readBackup';

const RECORD_TABLE_NAMES = ['orders', 'customers', 'products', 'statuses'] as const;

type RecordCounts = Record<(typeof RECORD_TABLE_NAMES)[number], number>;

export interface RestorePlan {
  /** What the backup holds. */
  counts: RecordCounts & { payments: number };
  /** The records that this device has too. When all are 0, replace and skip do the same. */
  matchCounts: RecordCounts;
  /** Set when the restore will change the app's currency. */
  currencySwitch: CurrencySwitch | null;
  /** For `commitRestore`. */
  backup: Backup;
}

/** Validates a backup's ZIP, or its loose files in any order. Writes nothing. */
export async function prepareRestore(
  context: ServiceContext,
  pickedFiles: readonly PickedFile[],
  answers: CsvAnswers = {},
  options: ProgressOptions = {},
): Promise<Preparation<RestorePlan>> {
  const progress = new Progress(options);
  try {
    const { currency } = await getSettings(context);
    const defaults = { currency, decimalSeparator: context.locale.decimalSeparator };
    const backup = await readBackup(pickedFiles, { answers, defaults }, progress.slice(0, 0.95));

    const { rows, currencySource } = backup;
    const plan = {
      counts: {
        orders: rows.orders.length,
        customers: rows.customers.length,
        products: rows.products.length,
        statuses: rows.statuses.length,
        payments: rows.payments.length,
      },
      currencySwitch: currencySource && (await findCurrencySwitch(context, currencySource)),
      matchCounts: await countMatches(context, backup, progress.slice(0.95, 1)),
      backup,
    };
    return { kind: 'ready', plan };
  } catch (error) {
    return toPreparationResult(error);
  }
}

async function countMatches(
  { database }: ServiceContext,
  backup: Backup,
  progress: Progress,
): Promise<RecordCounts> {
  const matchCounts = { orders: 0, customers: 0, products: 0, statuses: 0 };
  for (const [index, tableName] of RECORD_TABLE_NAMES.entries()) {
    const ids = backup.rows[tableName].map((row) => row.id);
    await progress.getStep(index, RECORD_TABLE_NAMES.length).forEachBatch(ids, async (batchIds) => {
      const states = await findRowStates(database, tableName, batchIds);
      matchCounts[tableName] += [...states.values()].filter((state) => state === 'live').length;
    });
  }
  return matchCounts;
}
