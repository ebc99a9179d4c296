import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, launchApp, openTab, pressControl } from '../helpers/app';
import { createOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

const COSTED_ITEM = { quantity: 2, unitPrice: 3400, unitCost: 1000 };

async function launchWithItems(items) {
  const context = await createTestContext();
  await createOrder(context, { items });
  await launchApp(context);
}

test('Sales shows no profit until a cost is recorded', async () => {
  await launchWithItems([{ unitPrice: 3400 }]);

  await openTab('Sales');

  expect(screen.getByLabelText('Average, $34.00')).toBeOnTheScreen();
  expect(screen.queryByText(/profit/i)).toBeNull();
});

test('Sales shows the gross profit of the lines that have a cost', async () => {
  await launchWithItems([COSTED_ITEM, { unitPrice: 5000 }]);

  await openTab('Sales');

  expect(screen.getByLabelText(/profit, \$48\.00/i)).toBeOnTheScreen();
});

test('Sales says how many lines have no cost', async () => {
  await launchWithItems([COSTED_ITEM, { unitPrice: 5000 }, { unitPrice: 700 }]);

  await openTab('Sales');

  expect(screen.getByText(/leaves out 2 items that have no cost/)).toBeOnTheScreen();
});

test('the cost of a product carries over to the order that uses it', async () => {
  await launchApp(await createTestContext());
  await openTab('Products');
  await pressControl('New product');
  await enterText('Name', 'Stoneware mug');
  await enterText('Price', '34');
  await enterText('Your cost', '9.5');
  await pressControl('Save');

  await openTab('Orders');
  await pressControl('New order');
  await pressControl('Add item');
  await pressControl(/Stoneware mug/);
  await pressControl('Save');

  await openTab('Sales');
  expect(screen.getByLabelText(/profit, \$24\.50/i)).toBeOnTheScreen();
});

test.each([
  ['12', /profit, \$22\.00/i],
  ['0', /profit, \$34\.00/i],
])('a cost of %s typed on a line counts toward the profit', async (costText, expectedLabel) => {
  await launchWithItems([{ name: 'Mug', unitPrice: 3400 }]);
  await pressControl(/Mug set/);
  await pressControl('Edit');

  await fireEvent(screen.getByLabelText('Price of Mug'), 'focus');
  await enterText('Cost of Mug', costText);
  await pressControl('Save');

  await openTab('Sales');
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
