// The package's main entry loads every language; this one loads none.
import { getAlpha2Codes, getName, registerLocale } from 'i18n-iso-countries/index';
import englishNames from 'i18n-iso-countries/langs/en.json';
import japaneseNames from 'i18n-iso-countries/langs/ja.json';

registerLocale(englishNames);
registerLocale(japaneseNames);

type NameLanguage = 'en' | 'ja';

/** The names that people write, where the library's first name is the formal one. */
const SHORT_NAMES: Record<NameLanguage, Partial<Record<string, string>>> = {
  en: {
    BN: 'Brunei',
    CI: 'Côte d’Ivoire',
    CN: 'China',
    FK: 'Falkland Islands',
    FM: 'Micronesia',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MF: 'Saint Martin',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RU: 'Russia',
    SX: 'Sint Maarten',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
    VA: 'Vatican City',
    VG: 'British Virgin Islands',
    VI: 'U.S. Virgin Islands',
  },
  ja: {
    BN: 'ブルネイ',
    BO: 'ボリビア',
    CN: '中国',
    FK: 'フォークランド諸島',
    IR: 'イラン',
    KP: '北朝鮮',
    KR: '韓国',
    LA: 'ラオス',
    MD: 'モルドバ',
    RU: 'ロシア',
    SY: 'シリア',
    US: 'アメリカ',
    VE: 'ベネズエラ',
  },
};

const JAPANESE_ALIASES: Partial<Record<string, string[]>> = { GB: ['英国'], US: ['米国'] };

/** Returns every name that someone may search a country by, such as `UK` and `Great Britain`. */
export function listCountryAliases(countryCode: string): string[] {
  const names = (['en', 'ja'] as const).flatMap(
    (language) => getName(countryCode, language, { select: 'all' }) ?? [],
  );
  return [...names, ...(JAPANESE_ALIASES[countryCode] ?? [])];
}

/** Returns every ISO 3166-1 alpha-2 code. */
export function listCountryCodes(): string[] {
  return Object.keys(getAlpha2Codes());
}

/** Returns the country's short name, or `countryCode` itself when it is not an assigned code. */
export function getCountryName(countryCode: string, language: NameLanguage): string {
  return SHORT_NAMES[language][countryCode] ?? getName(countryCode, language) ?? countryCode;
}
