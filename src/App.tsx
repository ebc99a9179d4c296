import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createTranslator } from './i18n/createTranslator';
import { formatNotification } from './i18n/reminderText';
import { RootNavigator } from './navigation/RootNavigator';
import type { Dependencies } from './platform/dependencies';
import { FailureScreen } from './screens/startup/FailureScreen';
import { startNotificationScheduler } from './services/reminders/notificationScheduler';
import { AppContextProvider, useAppContext } from './state/appContext';
import { startAppSession, type AppSession } from './state/appSession';
import { CurrentTimeProvider } from './state/currentTime';
import { SettingsProvider, useFormatters } from './state/settings';
import { SyncEngineProvider } from './state/sync';
import { ToastProvider } from './ui/overlay/toasts';
import { useColors } from './ui/theme/colors';
import { ThemeProvider } from './ui/theme/ThemeProvider';

interface AppProps {
  dependencies: Dependencies;
}

export function App({ dependencies }: AppProps): ReactElement {
  const [translator] = useState(() => createTranslator(dependencies.locale));
  const [attemptNumber, setAttemptNumber] = useState(1);
  return (
    <ThemeProvider>
      <Background>
        <SafeAreaProvider>
          <KeyboardProvider>
            <I18nextProvider i18n={translator}>
              <StatusBar style="auto" />
              <Startup
                key={attemptNumber}
                dependencies={dependencies}
                onRetry={() => setAttemptNumber(attemptNumber + 1)}
              />
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </Background>
    </ThemeProvider>
  );
}

function Background({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useColors().background;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>{children}</GestureHandlerRootView>
  );
}

function Startup({
  dependencies,
  onRetry,
}: AppProps & { onRetry: () => void }): ReactElement | null {
  const [result, setResult] = useState<{ session: AppSession } | { error: unknown }>();

  useEffect(() => {
    const startedSession = startAppSession(dependencies).then(
      (session) => {
        setResult({ session });
        return session;
      },
      (error: unknown) => setResult({ error }),
    );
    return () => void startedSession.then((session) => session?.stop());
  }, [dependencies]);

  if (!result) return null;
  if ('error' in result)
    return <FailureScreen stage="open" error={result.error} onRetry={onRetry} />;
  return <RunningApp {...result.session} />;
}

function RunningApp({ context, queryClient, syncEngine }: AppSession): ReactElement {
  return (
    <ErrorBoundary
      onError={(error) => context.errorLog.logError(error)}
      onReset={() => queryClient.clear()}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <FailureScreen stage="crash" error={error} onRetry={resetErrorBoundary} />
      )}
    >
      <AppContextProvider value={context}>
        <QueryClientProvider client={queryClient}>
          <SyncEngineProvider value={syncEngine}>
            <CurrentTimeProvider>
              <SettingsProvider>
                <ToastProvider>
                  <NotificationScheduler />
                  <RootNavigator />
                </ToastProvider>
              </SettingsProvider>
            </CurrentTimeProvider>
          </SyncEngineProvider>
        </QueryClientProvider>
      </AppContextProvider>
    </ErrorBoundary>
  );
}

/** A component, because the notifications' text follows the formatters and their time zone. */
function NotificationScheduler(): null {
  const { t } = useTranslation();
  const context = useAppContext();
  const formatters = useFormatters();
  useEffect(
    () =>
      startNotificationScheduler(context, (reminder) =>
        formatNotification(t, formatters, reminder),
      ),
    [context, t, formatters],
  );
  return null;
}
