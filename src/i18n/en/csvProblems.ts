import type { CsvProblemCode } from '../../services/csv/csvProblem';

const AT_LINE = '{{fileName}}, line {{lineNumber}}:';

/** Each text takes a `CsvProblem` as its parameters. */
export const csvProblems: Record<CsvProblemCode, string> = {
  unreadableFile:
    '{{fileName}} couldn’t be opened. If it’s in cloud storage, download it to this device and try again.',
  fileTooLarge:
    '{{fileName}} is too large. The limit is {{expected}} MB, unzipped. Export a shorter period at a time.',
  tooManyRows: '{{fileName}} has more than {{expected}} rows. Export a shorter period at a time.',
  damagedZip:
    '{{fileName}} is incomplete, damaged or protected by a password. Download or export it again.',
  notCsv:
    '{{fileName}} holds no CSV file. If it’s an Excel or Numbers document, save it as CSV and choose that file.',
  severalFiles:
    '{{fileName}} holds several CSV files. Unzip it and import one at a time. If it’s a backup from this app, use Restore instead.',
  missingFile:
    'The backup is missing {{fileName}}. Choose its ZIP file, or all of its CSV files together.',
  duplicateFile:
    '{{fileName}} and {{value}} hold the same kind of records. Choose the files of one backup only.',
  wrongEncoding:
    'The text in {{fileName}} can’t be read. Choose the encoding it was saved in. Excel uses Shift_JIS in Japan, and Windows-1252 in Western countries.',
  emptyFile: '{{fileName}} has no rows. Export it again, and check the period you chose.',
  notBackup:
    '{{fileName}} isn’t part of a Creator Orders backup. For a file from a marketplace or your own spreadsheet, use Import instead.',
  wrongSource:
    '{{fileName}} doesn’t have the columns of this marketplace’s export. Check the marketplace you chose, or choose “Other spreadsheet”.',
  etsyOrdersExport:
    '{{fileName}} is Etsy’s “Orders” export, which has no item names. Download the “Order Items” export instead.',
  missingColumn: `${AT_LINE} the column “{{column}}” is missing. Add it back, or export the file again.`,
  duplicateColumn: `${AT_LINE} there are two columns named “{{column}}”. Remove or rename one.`,
  truncatedFile: `${AT_LINE} the file ends in the middle of this row, or a quotation mark is never closed. Download or export it again.`,
  brokenQuotes: `${AT_LINE} a quotation mark is out of place, so the cells can’t be told apart. Correct it, or export the file again.`,
  ambiguousDate: `${AT_LINE} “{{value}}” under “{{column}}” can mean more than one day. Choose how the file’s dates are written.`,
  currencyDiffers:
    '{{fileName}} is in {{value}}, but your amounts are in {{expected}}. The app keeps one currency and doesn’t convert, so choose a file in {{expected}}.',
  extraCells: `${AT_LINE} this row has more cells than the header. Put text that contains a comma in quotation marks.`,
  totalsRow: `${AT_LINE} this looks like a row of totals, so it’s left out. If it isn’t, give it another name.`,
  missingValue: `${AT_LINE} “{{column}}” is empty. Fill it in, or remove the row.`,
  invalidValue: `${AT_LINE} “{{value}}” can’t be used for “{{column}}”. Correct it to match the other rows.`,
  textTooLong: `${AT_LINE} “{{column}}” is longer than {{expected}} characters. Shorten it.`,
  invalidAmount: `${AT_LINE} “{{value}}” under “{{column}}” isn’t an amount of 0 or more in this currency. Write it like {{expected}}.`,
  amountTooLarge: `${AT_LINE} “{{value}}” under “{{column}}” is above the largest amount, {{expected}}. Check it, or split the row.`,
  invalidQuantity: `${AT_LINE} “{{value}}” under “{{column}}” isn’t a quantity. Use a whole number from 1 to {{expected}}.`,
  invalidDate: `${AT_LINE} “{{value}}” under “{{column}}” isn’t a date. Write it like 2026-03-31.`,
  invalidCurrency: `${AT_LINE} “{{value}}” under “{{column}}” isn’t a currency. Use a three-letter code such as USD.`,
  mixedCurrencies: `${AT_LINE} “{{value}}” under “{{column}}” isn’t in {{expected}}, as the other rows are. Convert the row, or remove it.`,
  duplicateId: `${AT_LINE} the id “{{value}}” is also used on an earlier line. Remove one of the two rows.`,
  missingReference: `${AT_LINE} “{{value}}” under “{{column}}” isn’t in {{expected}}. Choose complete files from the same backup.`,
  itemCountDiffers: `${AT_LINE} “{{column}}” is {{value}}, but order_items.csv has {{expected}} for this order. That file may be cut off, so use the original backup. If you changed the items yourself, clear this cell.`,
  paymentCountDiffers: `${AT_LINE} “{{column}}” is {{value}}, but payments.csv has {{expected}} for this order. That file may be cut off, so use the original backup. If you changed the payments yourself, clear this cell.`,
  roundedOrderKey: `${AT_LINE} a spreadsheet app rounded the order number to “{{value}}”. Download the file again, and import it without opening it first.`,
  conflictingValues: `${AT_LINE} “{{column}}” is “{{value}}” here, but “{{expected}}” on another row of the same order. Give it once for the whole order.`,
  tooManyItems: `${AT_LINE} this order has more than {{expected}} items. Split it into several orders.`,
  noShippedStatus: `${AT_LINE} this order is shipped, but none of your statuses is finished and counts as sales. Add one in Settings, then import again.`,
  noCancelledStatus: `${AT_LINE} this order is cancelled, but none of your statuses is finished without counting as sales. Add one in Settings, then import again.`,
  orderRejected: `${AT_LINE} left out because line {{value}} of the same order has a problem. Correct that line, then import again.`,
  totalDiffers: `${AT_LINE} “{{column}}” is {{value}}, but the order’s items, shipping, discount and tax come to {{expected}}. The order is imported from its items, so check it afterwards.`,
};
