/** Fictional customers of the English shop. Telephone numbers are in the ranges kept for fiction. */
import { getCyclicItem, type SeededRandom } from './seededRandom';
import type { CustomerFields, ShopProfile } from './shopProfile';

const PORTLAND = { city: 'Portland', region: 'OR', postalCode: '97205', countryCode: 'US' };
const AUSTIN = { city: 'Austin', region: 'TX', postalCode: '78701', countryCode: 'US' };
const SALEM = { city: 'Salem', region: 'MA', postalCode: '01970', countryCode: 'US' };
const TACOMA = { city: 'Tacoma', region: 'WA', postalCode: '98402', countryCode: 'US' };
const BOULDER = { city: 'Boulder', region: 'CO', postalCode: '80302', countryCode: 'US' };
const MADISON = { city: 'Madison', region: 'WI', postalCode: '53703', countryCode: 'US' };
const CITIES = [PORTLAND, AUSTIN, SALEM, TACOMA, BOULDER, MADISON];

// The lengths of the two lists are coprime, so every pair occurs before any repeats.
const GIVEN_NAMES = (
  'Amara Ben Chloe Daniel Esme Felix Grace Hugo Imani Jonah Keira Leo Marisol Nadia Owen Paige ' +
  'Quinn Rosa Samir Tessa Victor Wren Zoe'
).split(' ');
const FAMILY_NAMES = (
  "Lindgren Castillo Park O'Neill Haddad Fontaine Brooks Novak Adeyemi Sutton Kowalski Tran " +
  'Marsh Delgado Reyes Abbott Iyer Vance Holloway Chen Ellison Moreau Goldberg Nakamura Pruitt ' +
  'Santos Webb Jensen Farrow'
).split(' ');
const STREETS = ['Juniper Street', 'Orchard Way', 'Linden Avenue', 'Quarry Road', 'Fern Court'];

export function generateEnglishCustomer(index: number, random: SeededRandom): CustomerFields {
  const name = `${getCyclicItem(GIVEN_NAMES, index)} ${getCyclicItem(FAMILY_NAMES, index)}`;
  const userName = name.toLowerCase().replace(' ', '.').replace("'", '');
  return {
    name,
    ...random.drawItem(CITIES),
    address1: `${random.drawInteger(2, 980)} ${random.drawItem(STREETS)}`,
    address2: random.drawBoolean(0.25) ? `Apt ${random.drawInteger(1, 24)}` : '',
    email: `${userName}@example.com`,
    phone: random.drawBoolean(0.5) ? `(503) 555-01${random.drawDigits(2)}` : '',
    snsHandle: random.drawBoolean(0.2) ? `@${userName}` : '',
  };
}

export const ENGLISH_NAMED_CUSTOMERS: ShopProfile['namedCustomers'] = {
  boutique: {
    name: 'Sakura Crafts',
    address1: '48 Alder Lane',
    ...PORTLAND,
    phone: '(503) 555-0148',
    email: 'hello@example.com',
    snsHandle: '@sakuracrafts',
    notes: 'Stockist. Deliveries go to the side door before 11.',
  },
  cafe: {
    name: 'Harbor Coffee',
    address1: '90 Wharf Road',
    ...TACOMA,
    phone: '(253) 555-0190',
    email: 'harbor.coffee@example.com',
    notes: 'Ask for Dana. Pays by bank transfer on delivery.',
  },
  petOwner: {
    name: 'Noah Bennett',
    address1: '215 Canyon Drive',
    ...BOULDER,
    phone: '(303) 555-0121',
    email: 'noah.bennett@example.com',
  },
  ringBuyer: {
    name: 'Maya Okafor',
    address1: '12 Birch Row',
    address2: 'Apt 3',
    ...AUSTIN,
    email: 'maya.okafor@example.com',
    snsHandle: '@maya.okafor',
    notes: 'Ring size 6½.',
  },
  florist: {
    name: 'Elena Rossi',
    address1: '7 Mill Street',
    ...SALEM,
    phone: '(978) 555-0107',
    email: 'elena.rossi@example.com',
  },
  cook: {
    name: 'Tom Whitaker',
    address1: '331 Lakeview Terrace',
    ...MADISON,
    email: 'tom.whitaker@example.com',
  },
  overseas: {
    name: '見本 花子',
    reading: 'ミホン ハナコ',
    postalCode: '150-0001',
    region: '東京都',
    city: '渋谷区',
    address1: '見本町1-2-3',
    countryCode: 'JP',
    phone: '090-0000-1234',
    email: 'hanako.mihon@example.com',
  },
  neighbor: {
    name: 'Priya Raman',
    countryCode: 'US',
    phone: '(503) 555-0163',
    notes: 'Collects from the studio.',
  },
};

export const EUROPEAN_AND_CANADIAN_CUSTOMERS: readonly CustomerFields[] = [
  {
    name: 'Oliver Hartley',
    address1: '14 Weavers Close',
    city: 'Bristol',
    postalCode: 'BS1 4DJ',
    countryCode: 'GB',
    phone: '+44 7700 900123',
    email: 'oliver.hartley@example.com',
  },
  {
    name: 'Émilie Gagnon',
    address1: '520 rue des Érables',
    city: 'Montréal',
    region: 'QC',
    postalCode: 'H2J 2L3',
    countryCode: 'CA',
    email: 'emilie.gagnon@example.com',
  },
  {
    name: 'Lena Köhler',
    address1: 'Musterstraße 27',
    city: 'Leipzig',
    postalCode: '04109',
    countryCode: 'DE',
    email: 'lena.koehler@example.com',
  },
];
