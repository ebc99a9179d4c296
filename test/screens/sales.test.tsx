import { screen } from '@testing-library/react-native';

import { CANCELLED_STATUS_ID } from '../../src/domain/statuses';
import { launchApp, listTexts, openTab, pressControl } from '../helpers/app';
import { createOrder, createProduct } from '../helpers/records';
import { findGraphText, layOutGraph, touchGraph } from '../helpers/salesGraph';
import { findButton, findHeading } from '../helpers/screenActions';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

const SALES = [
  buildSale('2025-02-10', 4000),
  buildSale('2026-01-05', 1000),
  buildSale('2026-03-10', 3000, { title: 'Gift set' }),
  buildSale('2026-03-10', 9900, { title: 'Tea bowls', statusId: CANCELLED_STATUS_ID }),
  buildSale('2026-10-02', 2000),
];

function buildSale(orderDate, unitPrice, fields = {}) {
  return { orderDate, items: [{ unitPrice }], ...fields };
}

async function openSales(orders, context?) {
  const salesContext = context ?? (await createTestContext());
  for (const order of orders) await createOrder(salesContext, order);
  await launchApp(salesContext);
  await openTab('Sales');
}

describe('the figures', () => {
  test('a period without sales says so', async () => {
    await openSales([]);

    expect(await findHeading('No sales in this period')).toBeOnTheScreen();
  });

  test('the year shows its order count and average', async () => {
    await openSales(SALES);

    expect(await screen.findByLabelText('Orders, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average, $20.00')).toBeOnTheScreen();
  });

  test('the change is measured against the same span of the previous year', async () => {
    await openSales([...SALES, buildSale('2025-12-01', 50_000)]);

    expect(await screen.findByText('+50% vs. this time last year')).toBeOnTheScreen();
  });

  test('the top products are the five with the most revenue, highest first', async () => {
    const items = [1, 2, 3, 4, 5, 6].map((price) => ({ name: `Vase ${price}`, unitPrice: price }));
    await openSales([{ items }]);

    expect(listTexts(/^Vase/)).toEqual(['Vase 6', 'Vase 5', 'Vase 4', 'Vase 3', 'Vase 2']);
  });

  test('the list of months starts with the first one that has a sale', async () => {
    await openSales([buildSale('2026-09-10', 3000)]);

    expect(listTexts(/^(August|September|October)$/)).toEqual(['September', 'October']);
  });

  test('the list of months ends with the current one', async () => {
    await openSales(SALES);

    expect(await findButton(/^October.*1 order.*\$20\.00/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^November/ })).toBeNull();
  });
});

describe('the range', () => {
  test('Month shows the current month by day', async () => {
    await openSales(SALES);

    await pressControl('Month');

    expect(await findHeading('October 2026')).toBeOnTheScreen();
    expect(await findButton(/^Fri, Oct 2.*\$20\.00/)).toBeOnTheScreen();
  });

  test('steps back to the previous year', async () => {
    await openSales(SALES);

    await pressControl('Previous year');

    expect(await findButton(/^February.*\$40\.00/)).toBeOnTheScreen();
  });

  test('steps forward again out of a month without sales', async () => {
    await openSales(SALES);
    await pressControl('Month');
    await pressControl('Previous month');
    await findHeading('No sales in this period');

    await pressControl('Next month');

    expect(await findHeading('October 2026')).toBeOnTheScreen();
  });

  test('does not step into the future', async () => {
    await openSales(SALES);

    expect(await findButton('Next year')).toBeDisabled();
  });
});

describe('drilling down', () => {
  test('a day lists the orders that count as sales', async () => {
    await openSales(SALES);

    await pressControl(/^March/);
    await pressControl(/^Tue, Mar 10/);

    expect(await findButton(/^Gift set/)).toBeOnTheScreen();
    expect(screen.queryByText('Tea bowls')).toBeNull();
  });

  test('a top product opens its detail', async () => {
    const context = await createTestContext();
    const productId = await createProduct(context, { name: 'Moss vase' });
    await openSales([{ items: [{ productId, name: 'Moss vase' }] }], context);

    await pressControl(/^Moss vase/);

    expect(await findHeading('Moss vase')).toBeOnTheScreen();
  });
});

describe('the graph', () => {
  test.each([
    ['one sale', [buildSale('2026-03-10', 3000)], 'Mar · $30.00'],
    ['equal values', [buildSale('2026-01-05', 500), buildSale('2026-02-05', 500)], 'Feb · $5.00'],
    ['a total of 0', [buildSale('2026-10-05', 0)], 'Oct · $0.00'],
    [
      'the largest amounts',
      [{ items: [{ unitPrice: 99_999_999, quantity: 9999 }] }],
      'Oct · $9,998,999,900.01',
    ],
  ])('labels the highest month and zero with %s', async (_name, orders, expectedLabel) => {
    await openSales(orders);

    await layOutGraph();

    expect(await findGraphText(expectedLabel)).toBeOnTheScreen();
    expect(await findGraphText('$0')).toBeOnTheScreen();
  });

  test('shows the amount of the touched month', async () => {
    await openSales(SALES);
    await layOutGraph();

    await touchGraph(0);

    expect(await findGraphText('Jan · $10.00')).toBeOnTheScreen();
  });

  test('shows the current month when the future is touched', async () => {
    await openSales(SALES);
    await layOutGraph();

    await touchGraph(1);

    expect(await findGraphText('Oct · $20.00')).toBeOnTheScreen();
  });
});

test('in January, Sales opens on the month', async () => {
  const context = await createTestContext();
  context.clock.setTime(parseLocalTime('2027-01-10T10:00'));
  await launchApp(context);

  await openTab('Sales');

  expect(await screen.findByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});
