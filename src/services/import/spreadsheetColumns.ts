/** Finds the header of a spreadsheet of unknown layout, and suggests what its columns hold. */
import { maxBy } from 'es-toolkit/array/maxBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';

import {
  listHeaderCandidates,
  mapColumns,
  normalizeLabel,
  type ColumnNames,
  type CsvHeader,
} from '../csv/findHeader';
import type { TextFile } from '../csv/openFiles';
import {
  MAPPABLE_FIELDS,
  type MappableField,
  type RecordType,
  type SpreadsheetMapping,
} from './importFields';

/** Each field's usual headers, separated by `|`. They include those of BASE and STORES. */
const USUAL_HEADERS: Record<MappableField, string> = {
  orderDate:
    'order date|sale date|date ordered|created at|date|注文日|注文日時|受注日|購入日|オーダー日|オーダー日時|日付',
  itemName:
    'item name|product name|item|items|product|description|商品名|作品名|アイテム名|品名|商品',
  unitPrice: 'unit price|item price|price each|price|単価|価格|販売価格|値段',
  itemTotal: 'line total|item total|subtotal|amount|total|小計|金額|合計金額|合計',
  quantity: 'quantity|qty|数量|個数',
  variation: 'variation|variations|variant|options|バリエーション|種類',
  orderKey:
    'order id|order number|order no|order #|invoice number|invoice no|注文ID|注文番号|オーダー番号|受注番号',
  title: 'order title|title|件名|タイトル',
  shippingFee: 'shipping fee|shipping cost|shipping|postage|delivery fee|送料|配送料',
  discount: 'discount|discount amount|値引き|割引|割引額',
  tax: 'tax|taxes|sales tax|vat|消費税',
  unitCost: 'unit cost|cost per item|cost|原価|仕入値',
  currency: 'currency|通貨',
  status: 'status|order status|ステータス|発送状況|注文状況|状態',
  deadline: 'deadline|due date|due|ship by|納期|締切|期限|発送予定日',
  shippedDate: 'shipped date|date shipped|shipped at|shipped on|発送日|出荷日',
  paymentDate: 'payment date|date paid|paid at|paid on|入金日|支払日|支払い日',
  trackingNumber: 'tracking number|tracking|追跡番号|伝票番号|問い合わせ番号',
  notes: 'notes|note|comments|memo|備考|メモ',
  customerName:
    'customer name|customer|recipient|client|buyer|full name|name|顧客名|お客様名|氏名|お名前|名前|宛名',
  firstName: 'first name|given name|名(配送先)|名',
  lastName: 'last name|family name|surname|氏(配送先)|姓|氏',
  reading: 'reading|furigana|フリガナ|ふりがな|よみがな',
  email: 'email|email address|メールアドレス|メールアドレス(請求先)|メール',
  phone: 'phone|phone number|telephone|tel|mobile|電話番号(配送先)|電話番号|電話',
  postalCode: 'postal code|postcode|zip code|zip|郵便番号(配送先)|郵便番号|〒',
  address1: 'address 1|address line 1|street address|street|address|住所(配送先)|住所1|住所',
  address2: 'address 2|address line 2|住所2(配送先)|住所2|建物名',
  city: 'city|town|市区町村',
  region: 'state|province|region|county|prefecture|都道府県(配送先)|都道府県',
  country: 'country|country code|国',
  snsHandle: 'social media|instagram|handle|sns',
  customerNotes: 'notes|note|comments|memo|備考|メモ',
  productName: 'product name|item name|product|item|name|title|商品名|作品名|アイテム名|品名',
  sku: 'sku|product code|item code|商品コード|品番',
  category: 'category|type|カテゴリ|カテゴリー|分類',
  stockNote: 'stock note|stock|inventory|in stock|在庫|在庫数',
};

/** At least one field of each group must be mapped. */
const REQUIRED_FIELD_GROUPS: Record<RecordType, MappableField[][]> = {
  orders: [['orderDate'], ['itemName'], ['unitPrice', 'itemTotal']],
  customers: [['customerName', 'firstName', 'lastName', 'email']],
  products: [['productName'], ['unitPrice']],
};

const COLUMN_NAMES = mapValues(USUAL_HEADERS, (names) => names.split('|'));

/** Returns one field of each required group that `mapping` leaves without a column. */
export function findMissingFields(
  recordType: RecordType,
  mapping: SpreadsheetMapping,
): MappableField[] {
  return REQUIRED_FIELD_GROUPS[recordType]
    .filter((fields) => fields.every((field) => mapping[field] === undefined))
    .flatMap((fields) => fields.slice(0, 1));
}

/** Returns the first row that has the most labels. A usual header counts three times. */
export function findSpreadsheetHeader(file: TextFile): CsvHeader {
  const usualLabels = new Set(Object.values(COLUMN_NAMES).flat().map(normalizeLabel));
  return maxBy(listHeaderCandidates(file), ({ cells }) => {
    const labels = cells.map(normalizeLabel).filter((label) => /^\D/.test(label));
    return labels.length + 2 * labels.filter((label) => usualLabels.has(label)).length;
  });
}

export function suggestMapping(header: CsvHeader, recordType: RecordType): SpreadsheetMapping {
  const columnNames: ColumnNames<MappableField> = pick(COLUMN_NAMES, MAPPABLE_FIELDS[recordType]);
  const { itemTotal, ...mapping } = mapColumns(header, columnNames);
  // Beside these columns, a total is redundant or is that of the whole order.
  const hasOtherAmounts = [
    mapping.unitPrice,
    mapping.shippingFee,
    mapping.discount,
    mapping.tax,
  ].some((columnIndex) => columnIndex !== undefined);
  return itemTotal === undefined || hasOtherAmounts ? mapping : { ...mapping, itemTotal };
}
