import {
  buildOrderInput,
  createOrder,
  createStatus,
  listItemNames,
  readOrderInput,
  updateOrder,
} from '../../../test/helpers/records';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { findOrderDetail } from '../../database/queries/orders';
import { RECEIVED_STATUS_ID, SHIPPED_STATUS_ID } from '../../domain/statuses';
import { getOrderUsage } from '../entitlement/orderLimit';
import { deleteStatus } from '../statuses/deleteStatus';
import { deleteRecord } from '../trash/deleteRecord';
import { eraseRecord } from '../trash/purgeRecords';
import { saveOrder } from './saveOrder';

/** Creates an order and opens its form. `submitForm` saves the form with `fields` changed. */
async function openOrderForm(orderFields = {}) {
  const context = await createTestContext();
  const id = await createOrder(context, orderFields);
  const initialInput = await readOrderInput(context, id);
  const submitForm = (fields) =>
    saveOrder(context, {
      id,
      currency: 'USD',
      initialInput,
      input: { ...initialInput, ...fields },
    });
  return { context, id, items: initialInput.items, submitForm };
}

async function submitNewOrderTwice(context, fields) {
  const edit = { id: 'order', currency: 'USD', input: buildOrderInput(context, fields) };
  await Promise.all([saveOrder(context, edit), saveOrder(context, edit)]);
  return readOrderInput(context, edit.id);
}

test('a double submission creates one order', async () => {
  const context = await createTestContext();

  await submitNewOrderTwice(context, {});

  expect(await getOrderUsage(context.database)).toMatchObject({ orderCount: 1 });
});

test('a double submission stores each line once', async () => {
  const context = await createTestContext();

  const order = await submitNewOrderTwice(context, { items: [{}, {}] });

  expect(order.items).toHaveLength(2);
});

test('a double submission of a shipped order keeps shippedAt', async () => {
  const context = await createTestContext();

  const order = await submitNewOrderTwice(context, { statusId: SHIPPED_STATUS_ID });

  expect(order.shippedAt).toBe(context.clock.now());
});

test('a field that changed while the form was open is kept', async () => {
  const { context, id, submitForm } = await openOrderForm();
  await updateOrder(context, id, { notes: 'Gift wrap' });

  await submitForm({ title: 'Vase' });

  expect(await readOrderInput(context, id)).toMatchObject({ title: 'Vase', notes: 'Gift wrap' });
});

test('orderDate survives repeated saves west of UTC', async () => {
  setTimeZone('America/Los_Angeles');
  const { context, id } = await openOrderForm({ orderDate: '2026-03-01' });

  await updateOrder(context, id, {});
  await updateOrder(context, id, {});

  expect(await readOrderInput(context, id)).toMatchObject({ orderDate: '2026-03-01' });
});

test.each([
  ['a blank title', { title: ' ' }, 'required'],
  ['a title of 101 characters', { title: 'a'.repeat(101) }, 'nameTooLong'],
  ['a quantity of 0', { items: [{ quantity: 0 }] }, 'invalidQuantity'],
  ['a quantity of 10,000', { items: [{ quantity: 10_000 }] }, 'invalidQuantity'],
  ['a shipping fee of 100,000,000', { shippingFee: 100_000_000 }, 'amountOutOfRange'],
])('%s is refused', async (_name, fields, message) => {
  const context = await createTestContext();

  await expect(createOrder(context, fields)).rejects.toMatchObject({ issues: [{ message }] });
});

test('saving undeletes an order that was deleted while its form was open', async () => {
  const { context, id, submitForm } = await openOrderForm();
  await deleteRecord(context, { tableName: 'orders', id });

  await submitForm({ title: 'Vase' });

  expect(await readOrderInput(context, id)).toMatchObject({ title: 'Vase' });
});

test('saving an order that was erased while its form was open is refused', async () => {
  const { context, id, submitForm } = await openOrderForm();
  await deleteRecord(context, { tableName: 'orders', id });
  await eraseRecord(context, { tableName: 'orders', id });

  await expect(submitForm({ title: 'Vase' })).rejects.toMatchObject({ code: 'recordErased' });
});

test('a status that was deleted while the form was open is saved as its replacement', async () => {
  const { context, id, submitForm } = await openOrderForm();
  const statusId = await createStatus(context);
  await deleteStatus(context, statusId, SHIPPED_STATUS_ID);

  await submitForm({ statusId });

  expect(await readOrderInput(context, id)).toMatchObject({ statusId: SHIPPED_STATUS_ID });
});

describe('shippedAt', () => {
  test('is set by a move to a shipped status', async () => {
    const { context, id, submitForm } = await openOrderForm();

    await submitForm({ statusId: SHIPPED_STATUS_ID });

    expect((await readOrderInput(context, id)).shippedAt).toBe(context.clock.now());
  });

  test('is cleared by a move back', async () => {
    const { context, id, submitForm } = await openOrderForm({ statusId: SHIPPED_STATUS_ID });

    await submitForm({ statusId: RECEIVED_STATUS_ID });

    expect((await readOrderInput(context, id)).shippedAt).toBeNull();
  });

  test('stays unset in a move between shipped statuses', async () => {
    const { context, id, submitForm } = await openOrderForm({ statusId: SHIPPED_STATUS_ID });
    const statusId = await createStatus(context, { isFinished: true, countsAsSales: true });

    await submitForm({ statusId, shippedAt: null });

    expect((await readOrderInput(context, id)).shippedAt).toBeNull();
  });

  test('can be corrected', async () => {
    const { context, id, submitForm } = await openOrderForm({ statusId: SHIPPED_STATUS_ID });
    const shippedAt = parseLocalTime('2026-10-01T12:00');

    await submitForm({ shippedAt });

    expect((await readOrderInput(context, id)).shippedAt).toBe(shippedAt);
  });
});

describe('lines', () => {
  const TWO_ITEMS = { items: [{ name: 'Mug' }, { name: 'Bowl' }] };

  test('are added, removed and reordered', async () => {
    const { context, id, items, submitForm } = await openOrderForm(TWO_ITEMS);

    await submitForm({ items: [items[1], { ...items[0], id: 'added', name: 'Vase' }] });

    expect(await listItemNames(context, id)).toEqual(['Bowl', 'Vase']);
  });

  test('that did not change keep their updatedAt', async () => {
    const { context, id, items, submitForm } = await openOrderForm(TWO_ITEMS);
    const createdAt = context.clock.now();
    context.clock.advanceBy(1000);

    await submitForm({ items: [items[0], { ...items[1], quantity: 3 }] });

    const detail = await findOrderDetail(context.database, id);
    expect(detail.items.map((item) => item.updatedAt)).toEqual([createdAt, createdAt + 1000]);
  });

  test('added while the form was open are kept', async () => {
    const { context, id, items, submitForm } = await openOrderForm(TWO_ITEMS);
    await updateOrder(context, id, {
      items: [...items, { ...items[0], id: 'added', name: 'Vase' }],
    });

    await submitForm({ title: 'Tableware' });

    expect(await listItemNames(context, id)).toEqual(['Mug', 'Bowl', 'Vase']);
  });

  test('removed while the form was open stay removed', async () => {
    const { context, id, items, submitForm } = await openOrderForm(TWO_ITEMS);
    await updateOrder(context, id, { items: [items[0]] });

    await submitForm({ title: 'Tableware' });

    expect(await listItemNames(context, id)).toEqual(['Mug']);
  });

  test('keep a field that changed while the form was open', async () => {
    const { context, id, items, submitForm } = await openOrderForm({ items: [{}] });
    await updateOrder(context, id, { items: [{ ...items[0], quantity: 5 }] });

    await submitForm({ items: [{ ...items[0], unitPrice: 200 }] });

    expect((await readOrderInput(context, id)).items).toMatchObject([
      { quantity: 5, unitPrice: 200 },
    ]);
  });
});
