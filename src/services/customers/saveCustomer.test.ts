import { buildCustomerInput, createCustomer } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { findLiveRow } from '../../database/bulkSql';
import { saveCustomer } from './saveCustomer';

test('two forms that change different fields keep both changes', async () => {
  const context = await createTestContext();
  const id = await createCustomer(context);
  const initialInput = buildCustomerInput();

  await saveCustomer(context, { id, initialInput, input: { ...initialInput, city: 'Kyoto' } });
  await saveCustomer(context, { id, initialInput, input: { ...initialInput, notes: 'Regular' } });

  const customer = await findLiveRow(context.database, 'customers', id);
  expect(customer).toMatchObject({ city: 'Kyoto', notes: 'Regular' });
});

test.each([
  [{ name: '' }, 'required'],
  [{ email: 'sakura@' }, 'invalidEmail'],
  [{ postalCode: 'ABC' }, 'invalidPostalCode'],
])('%j is refused', async (fields, message) => {
  const context = await createTestContext();

  await expect(createCustomer(context, fields)).rejects.toMatchObject({ issues: [{ message }] });
});
