// First, because form schemas translate their messages when they load.
import './src/i18n';

import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Adapters } from './src/adapters';
import { StartupGate } from './src/components/common/StartupGate';
import { ToastHost } from './src/components/common/ToastHost';
import { navigationTheme, paperTheme } from './src/constants/libraryThemes';
import { AdaptersContext } from './src/contexts/AdaptersContext';
import { navigationRef } from './src/navigation/navigationRef';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createQueryClient } from './src/services/queryClient';
import { createStore } from './src/store';

interface AppProps {
  adapters: Adapters;
  /** Base URL of the Wellnear server. */
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() => createStore({ adapters, queryClient }, apiUrl));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <StoreProvider store={store}>
            <QueryClientProvider client={queryClient}>
              <StartupGate>
                <NavigationContainer ref={navigationRef} theme={navigationTheme}>
                  <PaperProvider theme={paperTheme}>
                    <RootNavigator />
                  </PaperProvider>
                </NavigationContainer>
                <ToastHost />
              </StartupGate>
            </QueryClientProvider>
          </StoreProvider>
        </AdaptersContext>
        <StatusBar style="light" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
