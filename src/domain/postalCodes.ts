import { shortTextSchema, type ValidationCode } from './fieldSchemas';

/** Countries and territories whose postal codes are written with letters or spaces. */
const ALPHANUMERIC_COUNTRY_CODES = new Set(
  (
    'AC AD AI AQ AR AX AZ BB BM BN CA CZ FK FO GB GG GH GI GR GS HT IE IM IN IO JE JM KN KY KZ LB ' +
    'LC LT LU LV MD MS MT MU NL OM PE PN SE SH SI SK SO SZ TA TC VC VE VG WS'
  ).split(' '),
);

export function allowsPostalCodeLetters(countryCode: string): boolean {
  return ALPHANUMERIC_COUNTRY_CODES.has(countryCode);
}

/** Converts full-width characters, and the dashes that a Japanese keyboard produces, to ASCII. */
export function normalizePostalCode(postalCode: string): string {
  return postalCode
    .normalize('NFKC')
    .replace(/[‐-―−ー]/g, '-')
    .replace('〒', '')
    .trim()
    .toUpperCase();
}

export const postalCodeSchema = shortTextSchema.overwrite(normalizePostalCode);

/** Returns why the normalised `postalCode` is invalid in the country, or `null` if it is valid. */
export function findPostalCodeError(
  postalCode: string,
  countryCode: string,
): ValidationCode | null {
  if (postalCode === '') return null;
  if (allowsPostalCodeLetters(countryCode)) {
    return /^[A-Z\d][A-Z\d -]*$/.test(postalCode) ? null : 'invalidInternationalPostalCode';
  }
  return /^\d+(-\d+)?$/.test(postalCode) ? null : 'invalidPostalCode';
}
