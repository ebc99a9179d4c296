import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupScreen } from '../screens/backup/BackupScreen';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { BalanceDueScreen } from '../screens/orders/BalanceDueScreen';
import { CalendarScreen } from '../screens/orders/calendar/CalendarScreen';
import { OrderDetailScreen } from '../screens/orders/detail/OrderDetailScreen';
import { FilteredOrdersScreen } from '../screens/orders/FilteredOrdersScreen';
import { OpenItemsScreen } from '../screens/orders/OpenItemsScreen';
import { ProductDetailScreen } from '../screens/products/ProductDetailScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { SalesMonthScreen } from '../screens/sales/SalesMonthScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { RecentlyDeletedScreen } from '../screens/settings/RecentlyDeletedScreen';
import { StatusesScreen } from '../screens/statuses/StatusesScreen';
import { ReplacedVersionsScreen } from '../screens/sync/ReplacedVersionsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { ListStateStore } from '../state/listState';
import { useColors } from '../ui/theme/colors';
import { useLayout } from '../ui/theme/useLayout';
import { DetailPaneProvider } from './detailPane';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

interface TabStackProps {
  title: string;
  RootScreen: ComponentType;
  /** If given, a wide window shows `RootScreen` beside the stack, and this as the stack's root. */
  placeholder?: ReactElement;
}

/** The stack is the same in both layouts, so resizing the window keeps the open record. */
export function TabStack({ title, RootScreen, placeholder }: TabStackProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [listState] = useState(() => new Map());
  const isSplit = useLayout().isWide && placeholder !== undefined;
  // `layout` runs for each navigation, and React skips an element that it has rendered before.
  const rootScreen = <RootScreen />;

  return (
    <Stack.Navigator
      screenOptions={({ navigation, route }) => ({
        title: '',
        headerShadowVisible: false,
        headerTintColor: colors.accent,
        headerTitleAlign: 'center',
        headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: '600' },
        ...(isSplit &&
          navigation.getState().routes[1]?.key === route.key && {
            headerBackVisible: false,
            headerLeft: () => null,
          }),
      })}
      layout={({ children, state, navigation }) => (
        <DetailPaneProvider routes={state.routes} navigation={navigation}>
          <ListStateStore value={listState}>
            <View style={styles.panes}>
              {isSplit && (
                <View style={[styles.listPane, { borderColor: colors.separator }]}>
                  {rootScreen}
                </View>
              )}
              <View style={styles.stackPane}>{children}</View>
            </View>
          </ListStateStore>
        </DetailPaneProvider>
      )}
    >
      <Stack.Screen name="Root" options={{ title, headerShown: false }}>
        {() => (isSplit ? placeholder : rootScreen)}
      </Stack.Screen>
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen
        name="FilteredOrders"
        component={FilteredOrdersScreen}
        options={({ route }) => ({ title: route.params.title })}
      />
      <Stack.Screen
        name="Calendar"
        component={CalendarScreen}
        options={{ title: t('calendar.title') }}
      />
      <Stack.Screen
        name="OpenItems"
        component={OpenItemsScreen}
        options={{ title: t('orders.openItems.title') }}
      />
      <Stack.Screen
        name="BalanceDue"
        component={BalanceDueScreen}
        options={{ title: t('payments.balanceDue') }}
      />
      <Stack.Screen
        name="SalesMonth"
        component={SalesMonthScreen}
        options={{ title: t('sales.title') }}
      />
      <Stack.Screen
        name="Reminders"
        component={RemindersScreen}
        options={{ title: t('reminders.title') }}
      />
      <Stack.Screen
        name="Statuses"
        component={StatusesScreen}
        options={{ title: t('statuses.title') }}
      />
      <Stack.Screen
        name="RecentlyDeleted"
        component={RecentlyDeletedScreen}
        options={{ title: t('trash.title') }}
      />
      <Stack.Screen name="Sync" component={SyncScreen} options={{ title: t('sync.title') }} />
      <Stack.Screen
        name="ReplacedVersions"
        component={ReplacedVersionsScreen}
        options={{ title: t('sync.replaced.title') }}
      />
      <Stack.Screen name="Backup" component={BackupScreen} options={{ title: t('backup.title') }} />
      <Stack.Screen
        name="About"
        component={AboutScreen}
        options={{ title: t('settings.about.title') }}
      />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '50%', maxWidth: 393, borderEndWidth: 1 },
  stackPane: { flex: 1 },
});
