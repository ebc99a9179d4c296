import { sumBy } from 'es-toolkit/math/sumBy';

import type { MinorUnits } from '../../domain/entities';
import { findCurrencySwitch, type CurrencySwitch } from '../csv/fileCurrency';
import { toPreparationResult, type CsvAnswers, type Preparation } from '../csv/preparation';
import { Progress, type ProgressOptions } from '../csv/progress';
import { getRemainingOrderCount } from '../entitlement/orderLimit';
import type { ServiceContext } from '../serviceContext';
import type { RecordType } from './importFields';
import { planCustomers } from './planCustomers';
import type { PlannedRecords } from './plannedRecords';
import { planOrders } from './planOrders';
import { planProducts } from './planProducts';
import { readImportFile, type ImportRequest } from './readImportFile';

const PLANNERS = { orders: planOrders, customers: planCustomers, products: planProducts };

export interface ImportPlan extends PlannedRecords {
  fileName: string;
  /** What the file holds. Shopify's three exports are told apart by their columns. */
  recordType: RecordType;
  /** The currency of the plan's amounts. */
  currency: string;
  /** Set when committing changes the app's currency, which the maker must agree to first. */
  currencySwitch: CurrencySwitch | null;
  /** The sum of `orders`. */
  total: MinorUnits;
  /** How many orders the free tier still allows: `Infinity` with Pro. More cannot be committed. */
  remainingOrderCount: number;
}

/** Reads and validates a file, and works out what it would add. Writes nothing. */
export async function prepareImport(
  context: ServiceContext,
  request: ImportRequest,
  answers: CsvAnswers = {},
  options: ProgressOptions = {},
): Promise<Preparation<ImportPlan>> {
  const progress = new Progress(options);
  try {
    const file = await readImportFile(context, request, answers, progress.slice(0, 0.25));
    const { fileName, recordType } = file;
    const { currency } = file.reader.notation;
    const currencySwitch = await findCurrencySwitch(context, { fileName, currency });
    const records = await PLANNERS[recordType](context, file, progress.slice(0.25, 1));
    const plan = {
      ...records,
      fileName,
      recordType,
      currency,
      currencySwitch,
      total: sumBy(records.orders, (order) => order.total),
      remainingOrderCount: await getRemainingOrderCount(context.database),
    };
    return { kind: 'ready', plan };
  } catch (error) {
    return toPreparationResult(error);
  }
}
