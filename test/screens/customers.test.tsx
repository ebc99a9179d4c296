import { screen } from '@testing-library/react-native';

import { CANCELLED_STATUS_ID } from '../../src/domain/statuses';
import {
  answerDialog,
  chooseOption,
  enterText,
  getFieldError,
  launchApp,
  listTexts,
  openTab,
  pressControl,
} from '../helpers/app';
import { createCustomer, createOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

async function openCustomer(fields = {}, orders = []) {
  const context = await createTestContext();
  const customerId = await createCustomer(context, { name: 'Maya Okafor', ...fields });
  for (const order of orders) await createOrder(context, { customerId, ...order });
  await launchApp(context);
  await openTab('Customers');
  await pressControl(/Maya Okafor/);
  return context;
}

describe('the form', () => {
  async function startNewCustomer() {
    const context = await createTestContext();
    await launchApp(context);
    await openTab('Customers');
    await pressControl('Add customer');
    await enterText('Name', 'Maya Okafor');
    return context;
  }

  test('saves a customer whose detail shows the address', async () => {
    await startNewCustomer();

    await enterText('Street address', '12 Birch Row');
    await enterText('City', 'Austin');
    await enterText('State or region', 'TX');
    await enterText('Postal code', '78701');
    await pressControl('Save');

    await pressControl(/Maya Okafor/);
    expect(screen.getByText('12 Birch Row Austin, TX 78701')).toBeOnTheScreen();
  });

  test.each([
    ['Name', '', 'This can’t be empty.'],
    ['E-mail', 'maya@example', 'Enter an address like name@example.com.'],
    ['Postal code', 'SW1A 1AA', 'Use digits and a hyphen only.'],
  ])('keeps the invalid %s "%s" beside its error', async (label, text, expectedError) => {
    await startNewCustomer();

    await enterText(label, text);
    await pressControl('Save');

    expect(getFieldError(label)).toHaveTextContent(expectedError);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  test('reports the postal code together with another error', async () => {
    await startNewCustomer();

    await enterText('Name', '');
    await enterText('Postal code', 'SW1A 1AA');
    await pressControl('Save');

    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });

  test('clears the error of a postal code with letters when the country uses them', async () => {
    await startNewCustomer();
    await enterText('Postal code', 'SW1A 1AA');
    await pressControl('Save');

    await pressControl(/^Country/);
    await enterText('Search countries', 'United Kingdom');
    await chooseOption(/United Kingdom/);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('lists the new customer although a search was open', async () => {
    await startNewCustomer();
    await pressControl('Save');
    await enterText('Search customers', 'maya');

    await pressControl('New customer');
    await enterText('Name', 'Ann Lee');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Ann Lee/ })).toBeOnTheScreen();
  });

  test('asks before discarding the input', async () => {
    const context = await startNewCustomer();

    await pressControl('Cancel');

    expect(context.dialogs.openDialog).toMatchObject({ title: 'Discard your changes?' });
  });

  test('renames the customer on their orders too', async () => {
    await openCustomer({}, [{}]);

    await pressControl('Edit');
    await enterText('Name', 'Maya Brandt');
    await pressControl('Save');

    await openTab('Orders');
    expect(screen.getByRole('button', { name: /Mug set/ })).toHaveTextContent(/Maya Brandt/);
  });
});

describe('the detail', () => {
  const ORDERS = [
    { title: 'Blue mug', items: [{ unitPrice: 3400 }] },
    { title: 'Red mug', items: [{ unitPrice: 9000 }], statusId: CANCELLED_STATUS_ID },
  ];

  test('lists the orders of the customer', async () => {
    await openCustomer({}, [...ORDERS, { title: 'Unrelated mug', customerId: null }]);

    expect(listTexts(/ mug$/)).toEqual(['Blue mug', 'Red mug']);
  });

  test('leaves a cancelled order out of the lifetime total', async () => {
    await openCustomer({}, ORDERS);

    expect(screen.getByLabelText('Lifetime total, $34.00')).toBeOnTheScreen();
  });

  test.each([
    ['Call', 'tel:+15550100199'],
    ['E-mail', 'mailto:maya@example.com'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    const { links } = await openCustomer({ phone: '+1 (555) 010-0199', email: 'maya@example.com' });

    await pressControl(buttonName);

    expect(links.openedUrls).toEqual([expectedUrl]);
  });

  test('says when the device cannot make calls', async () => {
    const { links } = await openCustomer({ phone: '555-0199' });
    links.canOpenUrls = false;

    await pressControl('Call');

    expect(screen.getByRole('status')).toHaveTextContent('This device can’t make calls.');
  });

  test('disables the actions whose details are missing', async () => {
    await openCustomer();

    expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'E-mail' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Print address' })).toBeDisabled();
  });

  test('starts an order for the customer', async () => {
    await openCustomer();

    await pressControl('New order for this customer');
    await enterText('Title', 'Green mug');
    await pressControl('Save');

    expect(listTexts(/ mug$/)).toEqual(['Green mug']);
  });
});

describe('deletion', () => {
  async function requestDeletion(orders) {
    const context = await openCustomer({}, orders);
    await pressControl('More');
    await pressControl('Delete customer');
    return context;
  }

  test('removes a customer without orders', async () => {
    const context = await requestDeletion([]);

    await answerDialog(context, 'Delete');

    expect(screen.getByText('No customers yet')).toBeOnTheScreen();
  });

  test('says what will happen to the orders', async () => {
    const { dialogs } = await requestDeletion([{}, {}]);

    expect(dialogs.openDialog.message).toBe(
      'This customer has 2 orders. They will be kept, without a customer.',
    );
  });

  test('keeps the orders, unlinked', async () => {
    const context = await requestDeletion([{}]);

    await answerDialog(context, 'Delete and keep orders');

    await openTab('Orders');
    await pressControl(/Mug set/);
    expect(screen.getByText('No customer')).toBeOnTheScreen();
  });

  test('is reversed by Undo, which links the orders again', async () => {
    const context = await requestDeletion([{}]);
    await answerDialog(context, 'Delete and keep orders');

    await pressControl('Undo');

    await openTab('Orders');
    expect(screen.getByRole('button', { name: /Mug set/ })).toHaveTextContent(/Maya Okafor/);
  });
});
