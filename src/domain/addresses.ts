import { formatAddress } from 'localized-address-format';

import { getCountryName } from './countries';
import type { Customer } from './entities';
import type { SenderInput } from './inputs';

export type PostalAddress = Pick<
  Customer,
  'postalCode' | 'address1' | 'address2' | 'city' | 'region' | 'countryCode'
>;

/** A name and an address as they are written on mail. */
export interface MailingAddress {
  name: string;
  /** Without name or country. */
  lines: string[];
  /** The last line of mail abroad; empty for domestic mail. */
  country: string;
  /** Whether the address runs from the largest area to the smallest, and so ends with the name. */
  isNameLast: boolean;
}

/** Countries that write the name last, unless the address is in Latin script. */
const NAME_LAST_COUNTRY_CODES = ['CN', 'HK', 'JP', 'KR', 'MO', 'TW'];

const EAST_ASIAN_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uff66-\uff9f]/;

export function hasStreetAddress(address: PostalAddress): boolean {
  return address.address1 !== '' || address.address2 !== '';
}

/** Returns the address lines in the order of the address's country, without name or country. */
export function formatAddressLines(address: PostalAddress): string[] {
  const { postalCode, address1, address2, city, region } = address;
  // Some formats contain fixed text, such as GIBRALTAR, which is no address by itself.
  if (postalCode + address1 + address2 + city + region === '') return [];
  const lines =
    address.countryCode === 'JP' ? formatJapaneseLines(address) : formatCountryLines(address);
  return lines.flatMap(splitLines);
}

/**
 * Returns `address` as written on mail to or from `otherCountryCode`. Across a border it names its
 * country, in English capitals, which every postal service reads.
 */
export function formatMailingAddress(
  name: string,
  address: PostalAddress,
  otherCountryCode: string,
): MailingAddress {
  const { countryCode } = address;
  const isAbroad = hasStreetAddress(address) && countryCode !== otherCountryCode;
  const country = isAbroad ? getCountryName(countryCode, 'en').toUpperCase() : '';
  const isNameLast = NAME_LAST_COUNTRY_CODES.includes(countryCode) && usesEastAsianScript(address);
  return { name, lines: formatAddressLines(address), country, isNameLast };
}

/** The sender's address is free text. Its last line is taken as the locality, if it has several. */
export function toSenderAddress(sender: SenderInput): PostalAddress {
  const { senderAddress, senderPostalCode, senderCountryCode } = sender;
  const lines = splitLines(senderAddress);
  const endsWithLocality = lines.length > 1 && !EAST_ASIAN_SCRIPT.test(senderAddress);
  const localityLine = (endsWithLocality ? lines.at(-1) : senderAddress) ?? '';
  return {
    postalCode: localityLine.includes(senderPostalCode) ? '' : senderPostalCode,
    address1: (endsWithLocality ? lines.slice(0, -1) : lines).join('\n'),
    address2: '',
    city: endsWithLocality ? localityLine : '',
    region: '',
    countryCode: senderCountryCode,
  };
}

function formatCountryLines(address: PostalAddress): string[] {
  const { postalCode, address1, address2, city, region, countryCode } = address;
  const formatLocality = (locality: string, addressLines: string[]): string[] =>
    formatAddress(
      {
        postalCountry: countryCode,
        postalCode,
        administrativeArea: region,
        locality,
        addressLines,
      },
      usesEastAsianScript(address) ? 'local' : 'latin',
    );

  // A country's format omits the parts that its postal service does not require. Every entered
  // part is kept: an omitted `region` follows `city`, and any other part goes on a last line.
  const isRegionOmitted = !formatLocality(city, []).join('\n').includes(region);
  const locality = isRegionOmitted
    ? [city, region].filter(Boolean).join(countryCode === 'GB' ? '\n' : ', ')
    : city;
  const localityText = formatLocality(locality, []).join('\n');
  const omittedParts = [locality, postalCode].filter((part) => !localityText.includes(part));
  return [
    ...formatLocality(locality, [address1, address2].filter(Boolean)),
    omittedParts.join(' '),
  ];
}

/** The library's format for Japan has no city, and puts the prefecture on a line of its own. */
function formatJapaneseLines(address: PostalAddress): string[] {
  const { postalCode, address1, address2, city, region } = address;
  if (usesEastAsianScript(address)) {
    return [
      postalCode && `〒${postalCode.replace(/^(\d{3})(\d{4})$/, '$1-$2')}`,
      region + city + address1,
      address2,
    ];
  }
  return [address1, address2, `${[city, region].filter(Boolean).join(', ')} ${postalCode}`];
}

function usesEastAsianScript({ address1, address2, city, region }: PostalAddress): boolean {
  return EAST_ASIAN_SCRIPT.test(region + city + address1 + address2);
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}
