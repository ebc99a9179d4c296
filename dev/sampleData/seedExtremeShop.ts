import { runWrite } from '../../src/database/write/runWrite';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_TEXT_LENGTH,
} from '../../src/domain/fieldSchemas';
import { MAX_AMOUNT } from '../../src/domain/money';
import { SHIPPED_STATUS_ID } from '../../src/domain/statuses';
import type { ServiceContext } from '../../src/services/serviceContext';
import { writeSettings } from '../../src/services/settings/settings';
import { createDayLookup, type DayLookup } from './generatedOrders';
import { SeededRandom } from './seededRandom';
import { buildProductItem, ShopRows } from './shopRows';

const SEED = 99_999_999;
const STATUS_ID = '00000000-0003-4000-8000-000000000001';

const ENGLISH_PHRASE = 'Hand-embroidered heirloom christening gown with mother-of-pearl buttons, ';
const JAPANESE_PHRASE = '特別注文の手刺繍入りセレモニードレスと白蝶貝ボタンの詰め合わせ';
const UNBROKEN_PHRASE = 'W';

const RECORD_SETS = [
  { phrase: ENGLISH_PHRASE, countryCode: 'US', postalCode: '97205-1234', deadlineDay: -400 },
  { phrase: JAPANESE_PHRASE, countryCode: 'JP', postalCode: '150-0001', deadlineDay: 3 },
  { phrase: UNBROKEN_PHRASE, countryCode: 'GB', postalCode: 'SW1A 2WW', deadlineDay: 400 },
];

/** Fills an empty database with the longest texts and largest amounts, for layout checks. */
export async function seedExtremeShop(context: ServiceContext): Promise<void> {
  const isJapanese = context.locale.language === 'ja';
  const phrase = isJapanese ? JAPANESE_PHRASE : ENGLISH_PHRASE;
  const getDay = createDayLookup(context.clock.now());
  const rows = new ShopRows(new SeededRandom(SEED), getDay(-500).afternoon);
  for (const recordSet of RECORD_SETS) addRecordSet(rows, getDay, recordSet);

  await runWrite(context, async (writer) => {
    await writeSettings(writer, {
      currency: isJapanese ? 'JPY' : 'USD',
      senderName: repeatPhrase(phrase, MAX_NAME_LENGTH),
      senderAddress: repeatPhrase(phrase, MAX_TEXT_LENGTH),
      documentFooter: repeatPhrase(phrase, MAX_TEXT_LENGTH),
    });
    await writer.saveRows('statuses', [
      {
        id: STATUS_ID,
        name: repeatPhrase(phrase, MAX_NAME_LENGTH),
        color: '#FFFF00',
        sortOrder: 4,
        countsAsSales: true,
        isFinished: false,
        replacementStatusId: null,
      },
    ]);
    await rows.writeRows(context, writer);
  });
}

/** Adds a customer, a product, an open order with a balance and an overpaid shipped order. */
function addRecordSet(
  rows: ShopRows,
  getDay: DayLookup,
  { phrase, deadlineDay, ...address }: (typeof RECORD_SETS)[number],
): void {
  const name = repeatPhrase(phrase, MAX_NAME_LENGTH);
  const text = repeatPhrase(phrase, MAX_TEXT_LENGTH);
  const notes = repeatPhrase(phrase, MAX_NOTES_LENGTH);
  const customer = rows.addCustomer({
    ...address,
    name,
    reading: name,
    address1: text,
    address2: text,
    city: name,
    region: name,
    phone: '+81 90 0000 0000 ext. 123456',
    email: `${'long.address.'.repeat(5)}inbox@example.com`,
    snsHandle: name,
    notes,
  });
  const product = rows.addProduct({
    name,
    unitPrice: MAX_AMOUNT,
    unitCost: 1,
    sku: name,
    category: name,
    stockNote: notes,
  });

  const { date, afternoon } = getDay(-1);
  const order = { title: name, customerId: customer.id, orderDate: date, createdAt: afternoon };
  const payments = [
    { amount: MAX_AMOUNT, paymentDate: date, paymentMethod: 'bankTransfer' as const },
  ];
  const largestItem = buildProductItem(product, MAX_QUANTITY);
  rows.addOrder(
    {
      ...order,
      statusId: STATUS_ID,
      deadline: getDay(deadlineDay).deadline,
      shippingFee: MAX_AMOUNT,
      discount: MAX_AMOUNT,
      trackingNumber: name,
      notes,
    },
    [largestItem, { ...largestItem, productId: null, name: text, unitCost: null }],
    payments,
  );
  rows.addOrder({ ...order, statusId: SHIPPED_STATUS_ID, shippedAt: afternoon }, [], payments);
}

function repeatPhrase(phrase: string, length: number): string {
  return ''.padEnd(length, phrase).trim();
}
