import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {
  persistOptions,
  queryClient,
  refreshRestoredQueries,
} from './src/api/queryClient';
import {Overlays} from './src/components/feedback/Overlays';
import {RootNavigator} from './src/navigation/RootNavigator';
import {AppLockGate} from './src/screens/settings/AppLockGate';
import {ServicesContext} from './src/services/context';
import type {Services} from './src/services/types';
import {connectServices, loadPreferredLanguage} from './src/startup';
import {persistor, store} from './src/store';
import {ThemeProvider} from './src/theme/ThemeProvider';

export const App = ({services}: {services: Services}) => {
  // Runs once, before any child can send a request.
  useState(() => connectServices(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor} onBeforeLift={loadPreferredLanguage}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={refreshRestoredQueries}>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <ThemeProvider>
                    <RootNavigator />
                    <AppLockGate />
                    <Overlays />
                  </ThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </PersistQueryClientProvider>
        </PersistGate>
      </StoreProvider>
    </ServicesContext>
  );
};

const styles = StyleSheet.create({root: {flex: 1}});
