import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Services } from './api/services';
import { createStores } from './api/stores/createStores';
import { AppContext } from './screens/AppContext';
import { AppNavigator } from './screens/root/AppNavigator';
import { ErrorBoundary } from './screens/root/ErrorBoundary';
import { Snackbars } from './screens/root/Snackbars';
import { ThemeProvider } from './screens/root/ThemeProvider';

export function App({ services }: { services: Services }) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const { settings, linkInput, batch } = context.stores;
  const areSettingsLoaded = useStore(settings, (state) => state.isLoaded);

  useEffect(() => {
    void settings.getState().loadSettings();
  }, [settings]);

  // Android can recreate the activity in a live process. The old stores then have no screen.
  useEffect(() => () => batch.getState().cancelBatch(), [batch]);

  // The launch screen covers this wait, so the first frame already has the chosen theme.
  if (!areSettingsLoaded) {
    return null;
  }
  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            {/* Home renders the field's text, which may be what caused the error. */}
            <ErrorBoundary onReset={() => linkInput.getState().setFieldText('')}>
              <AppNavigator />
            </ErrorBoundary>
            <Snackbars />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
