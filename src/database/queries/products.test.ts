import { createOrder, createProduct } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { CANCELLED_STATUS_ID } from '../../domain/statuses';
import { deleteRecord } from '../../services/trash/deleteRecord';
import { findProductDetail, listProducts } from './products';

test.each([
  [{ searchText: '', includesInactive: true }, ['Candle', 'mug']],
  [{ searchText: '', includesInactive: false }, ['mug']],
  [{ searchText: 'cer-01', includesInactive: true }, ['mug']],
])('the filter %j lists %j', async (filter, expectedNames) => {
  const context = await createTestContext();
  await createProduct(context, { name: 'mug', sku: 'CER-01' });
  await createProduct(context, { name: 'Candle', active: false });

  const products = await listProducts(context.database, filter, { offset: 0, limit: 10 });

  expect(products.map((product) => product.name)).toEqual(expectedNames);
});

test("a product's figures sum its lines at their own prices", async () => {
  const context = await createTestContext();
  const productId = await createProduct(context);
  await createOrder(context, {
    items: [{ productId, quantity: 2 }, { productId, unitPrice: 500 }, {}],
  });

  expect(await findProductDetail(context.database, productId)).toMatchObject({
    soldQuantity: 3,
    revenue: 2500,
    orderCount: 1,
  });
});

test("a product's figures leave out cancelled and deleted orders", async () => {
  const context = await createTestContext();
  const productId = await createProduct(context);
  await createOrder(context, { items: [{ productId }], statusId: CANCELLED_STATUS_ID });
  const id = await createOrder(context, { items: [{ productId }] });
  await deleteRecord(context, { tableName: 'orders', id });

  expect(await findProductDetail(context.database, productId)).toMatchObject({
    soldQuantity: 0,
    revenue: 0,
    orderCount: 0,
  });
});

test('a deleted product has no detail', async () => {
  const context = await createTestContext();
  const id = await createProduct(context);

  await deleteRecord(context, { tableName: 'products', id });

  expect(await findProductDetail(context.database, id)).toBeNull();
});
