import type { RowContent } from '../../database/write/writer';
import { MAX_NAME_LENGTH, notesSchema, shortTextSchema } from '../../domain/fieldSchemas';
import type { ProductInput } from '../../domain/inputs';
import { buildSearchKey } from '../../domain/searchText';
import { shortenText } from '../csv/csvRow';
import { normalizeLabel } from '../csv/findHeader';
import type { Progress } from '../csv/progress';
import type { ServiceContext } from '../serviceContext';
import {
  getCleanLine,
  getCleanText,
  isTotalsLabel,
  listOptions,
  removeTextPrefix,
} from './cellText';
import type { ImportRow } from './importFields';
import { createContentIdDeriver } from './importIds';
import {
  createEmptyRecords,
  filterUnknown,
  readOrReject,
  type PlannedRecords,
} from './plannedRecords';
import type { ImportFile } from './readImportFile';

const MAX_OPTIONS_LENGTH = 50;

/** Each priced row is a product. Shopify names a product only on the first row of its handle. */
export async function planProducts(
  { database, clock }: ServiceContext,
  file: ImportFile,
  progress: Progress,
): Promise<PlannedRecords> {
  const records = createEmptyRecords();
  const namedRowsByHandle = new Map<string, ImportRow>();
  await progress.slice(0, 0.1).forEach(file.rows, (row) => {
    const handle = row.getText('handle');
    if (handle && row.getText('productName')) namedRowsByHandle.set(handle, row);
  });

  const createdAt = clock.now();
  const deriveContentId = createContentIdDeriver();
  const fileProducts: RowContent<'products'>[] = [];
  await progress.slice(0.1, 0.9).forEach(file.rows, (row) => {
    const handle = row.getText('handle');
    const options = listOptions(file, row).join(' / ');
    const holdsOnlyImage =
      handle && !options && !row.getText('productName') && !row.getText('unitPrice');
    if (holdsOnlyImage) return;

    readOrReject(records, [row], () => {
      const input = readProduct(file, row, namedRowsByHandle.get(handle) ?? row, options);
      const key = buildSearchKey(handle ? [handle, options] : [input.name, input.sku]);
      fileProducts.push({ ...input, id: deriveContentId('product', file.source, key), createdAt });
    });
  });

  const products = await filterUnknown(database, 'products', fileProducts, progress.slice(0.9, 1));
  return { ...records, products, skippedCount: fileProducts.length - products.length };
}

function readProduct(
  file: ImportFile,
  row: ImportRow,
  namedRow: ImportRow,
  options: string,
): ProductInput {
  const { reader } = file;
  row.assertAligned();
  reader.assertCurrency(row);
  const title = getCleanLine(file, namedRow, 'productName');
  if (title === '') throw row.createError('missingValue', 'productName');
  if (!file.preset && isTotalsLabel(title)) throw row.createError('totalsRow');
  // The title is shortened before the options are, because only they tell variants apart.
  const suffix = options && ` - ${shortenText(options, MAX_OPTIONS_LENGTH)}`;
  const category = getCleanLine(file, namedRow, 'category');

  return {
    name: shortenText(title, MAX_NAME_LENGTH - suffix.length) + suffix,
    unitPrice: reader.readAmount(row, 'unitPrice'),
    unitCost: reader.readOptionalAmount(row, 'unitCost'),
    sku: row.readText('sku', shortTextSchema, removeTextPrefix(getCleanLine(file, row, 'sku'))),
    category: row.readText('category', shortTextSchema, category),
    stockNote: row.readText('stockNote', notesSchema, getCleanText(file, row, 'stockNote')),
    active: !['draft', 'archived'].includes(normalizeLabel(namedRow.getText('productStatus'))),
  };
}
