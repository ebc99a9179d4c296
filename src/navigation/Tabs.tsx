import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listCustomers } from '../database/queries/customers';
import { listOrders } from '../database/queries/orderLists';
import { listProducts } from '../database/queries/products';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { OrdersScreen } from '../screens/orders/list/OrdersScreen';
import { ProductsScreen } from '../screens/products/ProductsScreen';
import { SalesScreen } from '../screens/sales/SalesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useSheets } from '../ui/overlay/SheetHost';
import { TabBar } from '../ui/TabBar';
import { useLayout } from '../ui/theme/useLayout';
import { DetailPlaceholder } from './DetailPlaceholder';
import type { ScreenProps, TabName, TabRoutes } from './routes';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabRoutes>();

interface TabDefinition {
  name: TabName;
  title: string;
  icon: LucideIcon;
  RootScreen: ComponentType;
  /** Shown beside the list in a wide window while no record is open. */
  placeholder?: ReactElement;
}

export function Tabs({ route: { params } }: ScreenProps<'Tabs'>): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const { closeSheet } = useSheets();
  // New parameters show another screen, which an open sheet would cover.
  useEffect(closeSheet, [closeSheet, params]);

  const tabs: TabDefinition[] = [
    {
      name: 'Orders',
      title: t('orders.title'),
      icon: Package,
      RootScreen: OrdersScreen,
      placeholder: (
        <DetailPlaceholder
          icon={Package}
          title={t('orders.noSelection')}
          listRecords={(database, range) => listOrders(database, {}, 'deadline', range)}
        />
      ),
    },
    {
      name: 'Customers',
      title: t('customers.title'),
      icon: Users,
      RootScreen: CustomersScreen,
      placeholder: (
        <DetailPlaceholder
          icon={Users}
          title={t('customers.noSelection')}
          listRecords={(database, range) => listCustomers(database, '', range)}
        />
      ),
    },
    {
      name: 'Products',
      title: t('products.title'),
      icon: Tag,
      RootScreen: ProductsScreen,
      placeholder: (
        <DetailPlaceholder
          icon={Tag}
          title={t('products.noSelection')}
          listRecords={(database, range) =>
            listProducts(database, { searchText: '', includesInactive: true }, range)
          }
        />
      ),
    },
    { name: 'Sales', title: t('sales.title'), icon: ChartLine, RootScreen: SalesScreen },
    { name: 'Settings', title: t('settings.title'), icon: Settings, RootScreen: SettingsScreen },
  ];

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        sceneStyle: { paddingStart: isWide ? 0 : insets.left, paddingEnd: insets.right },
      }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs}
          selectedIndex={state.index}
          onSelect={(index) => {
            const route = state.routes[index];
            if (!route) return;
            // The stack of the selected tab responds to this event by returning to its root.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (index !== state.index) navigation.navigate(route.name);
          }}
        />
      )}
    >
      {tabs.map(({ name, title, RootScreen, placeholder }) => (
        <Tab.Screen key={name} name={name}>
          {() => <TabStack title={title} RootScreen={RootScreen} placeholder={placeholder} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
