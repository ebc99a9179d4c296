import { findPostalCodeError, normalizePostalCode } from './postalCodes';

test.each([
  ['１５０－０００１', '150-0001'],
  ['150ー0001', '150-0001'],
  ['150−0001', '150-0001'],
  ['〒 150-0001', '150-0001'],
  [' sw1a 1aa ', 'SW1A 1AA'],
])('%s is normalised to %s', (postalCode, expectedCode) => {
  expect(normalizePostalCode(postalCode)).toBe(expectedCode);
});

test.each([
  ['', 'US', null],
  ['01970', 'US', null],
  ['97205-1234', 'US', null],
  ['150-0001', 'JP', null],
  ['SW1A 1AA', 'GB', null],
  ['K1A 0B1', 'CA', null],
  ['1012 AB', 'NL', null],
  ['D02 X285', 'IE', null],
  ['114 55', 'SE', null],
  ['SW1A 1AA', 'US', 'invalidPostalCode'],
  ['150 0001', 'JP', 'invalidPostalCode'],
  ['150-', 'JP', 'invalidPostalCode'],
  ['-', 'JP', 'invalidPostalCode'],
  ['SW1A/1AA', 'GB', 'invalidInternationalPostalCode'],
])('"%s" in %s has the error %s', (postalCode, countryCode, expectedError) => {
  expect(findPostalCodeError(postalCode, countryCode)).toBe(expectedError);
});
