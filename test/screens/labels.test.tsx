import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  launchApp,
  openTab,
  pressControl,
  setSwitch,
  takeLoggedErrors,
} from '../helpers/app';
import { createPrintingContext, JAPAN_CUSTOMER, US_CUSTOMER, US_SENDER } from '../helpers/printing';
import { createCustomer, createOrder } from '../helpers/records';
import { findButton, findHeading } from '../helpers/screenActions';

const SECOND_CUSTOMER = { ...US_CUSTOMER, name: 'Owen Marsh' };
const CUSTOMER_WITHOUT_ADDRESS = { name: 'Ada Fern' };

/** Gives each customer one order, titled `Order <number>`. */
async function launchWithCustomers(customers, settings = {}) {
  const context = await createPrintingContext(undefined, settings);
  for (const [index, customer] of customers.entries()) {
    const customerId = await createCustomer(context, customer);
    await createOrder(context, { title: `Order ${index + 1}`, customerId });
  }
  await launchApp(context);
  return context;
}

async function openOrderLabel(customer = US_CUSTOMER, settings = {}) {
  const context = await launchWithCustomers([customer], settings);
  await pressControl(/^Order 1/);
  await pressControl('Print address');
  return context;
}

async function openCustomerSheet(customers) {
  const context = await launchWithCustomers(customers);
  await openTab('Customers');
  await pressControl('Select customers');
  for (const { name } of customers) await pressControl(new RegExp(name), 'checkbox');
  await pressControl('Print labels');
  return context;
}

async function chooseLayout(name) {
  await pressControl(/^Layout/);
  await chooseOption(name);
}

async function printLabels({ printer }) {
  const jobCount = printer.printedJobs.length;
  await pressControl('Print');
  await waitFor(() => expect(printer.printedJobs).toHaveLength(jobCount + 1));
  return printer.printedJobs[jobCount];
}

/** Returns millimetres. The drawing's unit is a tenth of one. */
function readFirstTextX({ html }) {
  return Number(/<text[^>]* x="([\d.]+)"/.exec(html)[1]) / 10;
}

function findLabel(name) {
  return screen.findByLabelText(name);
}

describe('without an address', () => {
  describe.each([
    ['Orders', /^Order 1/],
    ['Customers', /Ada Fern/],
  ])('in %s', (tabName, rowName) => {
    beforeEach(async () => {
      await launchWithCustomers([CUSTOMER_WITHOUT_ADDRESS]);
      await openTab(tabName);
      await pressControl(rowName);
    });

    test('Print is disabled', async () => {
      expect(await findButton('Print address')).toBeDisabled();
    });

    test("the hint opens the customer's form", async () => {
      await pressControl(/Add an address to print a label/);

      expect(await findHeading('Edit customer')).toBeOnTheScreen();
    });
  });

  test('a selection names the customer that it left out', async () => {
    await openCustomerSheet([US_CUSTOMER, CUSTOMER_WITHOUT_ADDRESS]);

    expect(await findButton(/^Ada Fern.*Add an address/)).toBeOnTheScreen();
    expect(await findLabel('Label 2: empty')).toBeOnTheScreen();
  });

  test('a customer who was left out gets a label once the address is added', async () => {
    await openCustomerSheet([US_CUSTOMER, CUSTOMER_WITHOUT_ADDRESS]);

    await pressControl(/^Ada Fern.*Add an address/);
    await enterText('Street address', '4 Weaver Row');
    await pressControl('Save');

    expect(await findLabel(/^Label 2: Ada Fern, 4 Weaver Row/)).toBeOnTheScreen();
  });

  test('a selection in which nobody has an address cannot be printed', async () => {
    await openCustomerSheet([CUSTOMER_WITHOUT_ADDRESS]);

    await findHeading('Left out');

    expect(await findButton('Print')).toBeDisabled();
  });
});

describe('a sheet', () => {
  test('of selected customers starts as the A4 sheet of 12', async () => {
    await openCustomerSheet([US_CUSTOMER, SECOND_CUSTOMER]);

    expect(await findButton(/^Layout.*A4, 12 labels/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Label \d+:/)).toHaveLength(12);
  });

  test('of selected orders holds their customers', async () => {
    await launchWithCustomers([US_CUSTOMER, SECOND_CUSTOMER]);
    await pressControl('More for orders');
    await pressControl('Select orders');
    await pressControl(/^Order 1/, 'checkbox');
    await pressControl(/^Order 2/, 'checkbox');

    await pressControl('Labels');

    expect(await findLabel(/^Label 1: Maya Okafor/)).toBeOnTheScreen();
    expect(await findLabel(/^Label 2: Owen Marsh/)).toBeOnTheScreen();
  });

  test('starts at the tapped label', async () => {
    await openCustomerSheet([US_CUSTOMER, SECOND_CUSTOMER]);

    await pressControl('Label 5: empty');

    expect(await findLabel(/^Label 5: Maya Okafor/)).toBeOnTheScreen();
    expect(await findLabel('Label 4: already used')).toBeOnTheScreen();
  });

  test('continues on a second page', async () => {
    await openCustomerSheet([US_CUSTOMER, SECOND_CUSTOMER]);
    await pressControl('Label 12: empty');

    await pressControl('Next sheet');

    expect(await findLabel(/^Label 1: Owen Marsh/)).toBeOnTheScreen();
  });
});

describe('the options', () => {
  test('the last printed layout is remembered', async () => {
    const context = await openOrderLabel();
    await chooseLayout(/Avery 5160/);
    await printLabels(context);
    await pressControl('Close');

    await pressControl('Print address');

    expect(await findButton(/^Layout.*Letter, 30 labels/)).toBeOnTheScreen();
  });

  test('the printer alignment moves the printed text', async () => {
    const context = await openOrderLabel();
    const unalignedJob = await printLabels(context);

    await pressControl('Move text right');

    await screen.findByText('0.5 mm');
    expect(readFirstTextX(await printLabels(context))).toBeCloseTo(
      readFirstTextX(unalignedJob) + 0.5,
    );
  });

  test('a Japanese address sent from abroad has its honorific and country', async () => {
    await openOrderLabel(JAPAN_CUSTOMER, US_SENDER);

    const label = await findLabel(/^Label 1:/);

    expect(label).toHaveAccessibleName(/150-0001.*東京都.*見本 花子\s様/);
    expect(label).toHaveAccessibleName(/japan/i);
  });

  test('a chosen honorific is added to the name', async () => {
    await openOrderLabel();

    await pressControl(/^Honorific/);
    await chooseOption('Dr');

    expect(await findLabel(/^Label 1: Dr Maya Okafor/)).toBeOnTheScreen();
  });

  test('the sender block can be included', async () => {
    await openOrderLabel(US_CUSTOMER, US_SENDER);

    await setSwitch('Include sender', true);

    expect(await findLabel(/^Label 1:.*Juniper Clay Studio/)).toBeOnTheScreen();
  });

  test('without a sender address, the sender row opens its form', async () => {
    await openOrderLabel();

    await pressControl(/^Include sender/);

    expect(await findHeading('Sender address')).toBeOnTheScreen();
  });
});

describe('the output', () => {
  test('Save as PDF shares a file with the label', async () => {
    const { printer, sharing } = await openOrderLabel();

    await pressControl('Save as PDF');

    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    expect(sharing.sharedFiles[0].mimeType).toBe('application/pdf');
    expect(printer.pdfJobs[0].html).toContain('Maya Okafor');
  });

  test('a failure to print is shown', async () => {
    const context = await openOrderLabel();
    context.printer.canRender = false;

    await pressControl('Print');

    expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();
    expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('cannot render')]);
  });
});
