import { JAPAN_LOCALE } from '../../../test/fakes/deviceLocales';
import { exportTexts, exportZip, listRows, restoreFiles } from '../../../test/helpers/csvFiles';
import {
  createCustomer,
  createOrder,
  createProduct,
  createStatus,
} from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { runWrite } from '../../database/write/runWrite';
import { SHIPPED_STATUS_ID } from '../../domain/statuses';
import { deleteRecord } from '../trash/deleteRecord';
import { exportBackup } from './exportBackup';

test('the archive is named after the day', async () => {
  const { fileName } = await exportBackup(await createTestContext());

  expect(fileName).toBe('creator-orders-2026-10-14.zip');
});

test.each([
  ['starts with a byte order mark', /^\ufeffid,/],
  ['ends every line with CRLF', /^(.+\r\n)+$/],
])('each of the six files %s', async (_name, expectedPattern) => {
  const texts = await exportTexts(await createTestContext());

  expect(Object.values(texts)).toEqual(Array(6).fill(expect.stringMatching(expectedPattern)));
});

test('yen amounts have no decimals and state their currency', async () => {
  const context = await createTestContext({ locale: JAPAN_LOCALE });
  await createProduct(context, { name: 'Vase', unitPrice: 10000 });

  expect((await exportTexts(context))['products.csv']).toMatch(/,Vase,10000,.*,JPY\r\n$/);
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+81 90 0000 0000', `"'+81 90 0000 0000"`],
  ['@ann\nsecond line', `"'@ann\nsecond line"`],
  ["'=1+1", `"''=1+1"`],
  ['a;=1+1', '"a;=1+1"'],
])('the text %j is written so that no spreadsheet runs it', async (notes, expectedCell) => {
  const context = await createTestContext();
  await createCustomer(context, { notes });

  expect((await exportTexts(context))['customers.csv']).toContain(`,${expectedCell},`);
});

test('a deleted order is left out with its lines', async () => {
  const context = await createTestContext();
  const id = await createOrder(context, { items: [{}] });
  await deleteRecord(context, { tableName: 'orders', id });

  expect(Object.values(await exportTexts(context)).join()).not.toContain(id);
});

test('an order of a deleted customer is restored without a customer', async () => {
  const source = await createTestContext();
  const customerId = await createCustomer(source);
  await createOrder(source, { customerId });
  await deleteRecord(source, { tableName: 'customers', id: customerId });
  const target = await createTestContext();

  await restoreFiles(target, [await exportZip(source)]);

  expect(await listRows(target, 'orders')).toMatchObject([{ customerId: null }]);
});

test('a line of a deleted product is restored without a product', async () => {
  const source = await createTestContext();
  const productId = await createProduct(source);
  await createOrder(source, { items: [{ productId }] });
  await deleteRecord(source, { tableName: 'products', id: productId });
  const target = await createTestContext();

  await restoreFiles(target, [await exportZip(source)]);

  expect(await listRows(target, 'orderItems')).toMatchObject([{ productId: null }]);
});

test('an order with a deleted status is exported under its replacement', async () => {
  const context = await createTestContext();
  const statusId = await createStatus(context);
  await createOrder(context, { statusId });
  const deletion = { deletedAt: 1, replacementStatusId: SHIPPED_STATUS_ID };
  await runWrite(context, (writer) => writer.updateRows('statuses', [statusId], deletion));

  expect((await exportTexts(context))['orders.csv']).toContain(SHIPPED_STATUS_ID);
});

test('a write during the export is not in the snapshot', async () => {
  const context = await createTestContext();
  await createCustomer(context);
  await createOrder(context, { title: 'Early order' });
  let pendingWrite;
  const onProgress = () => {
    pendingWrite ??= createOrder(context, { title: 'Late order' });
  };

  const texts = await exportTexts(context, { onProgress });

  await pendingWrite;
  expect(await listRows(context, 'orders')).toHaveLength(2);
  expect(texts['orders.csv'].match(/\w+ order/g)).toEqual(['Early order']);
});

test('a deadline is written on its local day', async () => {
  setTimeZone('America/Los_Angeles');
  const context = await createTestContext();
  await createOrder(context, { deadline: Date.parse('2026-10-17T00:00Z') });

  const texts = await exportTexts(context);

  expect(texts['orders.csv']).toContain('2026-10-16T17:00:00.000-07:00');
});
