/** Fictional customers of the Japanese shop. The districts and telephone numbers do not exist. */
import { getCyclicItem, type SeededRandom } from './seededRandom';
import type { CustomerFields, ShopProfile } from './shopProfile';

const SHIBUYA = { region: '東京都', city: '渋谷区', postalCode: '150-0001', countryCode: 'JP' };
const KAMAKURA = { region: '神奈川県', city: '鎌倉市', postalCode: '248-0006', countryCode: 'JP' };
const KYOTO = { region: '京都府', city: '京都市左京区', postalCode: '606-8344', countryCode: 'JP' };
const SAPPORO = { region: '北海道', city: '札幌市北区', postalCode: '060-0808', countryCode: 'JP' };
const FUKUOKA = { region: '福岡県', city: '福岡市南区', postalCode: '815-0033', countryCode: 'JP' };
const KOBE = { region: '兵庫県', city: '神戸市中央区', postalCode: '650-0024', countryCode: 'JP' };
const CITIES = [SHIBUYA, KAMAKURA, KYOTO, SAPPORO, FUKUOKA, KOBE];

// Each entry is a name and its reading. The lengths of the two lists are coprime, so every pair
// occurs before any repeats.
const FAMILY_NAMES = (
  '青木:アオキ 石川:イシカワ 上田:ウエダ 遠藤:エンドウ 岡本:オカモト 加藤:カトウ 木村:キムラ ' +
  '小林:コバヤシ 斎藤:サイトウ 清水:シミズ 高橋:タカハシ 中島:ナカジマ 西村:ニシムラ ' +
  '長谷川:ハセガワ 藤井:フジイ 松本:マツモト 森:モリ 山口:ヤマグチ 渡辺:ワタナベ'
).split(' ');
const GIVEN_NAMES = (
  '葵:アオイ 彩:アヤ 恵美:エミ 香織:カオリ 健太:ケンタ さくら:サクラ 翔:ショウ 千尋:チヒロ ' +
  '直樹:ナオキ 菜々子:ナナコ 陽菜:ハルナ 真由美:マユミ 美穂:ミホ 結衣:ユイ 優子:ユウコ ' +
  '涼:リョウ 蓮:レン'
).split(' ');
const DISTRICTS = ['見本町', '若葉見本台', '桜見本', '東見本町', '見本が丘'];

export function generateJapaneseCustomer(index: number, random: SeededRandom): CustomerFields {
  const [familyName, familyReading] = getCyclicItem(FAMILY_NAMES, index).split(':');
  const [givenName, givenReading] = getCyclicItem(GIVEN_NAMES, index).split(':');
  const blockNumber = [5, 20, 30].map((max) => random.drawInteger(1, max)).join('-');
  return {
    name: `${familyName} ${givenName}`,
    reading: `${familyReading} ${givenReading}`,
    ...random.drawItem(CITIES),
    address1: random.drawItem(DISTRICTS) + blockNumber,
    address2: random.drawBoolean(0.35) ? `メゾン見本 ${random.drawInteger(1, 8)}02` : '',
    email: `customer${index + 1}@example.com`,
    phone: random.drawBoolean(0.7) ? `090-0000-${random.drawDigits(4)}` : '',
  };
}

export const JAPANESE_NAMED_CUSTOMERS: ShopProfile['namedCustomers'] = {
  boutique: {
    name: 'さくら雑貨店',
    reading: 'サクラザッカテン',
    ...KAMAKURA,
    address1: '見本町4-8-1',
    honorific: '御中',
    phone: '0467-00-0148',
    email: 'hello@example.com',
    snsHandle: '@sakuracrafts',
    notes: '委託販売先。納品は11時までに裏口へ。',
  },
  cafe: {
    name: 'みなと珈琲',
    reading: 'ミナトコーヒー',
    ...KOBE,
    address1: '見本通9-1-6',
    honorific: '御中',
    phone: '078-000-0190',
    email: 'minato.coffee@example.com',
    notes: '担当は田中さん。納品後に銀行振込。',
  },
  petOwner: {
    name: '佐々木 直人',
    reading: 'ササキ ナオト',
    ...SAPPORO,
    address1: '見本条2-1-5',
    phone: '090-0000-0121',
    email: 'naoto.sasaki@example.com',
  },
  ringBuyer: {
    name: '見本 花子',
    reading: 'ミホン ハナコ',
    ...SHIBUYA,
    address1: '見本町1-2-3',
    address2: 'コーポ見本 301',
    phone: '090-0000-1234',
    email: 'hanako.mihon@example.com',
    notes: '指輪のサイズは11号。',
  },
  florist: {
    name: '井上 絵里',
    reading: 'イノウエ エリ',
    ...KYOTO,
    address1: '見本町7',
    email: 'eri.inoue@example.com',
  },
  cook: {
    name: '和田 智也',
    reading: 'ワダ トモヤ',
    ...FUKUOKA,
    address1: '見本3-3-1',
    email: 'tomoya.wada@example.com',
  },
  overseas: {
    name: 'Maya Okafor',
    address1: '12 Birch Row',
    address2: 'Apt 3',
    city: 'Austin',
    region: 'TX',
    postalCode: '78701',
    countryCode: 'US',
    email: 'maya.okafor@example.com',
  },
  neighbor: {
    name: '村上 理沙',
    reading: 'ムラカミ リサ',
    countryCode: 'JP',
    phone: '090-0000-0163',
    notes: '工房で直接お渡し。',
  },
};
