import { findRowStates } from '../../database/queries/rowStates';
import type { Database } from '../../database/schema';
import type { RowContent } from '../../database/write/writer';
import type { MinorUnits } from '../../domain/entities';
import { createProblem, CsvError, type CsvProblem } from '../csv/csvProblem';
import type { Progress } from '../csv/progress';
import type { ImportRow, RecordType } from './importFields';

export interface PlannedOrder {
  id: string;
  order: RowContent<'orders'>;
  items: RowContent<'orderItems'>[];
  payments: RowContent<'payments'>[];
  /** Empty when the order has no customer. */
  customerName: string;
  total: MinorUnits;
}

/** The records that a file adds. Those that the app already has are only counted. */
export interface PlannedRecords {
  orders: PlannedOrder[];
  customers: RowContent<'customers'>[];
  products: RowContent<'products'>[];
  /** The records of the file's type that were imported, entered or deleted before. */
  skippedCount: number;
  /** The tax of `orders` that their totals leave out. */
  omittedTax: MinorUnits;
  /** Every row that is left out because of a problem, by line. */
  rejectedRows: CsvProblem[];
  /** Problems of orders that are imported nevertheless. */
  notices: CsvProblem[];
}

export function createEmptyRecords(): PlannedRecords {
  return {
    orders: [],
    customers: [],
    products: [],
    skippedCount: 0,
    omittedTax: 0,
    rejectedRows: [],
    notices: [],
  };
}

/** Runs `read`. If it throws `CsvError`, all of `rows` are added to the rejected rows instead. */
export function readOrReject(
  records: PlannedRecords,
  rows: readonly ImportRow[],
  read: () => void,
): void {
  try {
    read();
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const { problem } = error;
    const { fileName } = problem;
    const value = String(problem.lineNumber);
    for (const { lineNumber } of rows) {
      records.rejectedRows.push(
        lineNumber === problem.lineNumber
          ? problem
          : createProblem('orderRejected', { fileName, lineNumber, value }),
      );
    }
  }
}

/** Returns the candidates whose id this device has never stored. A deleted record stays deleted. */
export async function filterUnknown<Candidate extends { id: string }>(
  database: Database,
  tableName: RecordType,
  candidates: readonly Candidate[],
  progress: Progress,
): Promise<Candidate[]> {
  const unknownCandidates: Candidate[] = [];
  await progress.forEachBatch(candidates, async (batch) => {
    const states = await findRowStates(
      database,
      tableName,
      batch.map(({ id }) => id),
    );
    unknownCandidates.push(...batch.filter(({ id }) => !states.has(id)));
  });
  return unknownCandidates;
}
