import type { DeviceLocale } from '../../src/platform/deviceLocale';

export const US_LOCALE: DeviceLocale = {
  language: 'en',
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  firstWeekday: 7,
};

export const JAPAN_LOCALE: DeviceLocale = {
  language: 'ja',
  languageTag: 'ja-JP',
  regionCode: 'JP',
  currencyCode: 'JPY',
  decimalSeparator: '.',
  firstWeekday: 7,
};

export const GERMANY_LOCALE: DeviceLocale = {
  language: 'en',
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  firstWeekday: 1,
};
