import { screen } from '@testing-library/react-native';

import { CANCELLED_STATUS_ID, SHIPPED_STATUS_ID } from '../../src/domain/statuses';
import { JAPAN_LOCALE } from '../fakes/deviceLocales';
import { launchApp, openTab } from '../helpers/app';
import { createOrder } from '../helpers/records';
import { findGraphText, layOutGraph } from '../helpers/salesGraph';
import { findButton } from '../helpers/screenActions';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

test('March shows its two shipped orders, without the cancelled one', async () => {
  const context = await createTestContext({ locale: { ...JAPAN_LOCALE, language: 'en' } });
  const orderDate = '2026-03-02';
  const shippedOrder = {
    orderDate,
    statusId: SHIPPED_STATUS_ID,
    shippedAt: parseLocalTime('2026-03-10T12:00'),
  };
  await createOrder(context, { ...shippedOrder, items: [{ unitPrice: 2500 }] });
  await createOrder(context, { ...shippedOrder, items: [{ unitPrice: 3500 }] });
  await createOrder(context, { orderDate, statusId: CANCELLED_STATUS_ID, items: [{}] });
  await launchApp(context);

  await openTab('Sales');
  await layOutGraph();

  expect(await findGraphText('Mar · ¥6,000')).toBeOnTheScreen();
  expect(await findButton(/^March.*2 orders.*¥6,000$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Orders, 2')).toBeOnTheScreen();
});
