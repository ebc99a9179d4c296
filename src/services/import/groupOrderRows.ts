import type { Progress } from '../csv/progress';
import { isTotalsLabel, removeNumberFormat } from './cellText';
import type { ImportField, ImportRow } from './importFields';

/** The rows of one order, in the file's order. */
export type OrderRows = [ImportRow, ...ImportRow[]];

/** Returns the first row with a value in `field`: exports write order fields once or on every row. */
export function findRowWith(rows: OrderRows, field: ImportField): ImportRow | undefined {
  return rows.find((row) => row.getText(field) !== '');
}

export function getFirstText(rows: OrderRows, field: ImportField): string {
  return findRowWith(rows, field)?.getText(field) ?? '';
}

/** Groups rows by their order number, wherever they are. Without one, each row is an order. */
export async function groupOrderRows(
  rows: readonly ImportRow[],
  progress: Progress,
): Promise<OrderRows[]> {
  const groups = new Map<string | ImportRow, OrderRows>();
  let previousGroup: OrderRows | undefined;

  await progress.forEach(rows, (row, index) => {
    const keyText =
      row.getText('orderKey') || findAdjacentKey(row, [previousGroup?.[0], rows[index + 1]]);
    const key = keyText ? removeNumberFormat(keyText) : row;
    const group = groups.get(key);
    group?.push(row);
    previousGroup = group ?? [row];
    groups.set(key, previousGroup);
  });
  return [...groups.values()];
}

/**
 * A line without an order number belongs to an adjacent order whose date and customer it does not
 * contradict. Leaving it out would import that order with too low a total.
 */
function findAdjacentKey(row: ImportRow, neighbors: (ImportRow | undefined)[]): string | undefined {
  const itemName = row.getText('itemName');
  if (itemName === '' || isTotalsLabel(itemName)) return undefined;
  const neighbor = neighbors.find(
    (candidate) =>
      candidate?.getText('orderKey') &&
      (['orderDate', 'customerName', 'lastName', 'email'] as const).every((field) =>
        ['', candidate.getText(field)].includes(row.getText(field)),
      ),
  );
  return neighbor?.getText('orderKey');
}
