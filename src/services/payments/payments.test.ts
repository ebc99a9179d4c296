import { buildPaymentInput, createOrder, recordPayment } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { listOrders } from '../../database/queries/orderLists';
import { findOrderDetail } from '../../database/queries/orders';
import { findBalanceDueSummary, listOrderPayments } from '../../database/queries/payments';
import { readStoredSettings } from '../../database/queries/settings';
import { CANCELLED_STATUS_ID } from '../../domain/statuses';
import { deleteRecord, undeleteRecord } from '../trash/deleteRecord';
import { eraseRecord } from '../trash/purgeRecords';
import { deletePayment, undoPaymentDeletion } from './deletePayment';
import { getDefaultPaymentInput, savePayment } from './savePayment';

async function createContextWithOrder() {
  const context = await createTestContext();
  return { context, orderId: await createOrder(context, { items: [{ unitPrice: 5000 }] }) };
}

function buildPaymentEdit(context, orderId) {
  return { id: context.generateId(), orderId, currency: 'USD', input: buildPaymentInput() };
}

async function getPaidAmount(context, orderId) {
  return (await findOrderDetail(context.database, orderId)).paidAmount;
}

describe('saving', () => {
  test('payments add up to the paid amount', async () => {
    const { context, orderId } = await createContextWithOrder();

    await recordPayment(context, orderId, { amount: 2000 });
    await recordPayment(context, orderId, { amount: 500 });

    expect(await getPaidAmount(context, orderId)).toBe(2500);
  });

  test('submitting a form twice records one payment', async () => {
    const { context, orderId } = await createContextWithOrder();
    const edit = buildPaymentEdit(context, orderId);

    await Promise.all([savePayment(context, edit), savePayment(context, edit)]);

    expect(await listOrderPayments(context.database, orderId)).toHaveLength(1);
  });

  test('an edit keeps a field that changed while its form was open', async () => {
    const { context, orderId } = await createContextWithOrder();
    const edit = buildPaymentEdit(context, orderId);
    await savePayment(context, edit);
    const saveFields = (fields) =>
      savePayment(context, { ...edit, initialInput: edit.input, input: buildPaymentInput(fields) });
    await saveFields({ paymentMethod: 'cash' });

    await saveFields({ amount: 3000 });

    expect(await listOrderPayments(context.database, orderId)).toMatchObject([
      { amount: 3000, paymentMethod: 'cash' },
    ]);
  });

  test('payments are listed by date', async () => {
    const { context, orderId } = await createContextWithOrder();
    await recordPayment(context, orderId, { paymentDate: '2026-10-09' });
    await recordPayment(context, orderId, { paymentDate: '2026-09-30' });

    const payments = await listOrderPayments(context.database, orderId);

    expect(payments.map((payment) => payment.paymentDate)).toEqual(['2026-09-30', '2026-10-09']);
  });

  test('the first amount stores the currency', async () => {
    const context = await createTestContext();

    await recordPayment(context, await createOrder(context));

    expect((await readStoredSettings(context.database)).currency).toBe('USD');
  });

  test('an amount entered in another currency is refused', async () => {
    const { context, orderId } = await createContextWithOrder();

    const saving = savePayment(context, { ...buildPaymentEdit(context, orderId), currency: 'JPY' });

    await expect(saving).rejects.toMatchObject({ code: 'currencyChanged' });
  });

  test('a payment on an order deleted meanwhile returns with the order', async () => {
    const { context, orderId } = await createContextWithOrder();
    await deleteRecord(context, { tableName: 'orders', id: orderId });

    await recordPayment(context, orderId, { amount: 2000 });
    await undeleteRecord(context, { tableName: 'orders', id: orderId });

    expect(await getPaidAmount(context, orderId)).toBe(2000);
  });

  test('a payment on an erased order is refused', async () => {
    const { context, orderId } = await createContextWithOrder();
    await deleteRecord(context, { tableName: 'orders', id: orderId });
    await eraseRecord(context, { tableName: 'orders', id: orderId });

    await expect(recordPayment(context, orderId)).rejects.toMatchObject({ code: 'recordErased' });
  });
});

describe('deleting', () => {
  test('a deleted payment no longer counts', async () => {
    const { context, orderId } = await createContextWithOrder();
    const id = await recordPayment(context, orderId, { amount: 2000 });

    await deletePayment(context, id);

    expect(await getPaidAmount(context, orderId)).toBe(0);
  });

  test('undo reinstates the payment', async () => {
    const { context, orderId } = await createContextWithOrder();
    const id = await recordPayment(context, orderId, { amount: 2000 });
    await deletePayment(context, id);

    await undoPaymentDeletion(context, id);

    expect(await getPaidAmount(context, orderId)).toBe(2000);
  });
});

describe('default input', () => {
  test.each([
    [{ total: 5000, paidAmount: 2000 }, 3000],
    [{ total: 5000, paidAmount: 6000 }, 0],
    [{ total: 500_000_000, paidAmount: 0 }, 99_999_999],
  ])('for %j the amount is %d', async (order, expectedAmount) => {
    const context = await createTestContext();

    expect((await getDefaultPaymentInput(context, order)).amount).toBe(expectedAmount);
  });

  test('the method is the last one used', async () => {
    const { context, orderId } = await createContextWithOrder();
    await recordPayment(context, orderId, { paymentMethod: 'card' });
    await recordPayment(context, orderId, { paymentMethod: 'bankTransfer' });

    const input = await getDefaultPaymentInput(context, { total: 1, paidAmount: 0 });

    expect(input.paymentMethod).toBe('bankTransfer');
  });
});

describe('balances due', () => {
  async function createOrderInEachPaymentState(context) {
    const paidAmounts = { unpaid: 0, partial: 400, paid: 1000, overpaid: 1500 };
    for (const [title, amount] of Object.entries(paidAmounts)) {
      const orderId = await createOrder(context, { title, items: [{ unitPrice: 1000 }] });
      if (amount > 0) await recordPayment(context, orderId, { amount });
    }
    await createOrder(context, { title: 'cancelled', statusId: CANCELLED_STATUS_ID, items: [{}] });
  }

  test('there is no summary before the first payment', async () => {
    const { context } = await createContextWithOrder();

    expect(await findBalanceDueSummary(context.database)).toBeNull();
  });

  test('the summary adds the balances of unpaid and partly paid sales', async () => {
    const context = await createTestContext();
    await createOrderInEachPaymentState(context);

    expect(await findBalanceDueSummary(context.database)).toEqual({ orderCount: 2, amount: 1600 });
  });

  test('the summary follows a search', async () => {
    const context = await createTestContext();
    await createOrderInEachPaymentState(context);

    const summary = await findBalanceDueSummary(context.database, { searchText: 'partial' });

    expect(summary).toEqual({ orderCount: 1, amount: 600 });
  });

  test('the filter lists unpaid and partly paid sales', async () => {
    const context = await createTestContext();
    await createOrderInEachPaymentState(context);

    const orders = await listOrders(context.database, { hasBalanceDue: true }, 'deadline', {
      offset: 0,
      limit: 10,
    });

    expect(orders.map((order) => order.title).sort()).toEqual(['partial', 'unpaid']);
  });
});
