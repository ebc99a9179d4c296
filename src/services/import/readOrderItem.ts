import { MAX_TEXT_LENGTH } from '../../domain/fieldSchemas';
import type { OrderItemInput } from '../../domain/inputs';
import { MAX_AMOUNT } from '../../domain/money';
import { shortenText } from '../csv/csvRow';
import { getCleanLine, listOptions } from './cellText';
import type { ImportRow } from './importFields';
import type { ImportFile } from './readImportFile';

export interface ImportedItem extends Omit<OrderItemInput, 'id' | 'productId'> {
  /** The name with its options, which `name` equals unless it is too long for a line. */
  fullName: string;
}

export function readOrderItem(file: ImportFile, row: ImportRow): ImportedItem {
  const itemName = getCleanLine(file, row, 'itemName');
  if (itemName === '') throw row.createError('missingValue', 'itemName');
  const options = listOptions(file, row).join(', ');
  const { lotSize, ...amounts } = readItemAmounts(file, row);
  const fullName = [itemName, options && `(${options})`, lotSize > 1 && `× ${lotSize}`]
    .filter(Boolean)
    .join(' ');
  return { name: shortenText(fullName, MAX_TEXT_LENGTH), fullName, ...amounts };
}

/** A line total that no unit price produces becomes the price of one lot of `lotSize` items. */
function readItemAmounts(
  { reader, preset }: ImportFile,
  row: ImportRow,
): Pick<ImportedItem, 'quantity' | 'unitPrice' | 'unitCost'> & { lotSize: number } {
  // People leave the quantity of a single item blank. A marketplace never does.
  const impliesOne = !preset && row.getText('quantity') === '';
  const quantity = impliesOne ? 1 : reader.readQuantity(row, 'quantity');
  const unitCost = reader.readOptionalAmount(row, 'unitCost');
  if (row.getText('unitPrice') !== '' || !row.hasColumn('itemTotal')) {
    return { quantity, unitPrice: reader.readAmount(row, 'unitPrice'), unitCost, lotSize: 1 };
  }

  const itemTotal = reader.readAmount(row, 'itemTotal');
  if (itemTotal % quantity === 0) {
    return { quantity, unitPrice: itemTotal / quantity, unitCost, lotSize: 1 };
  }
  const lotCost = unitCost === null ? null : unitCost * quantity;
  if (lotCost !== null && lotCost > MAX_AMOUNT) throw row.createError('invalidValue', 'unitCost');
  return { quantity: 1, unitPrice: itemTotal, unitCost: lotCost, lotSize: quantity };
}
