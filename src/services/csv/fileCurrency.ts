/** A file's currency is adopted only while no amounts are stored, so none is ever reinterpreted. */
import { hasStoredAmounts } from '../../database/queries/settings';
import type { Writer } from '../../database/write/writer';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { getSettings, writeSettings } from '../settings/settings';
import { CsvError } from './csvProblem';

export interface CurrencySwitch {
  from: string;
  to: string;
}

/**
 * Returns the switch that the file needs, or `null` when it is in the app's currency.
 *
 * @throws CsvError `currencyDiffers` when stored amounts rule the switch out.
 */
export async function findCurrencySwitch(
  context: ServiceContext,
  { fileName, currency }: { fileName: string; currency: string },
): Promise<CurrencySwitch | null> {
  const settings = await getSettings(context);
  if (currency === settings.currency) return null;
  if (await hasStoredAmounts(context.database)) {
    const currencies = { value: currency, expected: settings.currency };
    throw new CsvError('currencyDiffers', { fileName, ...currencies });
  }
  return { from: settings.currency, to: currency };
}

/**
 * Stores `currency`. Call it before writing the file's amounts.
 *
 * @throws ServiceError `currencyChanged` when amounts in another currency arrived since the preview.
 */
export async function adoptCurrency(
  context: ServiceContext,
  writer: Writer,
  currency: string,
): Promise<void> {
  const settings = await getSettings({ ...context, database: writer.database });
  if (currency !== settings.currency && (await hasStoredAmounts(writer.database))) {
    throw new ServiceError(
      'currencyChanged',
      `the file's currency is ${currency}, but amounts are stored in ${settings.currency}`,
    );
  }
  await writeSettings(writer, { currency });
}
