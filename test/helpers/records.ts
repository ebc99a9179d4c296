/** Creates records through the real services. A function that creates one returns its id. */
import { findOrderDetail } from '../../src/database/queries/orders';
import { toCalendarDate } from '../../src/domain/dates';
import {
  EMPTY_CUSTOMER_INPUT,
  orderInputSchema,
  type CustomerInput,
  type OrderInput,
  type OrderItemInput,
  type ProductInput,
  type StatusInput,
} from '../../src/domain/inputs';
import type { PaymentInput } from '../../src/domain/payments';
import { RECEIVED_STATUS_ID } from '../../src/domain/statuses';
import { saveCustomer } from '../../src/services/customers/saveCustomer';
import { saveOrder } from '../../src/services/orders/saveOrder';
import { savePayment } from '../../src/services/payments/savePayment';
import { saveProduct } from '../../src/services/products/saveProduct';
import type { ServiceContext } from '../../src/services/serviceContext';
import { getSettings } from '../../src/services/settings/settings';
import { saveStatus } from '../../src/services/statuses/saveStatus';

type OrderFields = Partial<Omit<OrderInput, 'items'>> & { items?: Partial<OrderItemInput>[] };

export function buildOrderInput(context: ServiceContext, fields: OrderFields = {}): OrderInput {
  return {
    title: 'Mug set',
    customerId: null,
    orderDate: toCalendarDate(context.clock.now()),
    deadline: null,
    statusId: RECEIVED_STATUS_ID,
    shippedAt: null,
    shippingFee: 0,
    discount: 0,
    trackingNumber: '',
    notes: '',
    ...fields,
    items: (fields.items ?? []).map((item) => ({
      id: context.generateId(),
      productId: null,
      name: 'Mug',
      quantity: 1,
      unitPrice: 1000,
      unitCost: null,
      ...item,
    })),
  };
}

export async function createOrder(context: ServiceContext, fields: OrderFields = {}) {
  const id = context.generateId();
  const { currency } = await getSettings(context);
  await saveOrder(context, { id, currency, input: buildOrderInput(context, fields) });
  return id;
}

/** Returns the stored order as an edit form would load it. */
export async function readOrderInput(context: ServiceContext, id: string) {
  const detail = await findOrderDetail(context.database, id);
  return orderInputSchema.parse({ ...detail?.order, items: detail?.items });
}

export async function listItemNames(context: ServiceContext, orderId: string) {
  return (await readOrderInput(context, orderId)).items.map((item) => item.name);
}

export async function updateOrder(
  context: ServiceContext,
  id: string,
  fields: Partial<OrderInput>,
) {
  const initialInput = await readOrderInput(context, id);
  const { currency } = await getSettings(context);
  await saveOrder(context, { id, currency, initialInput, input: { ...initialInput, ...fields } });
}

export function buildPaymentInput(fields: Partial<PaymentInput> = {}): PaymentInput {
  return { amount: 1000, paymentDate: '2026-10-03', paymentMethod: 'card', ...fields };
}

export async function recordPayment(
  context: ServiceContext,
  orderId: string,
  fields: Partial<PaymentInput> = {},
) {
  const id = context.generateId();
  const { currency } = await getSettings(context);
  await savePayment(context, { id, orderId, currency, input: buildPaymentInput(fields) });
  return id;
}

export function buildCustomerInput(fields: Partial<CustomerInput> = {}): CustomerInput {
  return { ...EMPTY_CUSTOMER_INPUT, name: 'Sakura Crafts', countryCode: 'US', ...fields };
}

export async function createCustomer(context: ServiceContext, fields: Partial<CustomerInput> = {}) {
  const id = context.generateId();
  await saveCustomer(context, { id, input: buildCustomerInput(fields) });
  return id;
}

export function buildProductInput(fields: Partial<ProductInput> = {}): ProductInput {
  return {
    name: 'Stoneware mug',
    unitPrice: 3400,
    unitCost: null,
    sku: '',
    category: '',
    stockNote: '',
    active: true,
    ...fields,
  };
}

export async function createProduct(context: ServiceContext, fields: Partial<ProductInput> = {}) {
  const id = context.generateId();
  const { currency } = await getSettings(context);
  await saveProduct(context, { id, currency, input: buildProductInput(fields) });
  return id;
}

export function buildStatusInput(fields: Partial<StatusInput> = {}): StatusInput {
  return {
    name: 'Awaiting Payment',
    color: '#8558D6',
    countsAsSales: true,
    isFinished: false,
    ...fields,
  };
}

export async function createStatus(context: ServiceContext, fields: Partial<StatusInput> = {}) {
  const id = context.generateId();
  await saveStatus(context, { id, input: buildStatusInput(fields) });
  return id;
}
