import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { type Adapters, AdaptersContext } from './adapters/adapters';
import { ConfirmProvider } from './components/ConfirmDialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/Toast';
import { type AppConfig, ConfigContext } from './config';
import { setLanguage } from './i18n/i18n';
import { SessionGate } from './navigation/SessionGate';
import { watchConnectivity } from './store/connectivity';
import { useAppSelector } from './store/hooks';
import { createAppStore } from './store/store';
import { ThemeContext } from './theme/theme';

interface AppProps {
  adapters: Adapters;
  config: AppConfig;
  /** Rendered over the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ adapters, config, children }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(adapters, config));
  const [persistor] = useState(() => persistStore(store));
  useEffect(() => watchConnectivity(store, config.apiUrl), [store, config.apiUrl]);

  return (
    <AdaptersContext value={adapters}>
      <ConfigContext value={config}>
        <StoreProvider store={store}>
          <PersistGate persistor={persistor}>
            <InterfaceProviders>
              <SessionGate />
              {children}
            </InterfaceProviders>
          </PersistGate>
        </StoreProvider>
      </ConfigContext>
    </AdaptersContext>
  );
}

function InterfaceProviders({ children }: { children: ReactNode }): ReactElement {
  const { language, theme } = useAppSelector(state => state.settings);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = theme === 'system' ? systemTheme : theme;
  useLayoutEffect(() => setLanguage(language), [language]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ToastProvider>
                <ConfirmProvider>
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                </ConfirmProvider>
              </ToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ErrorBoundary>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
