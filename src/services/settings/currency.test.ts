import { GERMANY_LOCALE, JAPAN_LOCALE } from '../../../test/fakes/deviceLocales';
import { buildOrderInput, createOrder, createProduct } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { findLiveRow } from '../../database/bulkSql';
import { readStoredSettings } from '../../database/queries/settings';
import { saveOrder } from '../orders/saveOrder';
import { deleteRecord } from '../trash/deleteRecord';
import { changeCurrency } from './currency';
import { getSettings } from './settings';

test('the first amount stores the currency against a later change of region', async () => {
  const context = await createTestContext({ locale: JAPAN_LOCALE });

  await createProduct(context);

  expect(await getSettings({ ...context, locale: GERMANY_LOCALE })).toMatchObject({
    currency: 'JPY',
  });
});

test('an order without amounts stores no currency', async () => {
  const context = await createTestContext();

  await createOrder(context);

  expect(await readStoredSettings(context.database)).toEqual({});
});

test('any currency can be chosen before an amount is stored', async () => {
  const context = await createTestContext();

  await changeCurrency(context, 'JPY');

  expect(await getSettings(context)).toMatchObject({ currency: 'JPY' });
});

test('a currency with the same decimals can be chosen after an amount is stored', async () => {
  const context = await createTestContext();
  await createProduct(context);

  await changeCurrency(context, 'EUR');

  expect(await getSettings(context)).toMatchObject({ currency: 'EUR' });
});

test('a currency with the same decimals converts nothing', async () => {
  const context = await createTestContext();
  const id = await createProduct(context, { unitPrice: 3400 });

  await changeCurrency(context, 'EUR');

  expect(await findLiveRow(context.database, 'products', id)).toMatchObject({ unitPrice: 3400 });
});

test('other decimals are refused while even a deleted record has an amount', async () => {
  const context = await createTestContext();
  await deleteRecord(context, { tableName: 'products', id: await createProduct(context) });

  await expect(changeCurrency(context, 'JPY')).rejects.toMatchObject({
    code: 'currencyDecimalsDiffer',
  });
});

test('amounts entered in another currency than the stored one are refused', async () => {
  const context = await createTestContext();
  await changeCurrency(context, 'JPY');
  const input = buildOrderInput(context, { shippingFee: 500 });

  const saving = saveOrder(context, { id: 'order', currency: 'USD', input });

  await expect(saving).rejects.toMatchObject({ code: 'currencyChanged' });
});
