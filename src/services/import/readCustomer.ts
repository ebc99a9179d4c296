import type { PostalAddress } from '../../domain/addresses';
import {
  emailSchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
  textSchema,
} from '../../domain/fieldSchemas';
import type { CustomerInput } from '../../domain/inputs';
import {
  allowsPostalCodeLetters,
  findPostalCodeError,
  normalizePostalCode,
} from '../../domain/postalCodes';
import { getCleanLine, getCleanText, removeNumberFormat, removeTextPrefix } from './cellText';
import { findCountryCode } from './countries';
import type { ImportField, ImportRow } from './importFields';
import type { ImportFile } from './readImportFile';

const SHIPPING_FIELDS = {
  name: 'customerName',
  company: 'company',
  address1: 'address1',
  address2: 'address2',
  city: 'city',
  region: 'region',
  postalCode: 'postalCode',
  country: 'country',
} as const;

type AddressFields = Record<keyof typeof SHIPPING_FIELDS, ImportField>;

const BILLING_FIELDS: AddressFields = {
  name: 'billingName',
  company: 'billingCompany',
  address1: 'billingAddress1',
  address2: 'billingAddress2',
  city: 'billingCity',
  region: 'billingRegion',
  postalCode: 'billingPostalCode',
  country: 'billingCountry',
};

const KANA_OR_KANJI = /[\u3040-\u30ff\u3400-\u9fff]/;

/**
 * Returns the recipient in `row`, or `null` when the row has no contact data. An e-mail address,
 * postal code or country that the app does not accept is kept as text, in the notes or the address.
 */
export function readCustomer(file: ImportFile, row: ImportRow): CustomerInput | null {
  const getLine = (field: ImportField): string => getCleanLine(file, row, field);
  // An order without shipping, such as a download or a pickup, has only a billing address.
  const usesBilling = !row.getText('address1') && row.getText('billingAddress1') !== '';
  const fields = usesBilling ? BILLING_FIELDS : SHIPPING_FIELDS;

  const emailText = getLine('email');
  const phone = removeTextPrefix(getLine('phone') || getLine('otherPhone'));
  const name =
    getLine(fields.name) ||
    joinName(getLine('firstName'), getLine('lastName')) ||
    getLine('billingName') ||
    getLine('buyerName') ||
    getLine(fields.company) ||
    emailText ||
    phone ||
    getLine(fields.address1);
  if (name === '') return null;

  const email = emailSchema.safeParse(emailText).data ?? '';
  const notes = [getCleanText(file, row, 'customerNotes'), email ? '' : emailText];
  return {
    ...readAddress(file, row, fields, name),
    name: row.readText(fields.name, nameSchema, name),
    reading: row.readText('reading', shortTextSchema, getLine('reading')),
    honorific: null,
    phone: row.readText('phone', shortTextSchema, phone),
    email,
    snsHandle: row.readText('snsHandle', shortTextSchema, getLine('snsHandle')),
    notes: row.readText('customerNotes', notesSchema, notes.filter(Boolean).join('\n')),
  };
}

function readAddress(
  file: ImportFile,
  row: ImportRow,
  fields: AddressFields,
  name: string,
): PostalAddress {
  const getLine = (field: ImportField): string => getCleanLine(file, row, field);
  const countryText = getLine(fields.country);
  const countryCode = countryText ? (findCountryCode(countryText) ?? '') : file.defaultCountryCode;
  const postalText = normalizePostalCode(removeTextPrefix(getLine(fields.postalCode)));
  const postalCode = allowsPostalCodeLetters(countryCode)
    ? postalText
    : removeNumberFormat(postalText).replace(/^(\d+) (\d+)$/, '$1-$2');
  const isPostalCodeValid = findPostalCodeError(postalCode, countryCode) === null;
  const company = getLine(fields.company);
  const address2Parts = [
    getLine(fields.address2),
    company === name ? '' : company,
    isPostalCodeValid ? '' : postalCode,
    countryCode ? '' : countryText,
  ];
  return {
    postalCode: row.readText(
      fields.postalCode,
      shortTextSchema,
      isPostalCodeValid ? postalCode : '',
    ),
    address1: row.readText(fields.address1, textSchema, getLine(fields.address1)),
    address2: row.readText(fields.address2, textSchema, address2Parts.filter(Boolean).join(', ')),
    city: row.readText(fields.city, shortTextSchema, getLine(fields.city)),
    region: row.readText(fields.region, shortTextSchema, getLine(fields.region)),
    countryCode,
  };
}

function joinName(firstName: string, lastName: string): string {
  const isFamilyNameFirst = KANA_OR_KANJI.test(firstName + lastName);
  return (isFamilyNameFirst ? `${lastName} ${firstName}` : `${firstName} ${lastName}`).trim();
}
