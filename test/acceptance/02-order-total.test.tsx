import { screen } from '@testing-library/react-native';

import { JAPAN_LOCALE } from '../fakes/deviceLocales';
import { enterText, launchApp, pressControl } from '../helpers/app';
import { createOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

const YEN_IN_ENGLISH = { ...JAPAN_LOCALE, language: 'en' };

test('an opened order shows the sum of its items and shipping, less the discount', async () => {
  const context = await createTestContext({ locale: YEN_IN_ENGLISH });
  await createOrder(context, {
    title: 'Gift set',
    items: [
      { quantity: 2, unitPrice: 1500 },
      { quantity: 1, unitPrice: 800 },
    ],
    shippingFee: 500,
    discount: 300,
  });
  await launchApp(context);

  await pressControl(/Gift set/);

  expect(await screen.findByLabelText('Total, ¥4,000')).toBeOnTheScreen();
});

test('the form updates its total while amounts are typed', async () => {
  await launchApp(await createTestContext({ locale: YEN_IN_ENGLISH }));
  await pressControl('New order');
  await pressControl('Add item');
  await pressControl('Custom item');

  await enterText('Price of item 1', '1500');
  await enterText('Quantity of item 1', '2');
  await enterText('Shipping', '500');
  await enterText('Discount', '300');

  expect(await screen.findByLabelText('Total, ¥3,200')).toBeOnTheScreen();
});
