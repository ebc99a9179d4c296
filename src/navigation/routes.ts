/** Every route and its parameters. */
import {
  useNavigation,
  type CompositeNavigationProp,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { OrderFilter } from '../database/queries/orderLists';
import type { CalendarDate, Photo } from '../domain/entities';
import type { LabelSource } from '../services/printing/labels/labelRecipients';

/** The screens that any tab can push. */
export type StackRoutes = {
  Root: undefined;
  OrderDetail: { id: string };
  CustomerDetail: { id: string };
  ProductDetail: { id: string };
  FilteredOrders: { title: string; filter: OrderFilter };
  Calendar: undefined;
  OpenItems: undefined;
  BalanceDue: undefined;
  SalesMonth: { date: CalendarDate };
  Reminders: undefined;
  Statuses: undefined;
  RecentlyDeleted: undefined;
  Sync: undefined;
  ReplacedVersions: undefined;
  Backup: undefined;
  About: undefined;
};

export type TabName = 'Orders' | 'Customers' | 'Products' | 'Sales' | 'Settings';

export type TabRoutes = Record<TabName, NavigatorScreenParams<StackRoutes> | undefined>;

export interface OrderFormParams {
  /** The order to edit. Without it, the form creates one. */
  id?: string;
  /** The order whose customer and lines a new order starts from. */
  duplicatedOrderId?: string;
  customerId?: string;
  deadlineDate?: CalendarDate;
  /** Set by the customer form when it returns with a new customer. */
  createdCustomerId?: string;
}

/** The tabs, and the modals that open over them. A form without `id` creates a record. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  OrderForm: OrderFormParams;
  CustomerForm: { id?: string; name?: string; returnsToOrderForm?: boolean };
  ProductForm: { id?: string };
  StatusForm: { id?: string };
  SenderForm: undefined;
  PaymentForm: { id?: string; orderId: string };
  ReminderForm: { id?: string; orderId?: string };
  PhotoViewer: Pick<Photo, 'ownerType' | 'ownerId'> & { photoId: string };
  Labels: LabelSource;
  Documents: { orderIds: string[] };
  Import: undefined;
  Restore: undefined;
};

type AllRoutes = RootRoutes & StackRoutes;

export interface ScreenProps<Name extends keyof AllRoutes> {
  route: RouteProp<AllRoutes, Name>;
}

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackRoutes>,
  NativeStackNavigationProp<RootRoutes>
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns the parameters of the `Tabs` route that show an order, from anywhere in the app. */
export function buildOrderDetailParams(id: string): RootRoutes['Tabs'] {
  return { screen: 'Orders', params: { screen: 'OrderDetail', params: { id }, initial: false } };
}
