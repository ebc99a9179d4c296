import * as fc from 'fast-check';

import { CURRENCIES, formatPlainAmount, getDecimalCount, MAX_AMOUNT, parseAmount } from './money';

const NOTATIONS = {
  USD: { decimalCount: 2, decimalSeparator: '.' },
  EUR: { decimalCount: 2, decimalSeparator: ',' },
  JPY: { decimalCount: 0, decimalSeparator: '.' },
  KWD: { decimalCount: 3, decimalSeparator: '.' },
};

test.each([
  ['5323,54', 'EUR', 532_354],
  ['1,500', 'USD', 150_000],
  ['１５００', 'JPY', 1500],
  ['110.7', 'USD', 11_070],
  ['19.99', 'USD', 1999],
  ['.5', 'USD', 50],
  ['12.', 'USD', 1200],
  [' 007 ', 'USD', 700],
  ['1，５００', 'JPY', 1500],
  ['12,5', 'USD', 1250],
  ['12.50', 'EUR', 1250],
  ['1.500', 'EUR', 150_000],
  ['1.234,56', 'EUR', 123_456],
  ['1\u202f234,56', 'EUR', 123_456],
  ['1’234.50', 'USD', 123_450],
  ['1,23,456', 'USD', 12_345_600],
  ['1.005', 'KWD', 1005],
])('%s in %s is %d minor units', (text, currency, expectedAmount) => {
  expect(parseAmount(text, NOTATIONS[currency])).toBe(expectedAmount);
});

test.each([
  ['', 'USD'],
  ['.', 'USD'],
  ['abc', 'USD'],
  ['-5', 'USD'],
  ['1e3', 'USD'],
  ['1.234', 'USD'],
  ['1.2.3', 'USD'],
  ['1,2,3', 'USD'],
  ['0,500', 'USD'],
  ['1,234.56', 'EUR'],
  ['10.5', 'JPY'],
  ['10,5', 'JPY'],
])('"%s" in %s is not an amount', (text, currency) => {
  expect(parseAmount(text, NOTATIONS[currency])).toBeNull();
});

test.each([
  [10_000, 'JPY', '10000'],
  [5, 'USD', '0.05'],
  [532_354, 'EUR', '5323,54'],
])('%d minor units in %s are written %s', (amount, currency, expectedText) => {
  expect(formatPlainAmount(amount, NOTATIONS[currency])).toBe(expectedText);
});

test('parsing a formatted amount returns the amount', () => {
  const notationArbitrary = fc.record({
    decimalCount: fc.constantFrom(0, 2, 3),
    decimalSeparator: fc.constantFrom('.', ','),
  });
  const property = fc.property(fc.nat(MAX_AMOUNT), notationArbitrary, (amount, notation) => {
    expect(parseAmount(formatPlainAmount(amount, notation), notation)).toBe(amount);
  });

  fc.assert(property, { seed: 1 });
});

test.each(Object.keys(NOTATIONS))('%s has its ISO 4217 decimal count', (currency) => {
  expect(getDecimalCount(currency)).toBe(NOTATIONS[currency].decimalCount);
});

test('an unknown currency has no decimal count', () => {
  expect(() => getDecimalCount('ZZZ')).toThrow(RangeError);
});

test('only circulating currencies can be chosen', () => {
  const codes = ['USD', 'XAF', 'XAU', 'XXX', 'USN'];

  expect(codes.filter((code) => CURRENCIES.includes(code))).toEqual(['USD', 'XAF']);
});
