import { formatAddress } from 'localized-address-format';

import type { Customer } from './entities';

export type PostalAddress = Pick<
  Customer,
  'postalCode' | 'address1' | 'address2' | 'city' | 'region' | 'countryCode'
>;

export function hasStreetAddress(address: PostalAddress): boolean {
  return address.address1 !== '' || address.address2 !== '';
}

/** Returns the address lines in the order of the address's country, without name or country. */
export function formatAddressLines(address: PostalAddress): string[] {
  const { postalCode, address1, address2, city, region, countryCode } = address;
  if (countryCode === 'JP') return formatJapaneseAddressLines(address);

  const lines = formatAddress({
    postalCountry: countryCode,
    postalCode,
    administrativeArea: region,
    locality: city,
    addressLines: [address1, address2].filter(Boolean),
  });
  // A country's format omits the parts that its post does not require. The maker entered them for
  // a reason, so they follow on a last line.
  const localityText = lines.filter((line) => line !== address1 && line !== address2).join('\n');
  const omittedParts = [city, region, postalCode].filter((part) => !localityText.includes(part));
  return [...lines, omittedParts.join(' ')].filter(Boolean);
}

/** The library's format for Japan has no city, and puts the prefecture on a line of its own. */
function formatJapaneseAddressLines(address: PostalAddress): string[] {
  const { postalCode, address1, address2, city, region } = address;
  const isLatinScript = /^[\u0020-\u024f]*$/.test(region + city + address1);
  const lines = isLatinScript
    ? [address1, address2, [city, region].filter(Boolean).join(', ')]
    : [region + city + address1, address2];
  return [postalCode && `〒${postalCode}`, ...lines].filter(Boolean);
}
