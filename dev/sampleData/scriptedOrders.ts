/** The sample shop's current orders. Each profile supplies their text and amounts. */
import {
  IN_PROGRESS_STATUS_ID,
  RECEIVED_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../src/domain/statuses';
import type { CustomerKey, OrderKey, ProductKey } from './shopProfile';

/** Days are offsets from today. */
export interface ScriptedOrder {
  key: OrderKey;
  customer: CustomerKey;
  statusId: string;
  items: readonly [product: ProductKey, quantity: number][];
  orderDay: number;
  deadlineDay?: number;
  shippingDay?: number;
  deletionDay?: number;
}

export const SCRIPTED_ORDERS: readonly ScriptedOrder[] = [
  {
    key: 'portrait',
    customer: 'petOwner',
    statusId: IN_PROGRESS_STATUS_ID,
    items: [['portrait', 1]],
    orderDay: -20,
    deadlineDay: -2,
  },
  {
    key: 'ring',
    customer: 'ringBuyer',
    statusId: IN_PROGRESS_STATUS_ID,
    items: [['ring', 1]],
    orderDay: -9,
    deadlineDay: 0,
  },
  {
    key: 'mugSet',
    customer: 'boutique',
    statusId: IN_PROGRESS_STATUS_ID,
    items: [
      ['mug', 6],
      ['teaspoon', 6],
    ],
    orderDay: -12,
    deadlineDay: 2,
  },
  {
    key: 'aprons',
    customer: 'cafe',
    statusId: RECEIVED_STATUS_ID,
    items: [['apron', 6]],
    orderDay: -6,
    deadlineDay: 3,
  },
  {
    key: 'wreath',
    customer: 'florist',
    statusId: RECEIVED_STATUS_ID,
    items: [['wreath', 1]],
    orderDay: -3,
    deadlineDay: 5,
  },
  {
    key: 'spoons',
    customer: 'cook',
    statusId: IN_PROGRESS_STATUS_ID,
    items: [['servingSpoon', 2]],
    orderDay: -5,
    deadlineDay: 6,
  },
  {
    key: 'ornaments',
    customer: 'florist',
    statusId: RECEIVED_STATUS_ID,
    items: [['ornament', 8]],
    orderDay: -2,
    deadlineDay: 24,
  },
  {
    key: 'vases',
    customer: 'neighbor',
    statusId: RECEIVED_STATUS_ID,
    items: [
      ['vase', 3],
      ['mug', 2],
    ],
    orderDay: -1,
  },
  {
    key: 'restock',
    customer: 'boutique',
    statusId: SHIPPED_STATUS_ID,
    items: [['mug', 7]],
    orderDay: -68,
    deadlineDay: -53,
    shippingDay: -54,
  },
  {
    key: 'gift',
    customer: 'overseas',
    statusId: SHIPPED_STATUS_ID,
    items: [['mug', 2]],
    orderDay: -11,
    deadlineDay: -1,
    shippingDay: -1,
  },
  {
    key: 'deleted',
    customer: 'florist',
    statusId: RECEIVED_STATUS_ID,
    items: [['wreath', 1]],
    orderDay: -3,
    deletionDay: -2,
  },
];
