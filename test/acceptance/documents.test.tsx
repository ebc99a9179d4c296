import { screen } from '@testing-library/react-native';

import { saveDocumentNumber } from '../../src/services/printing/documents/documentNumbers';
import { GERMANY_LOCALE, US_LOCALE } from '../fakes/deviceLocales';
import {
  answerDialog,
  chooseOption,
  enterText,
  launchApp,
  openTab,
  pressControl,
  relaunchApp,
  takeLoggedErrors,
} from '../helpers/app';
import { US_CUSTOMER } from '../helpers/printing';
import { createCustomer, createOrder, recordPayment } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

/** Creates "Mug set", an order of $68. */
async function createShop({ locale = US_LOCALE, paidAmount = 0 } = {}) {
  const context = await createTestContext({ locale });
  const orderId = await createOrder(context, {
    customerId: await createCustomer(context, US_CUSTOMER),
    items: [{ name: 'Stoneware mug', quantity: 2, unitPrice: 3400 }],
  });
  if (paidAmount > 0) await recordPayment(context, orderId, { amount: paidAmount });
  return context;
}

async function openDocuments() {
  await pressControl(/Mug set/);
  await pressControl('Documents');
}

async function launchOnDocuments(options?) {
  const context = await createShop(options);
  await launchApp(context);
  await openDocuments();
  return context;
}

/** Returns the text of the previewed pages, without their markup. */
function getPreviewText() {
  const html = screen.getByLabelText('Document preview').children.join('');
  return html.replace(/<style.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

async function enterDocumentNumber(text) {
  await pressControl(/^No\. /);
  await enterText('Document number', text);
  await pressControl('Save');
}

test('the packing slip names the customer and the items', async () => {
  await launchOnDocuments();

  expect(getPreviewText()).toMatch(/Packing slip.*Maya Okafor.*Stoneware mug/);
});

test('the packing slip has no prices', async () => {
  await launchOnDocuments();

  expect(getPreviewText()).not.toMatch(/\$|34\.00/);
});

test('the invoice shows the payments and the balance', async () => {
  await launchOnDocuments({ paidAmount: 2000 });

  await openTab('Invoice');

  expect(getPreviewText()).toMatch(/Total \$68\.00.*Card.*\$20\.00.*Balance due \$48\.00/);
});

test('the receipt shows what was paid', async () => {
  await launchOnDocuments({ paidAmount: 2000 });

  await openTab('Receipt');

  expect(getPreviewText()).toContain('Amount received $20.00');
});

test('a receipt cannot be printed before a payment', async () => {
  await launchOnDocuments();

  await openTab('Receipt');

  expect(screen.getByText('Nothing paid yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});

test('a payment recorded from the empty receipt fills it', async () => {
  await launchOnDocuments();
  await openTab('Receipt');

  await pressControl('Record payment');
  await pressControl('Save');

  expect(getPreviewText()).toContain('Amount received $68.00');
});

test.each([
  ['Packing slip', '納品書'],
  ['Invoice', '請求書'],
  ['Receipt', '領収書'],
])('the Japanese form of the %s is %s', async (kindLabel, expectedTitle) => {
  await launchOnDocuments({ paidAmount: 2000 });
  await openTab(kindLabel);

  await pressControl('Language: English');
  await chooseOption('日本語');

  expect(getPreviewText()).toContain(expectedTitle);
});

test('the sender and the footer appear on the invoice once entered', async () => {
  await launchOnDocuments();
  await openTab('Invoice');

  await pressControl('Add sender');
  await enterText('Your name or shop name', 'Juniper Clay Studio');
  await enterText('Document footer', 'Account 000123');
  await pressControl('Save');

  expect(getPreviewText()).toMatch(/Juniper Clay Studio.*Account 000123/);
});

test.each([
  ['Letter', US_LOCALE, { width: 612, height: 792 }],
  ['A4', GERMANY_LOCALE, { width: 595, height: 842 }],
])('Print opens the print dialog with %s paper', async (_paperName, locale, pageSize) => {
  const { printer } = await launchOnDocuments({ locale });

  await pressControl('Print');

  expect(printer.printedJobs).toMatchObject([{ pageSize }]);
});

test('Save as PDF shares the chosen document', async () => {
  const { sharing } = await launchOnDocuments();
  await openTab('Invoice');

  await pressControl('Save as PDF');

  expect(sharing.sharedFiles).toMatchObject([
    { mimeType: 'application/pdf', uri: expect.stringMatching(/Invoice.*0001\.pdf$/) },
  ]);
});

test('a failure to print is shown', async () => {
  const context = await launchOnDocuments();
  context.printer.canRender = false;

  await pressControl('Print');

  expect(screen.getByRole('status')).toHaveTextContent(/That didn’t work/);
  expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('cannot render')]);
});

describe('the document number', () => {
  async function launchWithNumberInUse(documentNumber) {
    const context = await createShop();
    await saveDocumentNumber(
      context,
      await createOrder(context, { title: 'Vase' }),
      documentNumber,
    );
    await launchApp(context);
    await openDocuments();
  }

  test('is proposed as the one after the last', async () => {
    await launchWithNumberInUse('0041');

    expect(screen.getByRole('button', { name: 'No. 0042' })).toBeOnTheScreen();
  });

  test('stays once it is printed', async () => {
    const context = await launchOnDocuments();
    await pressControl('Print');
    await saveDocumentNumber(context, await createOrder(context, { title: 'Vase' }), '0050');

    await relaunchApp(context);
    await openDocuments();

    expect(screen.getByRole('button', { name: 'No. 0001' })).toBeOnTheScreen();
  });

  test('can be edited', async () => {
    await launchOnDocuments();

    await enterDocumentNumber('INV-77');

    expect(getPreviewText()).toContain('INV-77');
  });

  test('cannot be that of another order', async () => {
    await launchWithNumberInUse('0041');

    await enterDocumentNumber('0041');

    expect(screen.getByRole('alert')).toHaveTextContent('Another order already has this number.');
  });

  test('is unchanged when its edit is discarded', async () => {
    const context = await launchOnDocuments();
    await pressControl('No. 0001');
    await enterText('Document number', '9');

    await pressControl('Close');
    await answerDialog(context, 'Discard');

    expect(screen.getByRole('button', { name: 'No. 0001' })).toBeOnTheScreen();
  });
});
