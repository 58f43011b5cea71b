import 'i18n/pluralRules';
import {useState, type ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ToastHost} from 'components/Toast';
import {createAppStore} from 'data/store';
import {RootNavigator} from 'navigation/RootNavigator';
import {CrashBoundary} from 'providers/CrashBoundary';
import {PreferencesProvider} from 'providers/PreferencesProvider';
import {ReminderScheduler} from 'providers/ReminderScheduler';
import {StorageGate} from 'providers/StorageGate';
import {SyncProvider} from 'providers/SyncProvider';
import {ServicesContext} from 'services/ServicesContext';
import type {AppServices} from 'services/types';
import {paperTheme} from 'theme/libraryThemes';
import {colors} from 'theme/tokens';

export function App({services}: {services: AppServices}): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PreferencesProvider>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <PaperProvider theme={paperTheme}>
                <StatusBar barStyle="light-content" />
                <StorageGate>
                  <ReminderScheduler />
                  <SyncProvider store={store}>
                    <CrashBoundary>
                      <RootNavigator />
                    </CrashBoundary>
                  </SyncProvider>
                </StorageGate>
                <ToastHost />
              </PaperProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PreferencesProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
