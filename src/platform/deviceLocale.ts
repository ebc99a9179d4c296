export type Language = 'en' | 'ja';

export interface DeviceLocale {
  /** The language of the app's text: the first of the device's languages that the app has. */
  language: Language;
  /** The BCP 47 tag by which numbers are formatted. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string;
  /** ISO 4217. */
  currencyCode: string;
  decimalSeparator: '.' | ',';
  /** The first day of a calendar's week, from 1 for Monday to 7 for Sunday. */
  firstWeekday: number;
}
