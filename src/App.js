import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import { StoreProvider } from './store/StoreProvider';
import { AppThemeProvider } from './theme';

/** @param {{device: import('./device/types').Device, apiUrl: string}} props */
export default function App({ device, apiUrl }) {
  return (
    <StoreProvider device={device} apiUrl={apiUrl}>
      <AppShell />
    </StoreProvider>
  );
}

/**
 * The whole user interface, for a store provided above it.
 * @param {{initialRoutes?: Array<{name: string, params?: object}>}} props screens to open over Home
 */
export function AppShell({ initialRoutes }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppThemeProvider>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary>
              <RootNavigator initialRoutes={initialRoutes} />
            </ErrorBoundary>
            <ToastHost />
          </AppThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
