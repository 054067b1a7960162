import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { loadAsync, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { useReminderScheduler } from '#features/reminders';
import { ConfirmProvider } from '#shared/components';
import { ServicesContext } from '#shared/services';
import { surfaces } from '#shared/theme';
import { ErrorBoundary } from './ErrorBoundary.jsx';
import { RootNavigator } from './navigation/RootNavigator.jsx';
import { createAppStore } from './store.js';

const FONTS = { IBMPlexMono_500Medium, IBMPlexMono_600SemiBold };

// Started here so that loading overlaps the first render. `useFonts` reports the outcome.
loadAsync(FONTS).catch(() => {});

/** `services` comes from the entry point; src/shared/services has the interfaces. */
export function App({ services }) {
  const [store] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  return (
    <View style={surfaces.page}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ErrorBoundary>
                <ConfirmProvider>{(areFontsLoaded || fontError) && <RootNavigator />}</ConfirmProvider>
                <ReminderScheduler />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </View>
  );
}

// A component of its own, because the hook renders again whenever a session changes.
function ReminderScheduler() {
  useReminderScheduler();
  return null;
}
