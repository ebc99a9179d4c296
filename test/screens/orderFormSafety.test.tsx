/** The order form must neither lose input nor store it twice. */
import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { countOrders } from '../../src/database/queries/orderLists';
import { IN_PROGRESS_STATUS_ID } from '../../src/domain/statuses';
import { deleteStatus } from '../../src/services/statuses/deleteStatus';
import { deleteRecord } from '../../src/services/trash/deleteRecord';
import { eraseRecord } from '../../src/services/trash/purgeRecords';
import {
  answerDialog,
  enterText,
  getFieldError,
  launchApp,
  pressControl,
  runAndRender,
  takeLoggedErrors,
} from '../helpers/app';
import { createOrder, createProduct, createStatus, readOrderInput } from '../helpers/records';
import { openOrderForm } from '../helpers/screenActions';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

describe('invalid input', () => {
  async function openFormWithLine() {
    const context = await createTestContext();
    await createOrder(context, { items: [{ name: 'Mug' }] });
    await openOrderForm(context);
  }

  test.each([
    { label: 'Title', text: '   ', expectedError: 'This can’t be empty.' },
    { label: 'Title', text: 'x'.repeat(101), expectedError: 'Use 100 characters or fewer.' },
    { label: 'Name of item 1', text: '', expectedError: 'This can’t be empty.' },
    { label: 'Quantity of Mug', text: '0', expectedError: 'Enter a quantity from 1 to 9,999.' },
    { label: 'Quantity of Mug', text: '10000', expectedError: 'Enter a quantity from 1 to 9,999.' },
    { label: 'Quantity of Mug', text: '1.5', expectedError: 'Enter a quantity from 1 to 9,999.' },
    { label: 'Price of Mug', text: '1000000', expectedError: 'Enter an amount up to $999,999.99.' },
    { label: 'Shipping', text: '5..0', expectedError: 'Enter an amount like 12.50.' },
    { label: 'Discount', text: '-3', expectedError: 'Enter an amount like 12.50.' },
    { label: 'Notes', text: 'x'.repeat(10_001), expectedError: 'Use 10,000 characters or fewer.' },
  ])('in $label is kept, with "$expectedError"', async ({ label, text, expectedError }) => {
    await openFormWithLine();

    await enterText(label, text);
    await pressControl('Save');

    expect(getFieldError(label)).toHaveTextContent(expectedError);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  test('in two fields gets an error beside each', async () => {
    await openFormWithLine();

    await enterText('Title', '');
    await enterText('Discount', 'abc');
    await pressControl('Save');

    expect(getFieldError('Title')).toHaveTextContent('This can’t be empty.');
    expect(getFieldError('Discount')).toHaveTextContent('Enter an amount like 12.50.');
  });

  test('loses its error once it is corrected', async () => {
    await openFormWithLine();
    await enterText('Title', '');
    await pressControl('Save');

    await enterText('Title', 'Tea set');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('in an empty title loses its error when a product supplies the title', async () => {
    const context = await createTestContext();
    await createProduct(context, { name: 'Stoneware mug' });
    await launchApp(context);
    await pressControl('New order');
    await pressControl('Save');

    await pressControl('Add item');
    await pressControl(/Stoneware mug/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stoneware mug');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a full disk', () => {
  // Longer than a database page, so that storing it makes the file grow.
  const LONG_NOTES = 'x'.repeat(9000);

  /** SQLite raises a `pageCount` below the current size to that size. */
  function limitPageCount({ database }, pageCount) {
    return sql`PRAGMA max_page_count = ${sql.lit(pageCount)}`.execute(database);
  }

  async function saveOnFullDisk() {
    const context = await createTestContext();
    await launchApp(context);
    await pressControl('New order');
    await enterText('Title', 'Wedding gift');
    await enterText('Notes', LONG_NOTES);
    await limitPageCount(context, 1);
    await pressControl('Save');
    expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('disk is full')]);
    return context;
  }

  test('is named, and nothing is stored', async () => {
    const context = await saveOnFullDisk();

    expect(screen.getByRole('status')).toHaveTextContent(/storage is full, so nothing was saved/);
    expect(await countOrders(context.database)).toBe(0);
  });

  test('leaves the input in the form', async () => {
    await saveOnFullDisk();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wedding gift');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(LONG_NOTES);
  });

  test('does not prevent a second save once space is free', async () => {
    const context = await saveOnFullDisk();
    await limitPageCount(context, 100_000);

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Wedding gift/ })).toBeOnTheScreen();
  });
});

test('two quick taps on Save create one order', async () => {
  const context = await createTestContext();
  await launchApp(context);
  await pressControl('New order');
  await enterText('Title', 'Wedding gift');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await runAndRender();

  expect(screen.getByRole('button', { name: 'All, 1' })).toBeOnTheScreen();
});

describe('while the form is open', () => {
  test('a deleted order returns with the edit', async () => {
    const context = await createTestContext();
    const id = await createOrder(context);
    await openOrderForm(context);
    await enterText('Title', 'Tea set');
    await deleteRecord(context, { tableName: 'orders', id });

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Tea set' })).toBeOnTheScreen();
  });

  test('an erased order explains why it cannot be saved', async () => {
    const context = await createTestContext();
    const record = { tableName: 'orders', id: await createOrder(context) };
    await openOrderForm(context);
    await enterText('Title', 'Tea set');
    await deleteRecord(context, record);
    await eraseRecord(context, record);

    await pressControl('Save');

    expect(screen.getByRole('status')).toHaveTextContent(/erased for good in the meantime/);
  });

  test('a deleted status resolves to its replacement', async () => {
    const context = await createTestContext();
    const statusId = await createStatus(context);
    const orderId = await createOrder(context, { statusId });
    await openOrderForm(context);
    await enterText('Title', 'Tea set');
    await deleteStatus(context, statusId, IN_PROGRESS_STATUS_ID);

    await pressControl('Save');

    expect(await readOrderInput(context, orderId)).toMatchObject({
      title: 'Tea set',
      statusId: IN_PROGRESS_STATUS_ID,
    });
  });
});

describe('Cancel', () => {
  async function cancelEditedForm() {
    const context = await createTestContext();
    await launchApp(context);
    await pressControl('New order');
    await enterText('Title', 'Wedding gift');
    await pressControl('Cancel');
    return context;
  }

  test('closes an untouched form without a question', async () => {
    const context = await createTestContext();
    await createOrder(context, { items: [{}], deadline: parseLocalTime('2026-10-20T17:00') });
    await openOrderForm(context);

    await pressControl('Cancel');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('keeps the input after Keep editing', async () => {
    const context = await cancelEditedForm();

    await answerDialog(context, 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wedding gift');
  });

  test('stores nothing after Discard', async () => {
    const context = await cancelEditedForm();

    await answerDialog(context, 'Discard');

    expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  });

  test('asks when the only change is a removed line', async () => {
    const context = await createTestContext();
    await createOrder(context, { items: [{ name: 'Mug' }] });
    await openOrderForm(context);
    await pressControl('One fewer Mug');
    await pressControl('Remove Mug');

    await pressControl('Cancel');

    expect(context.dialogs.openDialog).toMatchObject({ title: 'Discard your changes?' });
  });
});

test('swiping an edited form down asks before discarding it', async () => {
  const context = await createTestContext();
  await launchApp(context);
  await pressControl('New order');
  await enterText('Title', 'Wedding gift');

  // The native modal reports a prevented dismissal with this event.
  const event = { nativeEvent: { dismissCount: 1 } };
  await runAndRender(() =>
    fireEvent(screen.getByLabelText('Title'), 'nativeDismissCancelled', event),
  );

  expect(context.dialogs.openDialog).toMatchObject({ title: 'Discard your changes?' });
});
