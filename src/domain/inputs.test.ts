import {
  buildCustomerInput,
  buildOrderInput,
  buildProductInput,
  buildStatusInput,
} from '../../test/helpers/records';
import { createTestDependencies } from '../../test/helpers/testContext';
import {
  customerInputSchema,
  orderInputSchema,
  productInputSchema,
  senderInputSchema,
  statusInputSchema,
} from './inputs';

/** Returns each failure as `path: code`. */
function listErrors(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
}

test.each([
  ['a blank title', { title: ' 　' }, ['title: required']],
  ['a title of 100 surrogate pairs', { title: '𠮷'.repeat(100) }, []],
  ['a title of 101 characters', { title: 'x'.repeat(101) }, ['title: nameTooLong']],
  ['notes of 10,000 characters', { notes: 'x'.repeat(10_000) }, []],
  ['notes of 10,001 characters', { notes: 'x'.repeat(10_001) }, ['notes: notesTooLong']],
  ['the largest line', { items: [{ quantity: 9999, unitPrice: 99_999_999 }] }, []],
  ['a quantity of 0', { items: [{ quantity: 0 }] }, ['items.0.quantity: invalidQuantity']],
  [
    'a quantity of 10,000',
    { items: [{ quantity: 10_000 }] },
    ['items.0.quantity: invalidQuantity'],
  ],
  ['a quantity of 1.5', { items: [{ quantity: 1.5 }] }, ['items.0.quantity: invalidQuantity']],
  ['a negative discount', { discount: -1 }, ['discount: amountOutOfRange']],
  ['501 lines', { items: Array(501).fill({}) }, ['items: tooManyItems']],
  [
    'a date that does not exist',
    { orderDate: '2026-02-29' },
    [expect.stringMatching(/^orderDate/)],
  ],
])('validating an order with %s', (_name, fields, expectedErrors) => {
  const input = buildOrderInput(createTestDependencies(), fields);

  expect(listErrors(orderInputSchema, input)).toEqual(expectedErrors);
});

test.each([
  [{ email: '' }, []],
  [{ email: 'ann+shop@mail.example.com' }, []],
  [{ email: 'ann@example' }, ['email: invalidEmail']],
  [{ postalCode: 'k1a 0b1', countryCode: 'CA' }, []],
  [{ postalCode: 'K1A 0B1', countryCode: 'US' }, ['postalCode: invalidPostalCode']],
  [{ name: '', postalCode: 'abc' }, ['name: required', 'postalCode: invalidPostalCode']],
])('a customer with %j has the errors %j', (fields, expectedErrors) => {
  expect(listErrors(customerInputSchema, buildCustomerInput(fields))).toEqual(expectedErrors);
});

test("a customer's name is trimmed", () => {
  const input = buildCustomerInput({ name: ' 見本　花子 ' });

  expect(customerInputSchema.parse(input).name).toBe('見本　花子');
});

test.each([
  ['postalCode', '１５０ー０００１', '150-0001'],
  ['email', 'ａ＠example.com', 'a@example.com'],
])("a customer's full-width %s is normalised", (fieldName, text, expectedText) => {
  const input = buildCustomerInput({ [fieldName]: text });

  expect(customerInputSchema.parse(input)[fieldName]).toBe(expectedText);
});

test('a price above 99,999,999 is refused', () => {
  const input = buildProductInput({ unitPrice: 100_000_000 });

  expect(listErrors(productInputSchema, input)).toEqual(['unitPrice: amountOutOfRange']);
});

test('a status colour must have six hexadecimal digits', () => {
  const input = buildStatusInput({ color: '#fff' });

  expect(listErrors(statusInputSchema, input)).toEqual([expect.stringMatching(/^color/)]);
});

test("the sender's postal code follows the sender's country", () => {
  const input = {
    senderName: '',
    senderAddress: '',
    senderPostalCode: 'AB1',
    senderCountryCode: 'JP',
  };

  expect(listErrors(senderInputSchema, input)).toEqual(['senderPostalCode: invalidPostalCode']);
});
