/** The currency setting. Changing it converts nothing, so stored amounts must keep their scale. */
import { hasStoredAmounts, readStoredSettings } from '../../database/queries/settings';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import type { MinorUnits } from '../../domain/entities';
import { getDecimalCount } from '../../domain/money';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { getSettings, writeSettings } from './settings';

/** @throws ServiceError `currencyDecimalsDiffer` when stored amounts would change their scale. */
export async function changeCurrency(context: ServiceContext, currency: string): Promise<void> {
  await runWrite(context, async (writer) => {
    const settings = await getSettings({ ...context, database: writer.database });
    const isSameScale = getDecimalCount(currency) === getDecimalCount(settings.currency);
    if (!isSameScale && (await hasStoredAmounts(writer.database))) {
      throw new ServiceError(
        'currencyDecimalsDiffer',
        `currency ${currency} has a different decimal count than the stored ${settings.currency}`,
      );
    }
    await writeSettings(writer, { currency });
  });
}

/**
 * Stores `currency` with the first non-zero amount, so that a later change of the device's region
 * cannot reinterpret it. Call it before writing `amounts`.
 *
 * @throws ServiceError `currencyChanged` when another currency is stored.
 */
export async function saveCurrencyWithAmounts(
  writer: Writer,
  currency: string,
  amounts: readonly (MinorUnits | null)[],
): Promise<void> {
  if (amounts.every((amount) => amount === null || amount === 0)) return;
  const storedCurrency = (await readStoredSettings(writer.database)).currency;
  if (storedCurrency === undefined) {
    await writeSettings(writer, { currency });
  } else if (storedCurrency !== currency) {
    throw new ServiceError(
      'currencyChanged',
      `amounts were entered in ${currency}, but the stored currency is ${storedCurrency}`,
    );
  }
}
