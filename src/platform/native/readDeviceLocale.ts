import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../deviceLocale';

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
    // expo-localization counts from Sunday as 1, and ISO 8601 from Monday.
    firstWeekday: (getCalendars()[0].firstWeekday ?? 1) - 1 || 7,
  };
}
