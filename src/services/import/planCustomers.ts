import type { RowContent } from '../../database/write/writer';
import type { CustomerInput } from '../../domain/inputs';
import type { Progress } from '../csv/progress';
import type { ServiceContext } from '../serviceContext';
import { isTotalsLabel } from './cellText';
import { buildCustomerKey, readCustomerIdsByKey } from './customerKeys';
import { deriveId } from './importIds';
import {
  createEmptyRecords,
  filterUnknown,
  readOrReject,
  type PlannedRecords,
} from './plannedRecords';
import { readCustomer } from './readCustomer';
import type { ImportFile } from './readImportFile';

const NAME_FIELDS = ['customerName', 'firstName', 'lastName', 'email'] as const;

interface CustomerMatches {
  /** The id of each input's customer, by the input's index. */
  ids: (string | null)[];
  /** The customers that no stored one matches by name and address. Their ids may be stored. */
  unmatchedCustomers: RowContent<'customers'>[];
}

export async function planCustomers(
  context: ServiceContext,
  file: ImportFile,
  progress: Progress,
): Promise<PlannedRecords> {
  const records = createEmptyRecords();
  const inputs: CustomerInput[] = [];
  await progress.slice(0, 0.5).forEach(file.rows, (row) =>
    readOrReject(records, [row], () => {
      row.assertAligned();
      // A marketplace fills several cells of every row, so such a line is a note below the table.
      if (file.preset && row.hasOnlyFirstCell) throw row.createError('missingValue', 'email');
      const input = readCustomer(file, row);
      const nameField = NAME_FIELDS.find((field) => row.hasColumn(field));
      if (!input) throw row.createError('missingValue', nameField);
      if (isTotalsLabel(input.name)) throw row.createError('totalsRow');
      inputs.push(input);
    }),
  );

  const { unmatchedCustomers } = await matchCustomers(context, inputs, progress.slice(0.5, 0.9));
  const customers = await filterUnknown(
    context.database,
    'customers',
    unmatchedCustomers,
    progress.slice(0.9, 1),
  );
  return { ...records, customers, skippedCount: inputs.length - customers.length };
}

/** The derived id does not depend on the source, so one person is one customer across sources. */
export async function matchCustomers(
  { database, clock }: ServiceContext,
  inputs: readonly (CustomerInput | null)[],
  progress: Progress,
): Promise<CustomerMatches> {
  const idsByKey = await readCustomerIdsByKey(database, progress.slice(0, 0.3));
  const matches: CustomerMatches = { ids: [], unmatchedCustomers: [] };
  const createdAt = clock.now();

  function getCustomerId(input: CustomerInput): string {
    const key = buildCustomerKey(input);
    const matchedId = idsByKey.get(key);
    if (matchedId) return matchedId;
    const id = deriveId('customer', key);
    idsByKey.set(key, id);
    matches.unmatchedCustomers.push({ ...input, id, createdAt });
    return id;
  }

  await progress.slice(0.3, 1).forEach(inputs, (input) => {
    matches.ids.push(input && getCustomerId(input));
  });
  return matches;
}
