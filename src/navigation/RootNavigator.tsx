import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { CustomerFormScreen } from '../screens/customers/CustomerFormScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { OrderFormScreen } from '../screens/orders/form/OrderFormScreen';
import { PaymentFormScreen } from '../screens/payments/PaymentFormScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { DocumentsScreen } from '../screens/printing/DocumentsScreen';
import { LabelsScreen } from '../screens/printing/LabelsScreen';
import { ProductFormScreen } from '../screens/products/ProductFormScreen';
import { ReminderFormScreen } from '../screens/reminders/ReminderFormScreen';
import { SenderFormScreen } from '../screens/settings/SenderFormScreen';
import { StatusFormScreen } from '../screens/statuses/StatusFormScreen';
import { useAppContext } from '../state/appContext';
import { refetchStaleQueries } from '../state/queries';
import { SheetHost } from '../ui/overlay/SheetHost';
import { ToastView, useToastDismissal } from '../ui/overlay/toasts';
import { useColors, useIsDarkTheme } from '../ui/theme/colors';
import { buildOrderDetailParams, useAppNavigation, type RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const { notifications } = useAppContext();
  const queryClient = useQueryClient();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return undefined;
    return notifications.subscribeToTaps(({ orderId }) => {
      if (orderId === null) return;
      navigationRef.navigate('Tabs', buildOrderDetailParams(orderId), { pop: true });
    });
  }, [isReady, notifications, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={() => refetchStaleQueries(queryClient)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <OverlayLayer>{children}</OverlayLayer>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="OrderForm" component={OrderFormScreen} />
          <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
          <Stack.Screen name="ProductForm" component={ProductFormScreen} />
          <Stack.Screen name="StatusForm" component={StatusFormScreen} />
          <Stack.Screen name="SenderForm" component={SenderFormScreen} />
          <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
          <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
          <Stack.Screen name="Labels" component={LabelsScreen} />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
        </Stack.Group>
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ presentation: 'fullScreenModal', animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** A native modal covers every view outside it, so each screen here draws sheets and toasts itself. */
function OverlayLayer({ children }: { children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const dismissToast = useToastDismissal();
  const handleSheetChange = useCallback(
    (isSheetOpen: boolean) => {
      // Otherwise pulling a sheet's list down past its top would close the modal behind it.
      navigation.setOptions({ gestureEnabled: !isSheetOpen });
      if (isSheetOpen) dismissToast();
    },
    [navigation, dismissToast],
  );
  // A toast's action belongs to the screen below a modal that has just opened.
  useEffect(dismissToast, [dismissToast]);

  return (
    <SafeAreaProvider>
      <SheetHost onOpenChange={handleSheetChange}>{children}</SheetHost>
      {isFocused && <ToastView />}
    </SafeAreaProvider>
  );
}

function useNavigationTheme(): typeof DefaultTheme {
  const colors = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({
      ...baseTheme,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
        notification: colors.danger,
      },
    }),
    [baseTheme, colors],
  );
}
