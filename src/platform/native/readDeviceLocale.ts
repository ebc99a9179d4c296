import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../deviceLocale';

const EXPO_SUNDAY = 1;
const ISO_SUNDAY = 7;

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [primaryLocale] = locales;
  const supportedLocale = locales.find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'ja',
  );
  // The system reports multi-country regions, such as Latin America, by a numeric code.
  const regionCode = /^[A-Z]{2}$/.exec(primaryLocale.regionCode ?? '')?.[0] ?? 'US';
  return {
    language: supportedLocale?.languageCode === 'ja' ? 'ja' : 'en',
    languageTag: primaryLocale.languageTag,
    regionCode,
    currencyCode: primaryLocale.currencyCode ?? 'USD',
    decimalSeparator: primaryLocale.decimalSeparator === ',' ? ',' : '.',
    firstWeekday: toIsoWeekday(getCalendars()[0].firstWeekday ?? EXPO_SUNDAY),
  };
}

/** expo-localization numbers the weekdays from Sunday as 1, and ISO 8601 from Monday as 1. */
function toIsoWeekday(expoWeekday: number): number {
  return expoWeekday === EXPO_SUNDAY ? ISO_SUNDAY : expoWeekday - 1;
}
