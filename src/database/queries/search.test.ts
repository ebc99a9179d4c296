import * as fc from 'fast-check';
import { sql } from 'kysely';

import { setTier } from '../../../test/helpers/entitlement';
import { createCustomer, createOrder, updateOrder } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { normalizeSearchText } from '../../domain/searchText';
import { deleteRecord } from '../../services/trash/deleteRecord';
import { eraseRecord } from '../../services/trash/purgeRecords';
import { listCustomers } from './customers';
import { listOrders, ORDER_SORTS } from './orderLists';

const WHOLE_LIST = { offset: 0, limit: 1000 };

async function searchTitles({ database }, searchText) {
  const orders = await listOrders(database, { searchText }, 'created', WHOLE_LIST);
  return orders.map((order) => order.title);
}

test.each(['鉢', '小鉢', '藍の小鉢', '藍', '藍の', '🏺', '🏺藍'])(
  '%s is found at the start or the end of a title',
  async (searchText) => {
    const context = await createTestContext();
    await createOrder(context, { title: '🏺藍の小鉢' });
    await createOrder(context, { title: 'Mug' });

    expect(await searchTitles(context, searchText)).toEqual(['🏺藍の小鉢']);
  },
);

test.each(['"', '8"x10"', 'a OR b', 'NEAR(a', 'mug*', '^mug', 'text:mug', '-mug', "'); --"])(
  'the query syntax in %s is matched as text',
  async (searchText) => {
    const context = await createTestContext();
    await createOrder(context, { title: 'Mug a b' });
    await createOrder(context, { title: `Print ${searchText}` });

    expect(await searchTitles(context, searchText)).toEqual([`Print ${searchText}`]);
  },
);

test('a pasted null character is ignored', async () => {
  const context = await createTestContext();
  await createOrder(context, { title: 'Blue\0 mug' });

  expect(await searchTitles(context, 'blue mu\0g')).toHaveLength(1);
});

test.each([
  ['mug', []],
  ['vase', ['Vase']],
])('after the title changes from Mug to Vase, %s finds %j', async (searchText, expectedTitles) => {
  const context = await createTestContext();
  await updateOrder(context, await createOrder(context, { title: 'Mug' }), { title: 'Vase' });

  expect(await searchTitles(context, searchText)).toEqual(expectedTitles);
});

test('a new order is not found by the text of a deleted one', async () => {
  const context = await createTestContext();
  const id = await createOrder(context, { title: 'Mug' });
  await deleteRecord(context, { tableName: 'orders', id });
  await createOrder(context, { title: 'Vase' });

  expect(await searchTitles(context, 'mug')).toEqual([]);
});

test('the index keeps no text of an erased customer', async () => {
  const context = await createTestContext();
  const record = { tableName: 'customers', id: await createCustomer(context, { name: 'Zyx' }) };
  await deleteRecord(context, record);
  await eraseRecord(context, record);

  const { rows } = await sql`
    SELECT id FROM customerListingsSearch_data WHERE instr(block, CAST('zyx' AS BLOB))`.execute(
    context.database,
  );

  expect(rows).toEqual([]);
});

describe('a page of results is a slice of the filtered list', () => {
  const characters = fc.constantFrom('a', 'B', 'カ', 'か', '"', '🏺');
  const nameTexts = fc.string({ unit: characters, minLength: 1, maxLength: 8 });
  const searches = fc.record({
    searchText: fc.string({ unit: characters, minLength: 1, maxLength: 4 }),
    offset: fc.nat(2),
    limit: fc.integer({ min: 1, max: 3 }),
  });
  let context;

  beforeAll(async () => {
    context = await createTestContext();
    await setTier(context, 'pro');
    const names = await fc.sample(nameTexts, { seed: 8, numRuns: 100 });
    for (const [index, name] of names.entries()) {
      await createCustomer(context, { name });
      await createOrder(context, { title: name, shippingFee: index % 7 });
    }
  });

  async function assertPagesMatch(listPage, getName) {
    const allRows = await listPage('', WHOLE_LIST);
    const property = fc.asyncProperty(searches, async ({ searchText, offset, limit }) => {
      const expectedRows = allRows
        .filter((row) =>
          normalizeSearchText(getName(row)).includes(normalizeSearchText(searchText)),
        )
        .slice(offset, offset + limit);
      expect(await listPage(searchText, { offset, limit })).toEqual(expectedRows);
    });
    await fc.assert(property, { seed: 8, numRuns: 100 });
  }

  test.each(ORDER_SORTS)('for orders in the %s sort', (sort) =>
    assertPagesMatch(
      (searchText, range) => listOrders(context.database, { searchText }, sort, range),
      (order) => order.title,
    ),
  );

  test('for customers', () =>
    assertPagesMatch(
      (searchText, range) => listCustomers(context.database, searchText, range),
      (customer) => customer.name,
    ));
});
