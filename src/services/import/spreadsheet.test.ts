import { GERMANY_LOCALE } from '../../../test/fakes/deviceLocales';
import { createPickedFile } from '../../../test/fakes/fakeFilePicker';
import { createSpreadsheetRequest, getPlan, importFile } from '../../../test/helpers/csvFiles';
import { createStatus } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { inspectSpreadsheet } from './inspectSpreadsheet';
import { prepareImport } from './prepareImport';
import { findMissingFields } from './spreadsheetColumns';

async function prepareSheet(text: string, { recordType, answers, ...overrides } = {}) {
  const request = await createSpreadsheetRequest(text, recordType);
  return prepareImport(await createTestContext(overrides), request, answers);
}

async function planSheet(text: string, options?) {
  return getPlan(await prepareSheet(text, options));
}

function buildDatedSheet(dates: string[]) {
  return `Date,Item,Price\n${dates.map((date) => `${date},Mug,10\n`).join('')}`;
}

describe('columns', () => {
  test('unknown headers below a title are listed with an example', async () => {
    const file = createPickedFile(
      'sheet.csv',
      'Aufträge 2026\nDatum;Ware;Preis\n1.3.2026;Tasse;9,50',
    );

    expect(getPlan(await inspectSpreadsheet(file)).columns).toEqual([
      { header: 'Datum', example: '1.3.2026' },
      { header: 'Ware', example: 'Tasse' },
      { header: 'Preis', example: '9,50' },
    ]);
  });

  test('the headers of a BASE export are suggested', async () => {
    const header = '注文ID,注文日時,氏(配送先),名(配送先),商品名,価格,数量,合計金額,送料';

    expect((await createSpreadsheetRequest(header)).mapping).toEqual({
      orderKey: 0,
      orderDate: 1,
      lastName: 2,
      firstName: 3,
      itemName: 4,
      unitPrice: 5,
      quantity: 6,
      shippingFee: 8,
    });
  });

  test('a mapping without a price or a total is incomplete', () => {
    expect(findMissingFields('orders', { orderDate: 0, itemName: 1 })).toEqual(['unitPrice']);
  });
});

describe('dates', () => {
  test('an ambiguous day and month raise a question with both readings', async () => {
    expect(await prepareSheet(buildDatedSheet(['01/01/2026', '03/04/2026']))).toMatchObject({
      kind: 'dateOrder',
      problem: { lineNumber: 3, value: '03/04/2026' },
      choices: [
        { dateOrder: 'monthFirst', date: '2026-03-04' },
        { dateOrder: 'dayFirst', date: '2026-04-03' },
      ],
    });
  });

  test('the answer decides the reading', async () => {
    const answers = { dateOrder: 'dayFirst' };

    const { orders } = await planSheet(buildDatedSheet(['03/04/2026']), { answers });

    expect(orders[0].order.orderDate).toBe('2026-04-03');
  });

  test('one unambiguous date decides the reading of the others', async () => {
    const { orders } = await planSheet(buildDatedSheet(['03/04/2026', '25/04/2026']));

    expect(orders[0].order.orderDate).toBe('2026-04-03');
  });

  test('dates that contradict each other do not decide an ambiguous one', async () => {
    const text = buildDatedSheet(['25/04/2026', '04/25/2026', '03/04/2026']);

    expect(await prepareSheet(text)).toMatchObject({ kind: 'dateOrder' });
  });
});

describe('amounts', () => {
  test.each([
    [
      ['1,500', '2.50'],
      [150000, 250],
    ],
    [
      ['1.500', '2,50'],
      [150000, 250],
    ],
    [
      ['$1,234.50', '12 USD'],
      [123450, 1200],
    ],
    [
      ['1 234,5', '１２'],
      [123450, 1200],
    ],
    [
      ['4.5000', '$ -'],
      [450, 0],
    ],
    [
      ['1.25E+01', '5E-02'],
      [1250, 5],
    ],
  ])('%j are %j minor units', async (prices, expectedPrices) => {
    const text = `Name;Price\n${prices.map((price) => `Mug;${price}\n`).join('')}`;

    const { products } = await planSheet(text, { recordType: 'products' });

    expect(products.map((product) => product.unitPrice)).toEqual(expectedPrices);
  });

  test('1.500 is rejected where nothing shows the dot to be a thousands separator', async () => {
    const plan = await planSheet('Name,Price\nMug,1.500\n', { recordType: 'products' });

    expect(plan.rejectedRows).toMatchObject([{ code: 'invalidAmount', value: '1.500' }]);
  });

  test('a symbol gives the currency of the file', async () => {
    const options = { recordType: 'products', locale: GERMANY_LOCALE };

    const plan = await planSheet('Name,Price\nMug,£12.50\n', options);

    expect(plan.currencySwitch).toEqual({ from: 'EUR', to: 'GBP' });
  });

  test('a row in another currency than the others is rejected', async () => {
    const plan = await planSheet('Name,Price\nMug,€12\nBowl,$20\n', { recordType: 'products' });

    expect(plan.rejectedRows).toMatchObject([{ code: 'mixedCurrencies', lineNumber: 2 }]);
  });

  test('a line total that the quantity does not divide stays exact', async () => {
    const { orders } = await planSheet('Date,Item,Qty,Total\n2026-03-01,Card,3,10.00\n');

    expect(orders[0].items).toMatchObject([{ name: 'Card × 3', quantity: 1, unitPrice: 1000 }]);
  });
});

describe('orders', () => {
  const NUMBERED_SHEET = 'Order no,Date,Item,Price\n1,2026-03-01,Mug,10\n';

  test('a line with a blank number and date continues the order above', async () => {
    expect((await planSheet(`${NUMBERED_SHEET},,Bowl,20\n`)).orders).toMatchObject([
      { total: 3000 },
    ]);
  });

  test('a totals row is not added to the order above', async () => {
    expect((await planSheet(`${NUMBERED_SHEET},,Total,10\n`)).orders).toMatchObject([
      { total: 1000 },
    ]);
  });

  test('a sheet that reuses an order number on another date adds its order', async () => {
    const context = await createTestContext();
    await importFile(context, await createSpreadsheetRequest(NUMBERED_SHEET));
    const request = await createSpreadsheetRequest(NUMBERED_SHEET.replace('2026', '2025'));

    expect((await importFile(context, request)).orders).toHaveLength(1);
  });

  test('identical rows without a number are separate orders, each imported once', async () => {
    const context = await createTestContext();
    await importFile(context, await createSpreadsheetRequest(buildDatedSheet(['2026-03-01'])));
    const request = await createSpreadsheetRequest(buildDatedSheet(['2026/3/1', '2026/3/1']));

    expect(await importFile(context, request)).toMatchObject({ orders: [{}], skippedCount: 1 });
  });

  test("a status cell can name one of the maker's statuses", async () => {
    const context = await createTestContext();
    const statusId = await createStatus(context, { name: 'Glazing' });
    const request = await createSpreadsheetRequest(
      'Date,Item,Price,Status\n2026-03-01,Mug,1,glazing',
    );

    expect((await importFile(context, request)).orders).toMatchObject([{ order: { statusId } }]);
  });
});

describe('customers', () => {
  const OPTIONS = { recordType: 'customers' };

  test('contact data that the app does not accept is kept as text', async () => {
    const text = 'Name,Email,Address,Zip,Country\nAnn,ann at home,1 Road,AB 12,Atlantis\n';

    expect((await planSheet(text, OPTIONS)).customers).toMatchObject([
      { email: '', notes: 'ann at home', postalCode: '', address2: 'AB 12, Atlantis' },
    ]);
  });

  test('customers with one name and no address are distinguished by e-mail address', async () => {
    const text = 'Name,Email\nAnn,a@example.com\nAnn,b@example.com\nANN,a@example.com\n';

    expect(await planSheet(text, OPTIONS)).toMatchObject({ customers: [{}, {}], skippedCount: 1 });
  });

  test('a totals row is not a customer', async () => {
    expect(await planSheet('Name,Spent\nAnn,10\nTotal,10\n', OPTIONS)).toMatchObject({
      customers: [{ name: 'Ann' }],
      rejectedRows: [{ code: 'totalsRow', lineNumber: 3 }],
    });
  });

  test('a name over the length limit is rejected with the limit', async () => {
    expect((await planSheet(`Name\n${'a'.repeat(101)}\n`, OPTIONS)).rejectedRows).toMatchObject([
      { code: 'textTooLong', column: 'Name', expected: '100' },
    ]);
  });
});
