import {
  formatAddressLines,
  formatMailingAddress,
  hasStreetAddress,
  toSenderAddress,
} from './addresses';
import { listCountryCodes } from './countries';

function buildAddress(countryCode, address1, city, region, postalCode, address2 = '') {
  return { countryCode, address1, address2, city, region, postalCode };
}

const TOKYO_ADDRESS = buildAddress('JP', '見本町1-2-3', '渋谷区', '東京都', '150-0001', '101号室');
const AUSTIN_ADDRESS = buildAddress('US', '12 Birch Row', 'Austin', 'TX', '78701', 'Apt 3');

test.each([
  [TOKYO_ADDRESS, ['〒150-0001', '東京都渋谷区見本町1-2-3', '101号室']],
  [
    buildAddress('JP', '1-2-3 Mihon', 'Shibuya', 'Tokyo', '150-0001'),
    ['1-2-3 Mihon', 'Shibuya, Tokyo 150-0001'],
  ],
  [
    { ...TOKYO_ADDRESS, postalCode: '1500001' },
    ['〒150-0001', '東京都渋谷区見本町1-2-3', '101号室'],
  ],
  [AUSTIN_ADDRESS, ['12 Birch Row', 'Apt 3', 'Austin, TX 78701']],
  [
    buildAddress('GB', '5 High St', 'Lewes', 'East Sussex', 'BN7 2AB'),
    ['5 High St', 'Lewes', 'East Sussex', 'BN7 2AB'],
  ],
  [buildAddress('CA', '9 Elm St', 'Ottawa', 'ON', 'K1A 0B1'), ['9 Elm St', 'Ottawa ON K1A 0B1']],
  [buildAddress('AU', '3 Bay Rd', 'Manly', 'NSW', '2095'), ['3 Bay Rd', 'Manly NSW 2095']],
  [buildAddress('DE', 'Ringweg 4', 'Berlin', 'Berlin', '10115'), ['Ringweg 4', '10115 Berlin']],
  [buildAddress('DE', 'Ringweg 4', 'Hof', 'Bayern', '95028'), ['Ringweg 4', '95028 Hof, Bayern']],
  [buildAddress('FR', '8 rue Haute', 'Lyon', '', '69001'), ['8 rue Haute', '69001 Lyon']],
  [
    buildAddress('', '1 Main St\nFloor 2', 'Town', '', '123'),
    ['1 Main St', 'Floor 2', 'Town', '123'],
  ],
])('an address follows the order of its country: $countryCode $city', (address, expectedLines) => {
  expect(formatAddressLines(address)).toEqual(expectedLines);
});

test('every country writes each entered part exactly once', () => {
  const parts = ['<street>', '<city>', '<region>', '<code>', '<unit>'];

  const faultyCountryCodes = listCountryCodes().filter((countryCode) => {
    const text = formatAddressLines(buildAddress(countryCode, ...parts)).join('\n');
    return parts.some((part) => text.split(part).length !== 2);
  });

  expect(faultyCountryCodes).toEqual([]);
});

test('an empty address has no lines in any country', () => {
  const lines = listCountryCodes().flatMap((countryCode) =>
    formatAddressLines(buildAddress(countryCode, '', '', '', '')),
  );

  expect(lines).toEqual([]);
});

test('a city and postal code alone are not a street address', () => {
  expect(hasStreetAddress(buildAddress('US', '', 'Austin', 'TX', '78701'))).toBe(false);
});

test.each([
  ['US', ''],
  ['JP', 'UNITED STATES'],
])('mail between Austin and %s has the country line "%s"', (otherCountryCode, expectedCountry) => {
  expect(formatMailingAddress('Ann', AUSTIN_ADDRESS, otherCountryCode).country).toBe(
    expectedCountry,
  );
});

test.each([
  ['US', '215 Kiln St\nPortland, OR', '97214', ['215 Kiln St', 'Portland, OR 97214']],
  ['US', '215 Kiln St\nPortland, OR 97214', '97214', ['215 Kiln St', 'Portland, OR 97214']],
  ['US', '215 Kiln St, Portland, OR', '97214', ['215 Kiln St, Portland, OR', '97214']],
  ['CH', 'Seeweg 1234\nGenf', '1234', ['Seeweg 1234', 'CH-1234 Genf']],
  ['DE', 'Ringweg 4\n\nBerlin', '10115', ['Ringweg 4', '10115 Berlin']],
  ['JP', '京都市見本通4-5\n2階', '604-0000', ['〒604-0000', '京都市見本通4-5', '2階']],
  ['JP', '〒604-0000\n京都市見本通4-5', '604-0000', ['〒604-0000', '京都市見本通4-5']],
])(
  'a sender in %s at %j has the postal code once, in its position',
  (senderCountryCode, senderAddress, senderPostalCode, expectedLines) => {
    const sender = { senderName: '', senderCountryCode, senderAddress, senderPostalCode };

    expect(formatAddressLines(toSenderAddress(sender))).toEqual(expectedLines);
  },
);
