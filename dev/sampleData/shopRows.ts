/** Collects sample records in memory, so that one transaction can write them all. */
import type { RowContent, Writer } from '../../src/database/write/writer';
import type { Payment, Timestamp } from '../../src/domain/entities';
import { EMPTY_CUSTOMER_INPUT, type OrderItemInput } from '../../src/domain/inputs';
import { scheduleDefaultReminders } from '../../src/services/reminders/orderReminders';
import type { ServiceContext } from '../../src/services/serviceContext';
import type { SeededRandom } from './seededRandom';
import type { CustomerFields, ProductFields } from './shopProfile';

export type CustomerRow = RowContent<'customers'>;
export type ProductRow = RowContent<'products'>;
type OrderRow = RowContent<'orders'>;

export type ItemFields = Omit<OrderItemInput, 'id'>;
type PaymentFields = Pick<Payment, 'amount' | 'paymentDate' | 'paymentMethod'>;
type OrderFields = Pick<OrderRow, 'title' | 'orderDate' | 'statusId' | 'createdAt'> &
  Partial<OrderRow>;

export class ShopRows {
  private readonly customers: CustomerRow[] = [];
  private readonly products: ProductRow[] = [];
  private readonly orders: OrderRow[] = [];
  private readonly orderItems: RowContent<'orderItems'>[] = [];
  private readonly payments: RowContent<'payments'>[] = [];

  constructor(
    readonly random: SeededRandom,
    /** The `createdAt` of customers and products. */
    private readonly openedAt: Timestamp,
  ) {}

  addCustomer(fields: CustomerFields): CustomerRow {
    const customer = {
      id: this.random.drawId(),
      ...EMPTY_CUSTOMER_INPUT,
      createdAt: this.openedAt,
      ...fields,
    };
    this.customers.push(customer);
    return customer;
  }

  addProduct(fields: ProductFields & Partial<ProductRow>): ProductRow {
    const product = {
      id: this.random.drawId(),
      unitCost: null,
      sku: '',
      category: '',
      stockNote: '',
      active: true,
      createdAt: this.openedAt,
      ...fields,
    };
    this.products.push(product);
    return product;
  }

  addOrder(
    fields: OrderFields,
    items: readonly ItemFields[],
    payments: readonly PaymentFields[],
  ): void {
    const order = {
      id: this.random.drawId(),
      customerId: null,
      deadline: null,
      shippingFee: 0,
      discount: 0,
      notes: '',
      trackingNumber: '',
      documentNumber: '',
      shippedAt: null,
      ...fields,
    };
    this.orders.push(order);
    for (const [position, item] of items.entries()) {
      this.orderItems.push({ ...item, id: this.random.drawId(), orderId: order.id, position });
    }
    for (const payment of payments) {
      this.payments.push({ ...payment, id: this.random.drawId(), orderId: order.id });
    }
  }

  /** Also schedules the default reminder of each order that is not yet due. */
  async writeRows(context: ServiceContext, writer: Writer): Promise<void> {
    await writer.saveRows('customers', this.customers);
    await writer.saveRows('products', this.products);
    await writer.saveRows('orders', this.orders);
    await writer.saveRows('orderItems', this.orderItems);
    await writer.saveRows('payments', this.payments);
    await scheduleDefaultReminders(context, writer, this.listUpcomingOrderIds(writer.now));
  }

  private listUpcomingOrderIds(now: Timestamp): string[] {
    return this.orders
      .filter((order) => order.deadline !== null && order.deadline > now)
      .map((order) => order.id);
  }
}

export function buildProductItem(product: ProductRow, quantity: number): ItemFields {
  const { id, name, unitPrice, unitCost } = product;
  return { productId: id, name, quantity, unitPrice, unitCost };
}
