import {
  buildProductInput,
  createOrder,
  createProduct,
  readOrderInput,
} from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { findLiveRow } from '../../database/bulkSql';
import { saveProduct } from './saveProduct';

function editProduct(context, id, fields) {
  const initialInput = buildProductInput();
  const input = { ...initialInput, ...fields };
  return saveProduct(context, { id, currency: 'USD', initialInput, input });
}

test('two forms that change different fields keep both changes', async () => {
  const context = await createTestContext();
  const id = await createProduct(context);

  await editProduct(context, id, { sku: 'MUG-1' });
  await editProduct(context, id, { active: false });

  const product = await findLiveRow(context.database, 'products', id);
  expect(product).toMatchObject({ sku: 'MUG-1', active: false });
});

test('editing a product changes no order line', async () => {
  const context = await createTestContext();
  const item = { productId: await createProduct(context), name: 'Mug', unitPrice: 3400 };
  const orderId = await createOrder(context, { items: [item] });

  await editProduct(context, item.productId, { name: 'Large mug', unitPrice: 4200 });

  expect((await readOrderInput(context, orderId)).items).toMatchObject([item]);
});
