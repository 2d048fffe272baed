import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { DataLayer } from '@data/dataContext';
import { DataProvider } from '@data/DataProvider';
import { ToastHost } from '@ui/shared/components/toast';

import { CrashState } from './CrashState';
import { NavigationRoot } from './navigation/NavigationRoot';
import { LocaleProvider } from './providers/LocaleProvider';
import { ThemeProvider } from './providers/ThemeProvider';

export function LanesideApp({ dataLayerPromise }: { dataLayerPromise: Promise<DataLayer> }): ReactElement {
  // Opening the launch link again would repeat a crash of its screen.
  const [hasCrashed, setHasCrashed] = useState(false);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DataProvider dataLayerPromise={dataLayerPromise}>
          <ThemeProvider>
            <LocaleProvider>
              <ErrorBoundary FallbackComponent={CrashState} onReset={() => setHasCrashed(true)}>
                <NavigationRoot ignoresLaunchLink={hasCrashed} />
              </ErrorBoundary>
              <ToastHost />
            </LocaleProvider>
          </ThemeProvider>
        </DataProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
