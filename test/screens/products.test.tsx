import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { JAPAN_LOCALE } from '../fakes/deviceLocales';
import {
  answerDialog,
  chooseOption,
  enterText,
  getFieldError,
  launchApp,
  listTexts,
  openTab,
  pressControl,
  runAndRender,
  setSwitch,
  takeLoggedErrors,
} from '../helpers/app';
import { createOrder, createProduct } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

describe('a new product', () => {
  async function startNewProduct() {
    await launchApp(await createTestContext());
    await openTab('Products');
    await pressControl('Add product');
    await enterText('Name', 'Stoneware mug');
  }

  test('is listed with its category, SKU and price', async () => {
    await startNewProduct();

    await enterText('Price', '34.5');
    await enterText('Category', 'Tableware');
    await enterText('SKU', 'MUG-01');
    await pressControl('Save');

    const row = screen.getByRole('button', { name: /Stoneware mug/ });
    expect(row).toHaveTextContent(/\$34\.50.*Tableware · MUG-01/);
  });

  test.each([
    ['Name', '', 'This can’t be empty.'],
    ['Price', '3.4.5', 'Enter an amount like 12.50.'],
    ['Your cost', '1000000', 'Enter an amount up to $999,999.99.'],
  ])('keeps the invalid %s "%s" beside its error', async (label, text, expectedError) => {
    await startNewProduct();

    await enterText(label, text);
    await pressControl('Save');

    expect(getFieldError(label)).toHaveTextContent(expectedError);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  test('loses the error of a price with decimals when the chosen currency has them', async () => {
    await launchApp(await createTestContext({ locale: { ...JAPAN_LOCALE, language: 'en' } }));
    await openTab('Products');
    await pressControl('Add product');
    await enterText('Name', 'Stoneware mug');
    await enterText('Price', '12.50');
    await pressControl('Save');

    await pressControl(/^Currency/);
    await chooseOption(/USD/);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps its typed price when the first currency is chosen in the form', async () => {
    await startNewProduct();
    await enterText('Price', '10000');

    await pressControl(/^Currency/);
    await chooseOption(/JPY/);
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Stoneware mug/ })).toHaveTextContent(/¥10,000/);
  });
});

describe('a product that has been ordered', () => {
  async function openProduct() {
    const context = await createTestContext();
    const product = { name: 'Stoneware mug', unitPrice: 3400 };
    const productId = await createProduct(context, { ...product, stockNote: 'Four on the shelf' });
    await createOrder(context, {
      title: 'Cafe order',
      items: [{ ...product, productId, quantity: 2 }],
    });
    await createOrder(context, { title: 'Other order' });
    await launchApp(context);
    await openTab('Products');
    await pressControl(/Stoneware mug/);
    return context;
  }

  async function deleteProduct(context) {
    await pressControl('More');
    await pressControl('Delete product');
    await answerDialog(context, 'Delete');
  }

  async function openOrder() {
    await openTab('Orders');
    await pressControl(/Cafe order/);
  }

  test('shows its stock note and its sales', async () => {
    await openProduct();

    expect(screen.getByText('Four on the shelf')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sales, $68.00')).toBeOnTheScreen();
  });

  test('leads to its orders', async () => {
    await openProduct();

    await pressControl('Orders with this product');

    expect(listTexts(/^\w+ order$/)).toEqual(['Cafe order']);
  });

  test('offers no change of currency in its form', async () => {
    await openProduct();

    await pressControl('Edit');

    expect(screen.queryByRole('button', { name: /^Currency/ })).toBeNull();
  });

  test('says that it is inactive once switched off', async () => {
    await openProduct();
    await pressControl('Edit');

    await setSwitch('Active', false);
    await pressControl('Save');

    expect(screen.getByText(/This product is inactive/)).toBeOnTheScreen();
  });

  test('changes no order when it is edited', async () => {
    await openProduct();
    await pressControl('Edit');

    await enterText('Name', 'Tall mug');
    await enterText('Price', '40');
    await pressControl('Save');

    await openOrder();
    expect(screen.getByText('Stoneware mug')).toBeOnTheScreen();
    expect(screen.getByText('2 × $34.00')).toBeOnTheScreen();
  });

  test('changes no order when it is deleted', async () => {
    const context = await openProduct();

    await deleteProduct(context);

    await openOrder();
    expect(screen.getByText('2 × $34.00')).toBeOnTheScreen();
  });

  test('returns with Undo after its deletion', async () => {
    await deleteProduct(await openProduct());

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /Stoneware mug/ })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  /** FlashList's Jest setup measures every row at this height. */
  const ROW_HEIGHT = 100;

  function scrollToRow(rowIndex) {
    const [scrollView] = screen.container
      .queryAll(({ type }) => type === 'RCTScrollView')
      .slice(-1);
    const nativeEvent = { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } };
    return runAndRender(() => fireEvent.scroll(scrollView, { nativeEvent }));
  }

  test('marks an inactive product', async () => {
    const context = await createTestContext();
    await createProduct(context, { active: false });
    await launchApp(context);

    await openTab('Products');

    expect(screen.getByRole('button', { name: /Stoneware mug/ })).toHaveTextContent(/Inactive/);
  });

  test('loads its second page when it is scrolled to the end of the first', async () => {
    const context = await createTestContext();
    for (let number = 10; number < 80; number += 1) {
      await createProduct(context, { name: `Cup ${number}` });
    }
    await launchApp(context);
    await openTab('Products');

    await scrollToRow(45);
    await scrollToRow(62);

    expect(listTexts(/^Cup/).at(-1)).toBe('Cup 79');
  });

  test('loads with Try again after a read error', async () => {
    const context = await createTestContext();
    await createProduct(context);
    await launchApp(context);
    await sql`ALTER TABLE products RENAME TO unreadableProducts`.execute(context.database);
    await openTab('Products');
    await sql`ALTER TABLE unreadableProducts RENAME TO products`.execute(context.database);

    await pressControl('Try again');

    expect(screen.getByText('Stoneware mug')).toBeOnTheScreen();
    expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('no such table')]);
  });
});
