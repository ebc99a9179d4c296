/** Contexts and sample records for the tests of labels and documents. */
import { runWrite } from '../../src/database/write/runWrite';
import type { CustomerInput, SenderInput } from '../../src/domain/inputs';
import type { Settings } from '../../src/domain/settings';
import type { LabelJob } from '../../src/services/printing/labels/labelLayout';
import type { LabelOptions } from '../../src/services/printing/labels/labelOptions';
import { writeSettings } from '../../src/services/settings/settings';
import { US_LOCALE } from '../fakes/deviceLocales';
import { buildCustomerInput } from './records';
import { createTestContext } from './testContext';

export const SHARE_ANCHOR = { x: 16, y: 700, width: 358, height: 50 };

export const US_SENDER: SenderInput = {
  senderName: 'Juniper Clay Studio',
  senderPostalCode: '97214',
  senderAddress: '215 Kiln Street\nPortland, OR',
  senderCountryCode: 'US',
};

export const JAPAN_SENDER: SenderInput = {
  senderName: 'アトリエこもれび',
  senderPostalCode: '604-0000',
  senderAddress: '京都府京都市中京区見本通4-5\nこもれび荘 2階',
  senderCountryCode: 'JP',
};

export const US_CUSTOMER = buildCustomerInput({
  name: 'Maya Okafor',
  address1: '12 Birch Row',
  address2: 'Apt 3',
  city: 'Austin',
  region: 'TX',
  postalCode: '78701',
});

export const JAPAN_CUSTOMER = buildCustomerInput({
  name: '見本 花子',
  address1: '見本町1-2-3',
  address2: 'さくらハイツ101',
  city: '渋谷区',
  region: '東京都',
  postalCode: '150-0001',
  countryCode: 'JP',
});

export const MARKUP_CUSTOMER = { ...US_CUSTOMER, name: '<b>Ann</b> & Co' };

export const LONG_ADDRESS_CUSTOMERS = [
  buildCustomerInput({
    name: 'Wolfeschlegelsteinhausen-Montgomery Handwoven Textiles Limited',
    address1: 'Unit 14, The Old Woollen Mill, Waterside Business and Enterprise Park',
    address2: 'Upper Wharfedale Road',
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    region: 'Isle of Anglesey',
    postalCode: 'LL61 5UJ',
    countryCode: 'GB',
  }),
  {
    ...JAPAN_CUSTOMER,
    name: '株式会社見本インターナショナル 商品企画部',
    honorific: '御中',
    region: '京都府',
    city: '京都市東山区',
    address1: '三条通南二筋目白川筋西入ル二丁目北木之元町123-45',
    address2: 'グランドメゾン東山ステーションフロントタワー（南棟）1203号室',
  },
];

/** Every field has its greatest length, in the widest characters. */
export const LARGEST_CUSTOMER = buildCustomerInput({
  name: 'W'.repeat(100),
  address1: '鬱'.repeat(500),
  address2: 'M@ '.repeat(166),
  city: 'Ж'.repeat(100),
  region: 'm'.repeat(100),
  postalCode: '0'.repeat(100),
});

export async function createPrintingContext(locale = US_LOCALE, settings: Partial<Settings> = {}) {
  const context = await createTestContext({ locale });
  await runWrite(context, (writer) => writeSettings(writer, settings));
  return context;
}

export function buildLabelJob(
  recipients: CustomerInput[],
  options: Partial<LabelOptions> = {},
  sender = US_SENDER,
): LabelJob {
  const defaultOptions: LabelOptions = {
    sheetId: 'aOne72212',
    startIndex: 0,
    offset: { x: 0, y: 0 },
    includeSender: false,
    honorific: null,
  };
  return { recipients, sender, options: { ...defaultOptions, ...options } };
}
