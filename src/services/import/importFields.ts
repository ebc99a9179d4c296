/** The fields that an import reads, whatever a source calls them. */
import type { CsvRow } from '../csv/csvRow';
import type { ColumnMapping, CsvLayout } from '../csv/findHeader';

export const IMPORT_SOURCES = ['etsy', 'shopify', 'minne', 'creema', 'spreadsheet'] as const;

export type ImportSource = (typeof IMPORT_SOURCES)[number];

export type RecordType = 'orders' | 'customers' | 'products';

const CONTACT_FIELDS = [
  'customerName',
  'firstName',
  'lastName',
  'reading',
  'email',
  'phone',
  'postalCode',
  'address1',
  'address2',
  'city',
  'region',
  'country',
] as const;

/** The fields that the maker can map for "Other spreadsheet", in display order. */
export const MAPPABLE_FIELDS = {
  orders: [
    'orderDate',
    'itemName',
    'unitPrice',
    'itemTotal',
    'quantity',
    'variation',
    'orderKey',
    'title',
    'shippingFee',
    'discount',
    'tax',
    'unitCost',
    'currency',
    'status',
    'deadline',
    'shippedDate',
    'paymentDate',
    'trackingNumber',
    'notes',
    ...CONTACT_FIELDS,
  ],
  customers: [...CONTACT_FIELDS, 'snsHandle', 'customerNotes'],
  products: ['productName', 'unitPrice', 'unitCost', 'currency', 'sku', 'category', 'stockNote'],
} as const;

export type MappableField = (typeof MAPPABLE_FIELDS)[RecordType][number];

/** The fields that only marketplace exports have. */
type PresetField =
  | `option${1 | 2 | 3 | 4 | 5}`
  | `billing${'Name' | 'Company' | 'Address1' | 'Address2' | 'City' | 'Region' | 'PostalCode' | 'Country'}`
  | 'company'
  | 'otherPhone'
  | 'buyerName'
  | 'leadTimeDays'
  | 'cancelledDate'
  | 'paymentStatus'
  | 'valueAddedTax'
  | 'total'
  | 'sellerNotes'
  | 'handle'
  | 'productStatus';

export type ImportField = MappableField | PresetField;

export type ImportRow = CsvRow<ImportField>;

export type SpreadsheetMapping = ColumnMapping<MappableField>;

export interface ImportLayout extends CsvLayout<ImportField> {
  recordType: RecordType;
}

export const DATE_FIELDS: readonly ImportField[] = [
  'orderDate',
  'deadline',
  'shippedDate',
  'paymentDate',
];

export const AMOUNT_FIELDS: readonly ImportField[] = [
  'unitPrice',
  'itemTotal',
  'unitCost',
  'shippingFee',
  'discount',
  'tax',
  'valueAddedTax',
  'total',
];
