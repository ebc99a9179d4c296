import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, openTab, pressControl } from '../helpers/app';
import { US_CUSTOMER } from '../helpers/printing';
import { createCustomer } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

async function openAddressPreview() {
  const context = await createTestContext();
  await createCustomer(context, US_CUSTOMER);
  await launchApp(context);
  await openTab('Customers');
  await pressControl(/Maya Okafor/);
  await pressControl('Print address');
  return context;
}

test('the preview shows the name, the address and the postal code', async () => {
  await openAddressPreview();

  expect(await screen.findByLabelText(/^Label 1:/)).toHaveAccessibleName(
    'Label 1: Maya Okafor, 12 Birch Row, Apt 3, Austin, TX 78701',
  );
});

test('Print opens the system print dialog with that address', async () => {
  const { printer } = await openAddressPreview();

  await pressControl('Print');

  await waitFor(() => expect(printer.printedJobs).toHaveLength(1));
  expect(printer.printedJobs[0].html).toMatch(/Maya Okafor.*12 Birch Row.*78701/s);
});
