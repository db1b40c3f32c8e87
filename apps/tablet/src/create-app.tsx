import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_500Medium } from '@expo-google-fonts/heebo/500Medium';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { createStore, Provider, useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SignInScreen } from './features/account/sign-in-screen';
import { EntitlementGate } from './features/billing/entitlement-gate';
import { accountAtom, membershipAtom } from './features/session';
import { restorePreferences } from './features/session/restore-preferences';
import { SessionProvider } from './features/session/session-provider';
import { SyncProvider } from './features/sync/sync-provider';
import { AppNavigator } from './navigation/app-navigator';
import { ServicesContext, type AppServices } from './services';
import { DarkModeContext, DatePickerContext, DirectionView, useColors, WindowOverlayContext } from './ui';

function AppContent(): ReactNode {
  const colors = useColors();
  const account = useAtomValue(accountAtom);
  const membership = useAtomValue(membershipAtom);
  return (
    <DirectionView style={{ flex: 1, backgroundColor: colors.background }}>
      {account === null || membership === null ? (
        <SignInScreen />
      ) : (
        // The key discards all state when the user or the company changes.
        <SessionProvider key={membership.memberId} user={account.user} membership={membership}>
          <SyncProvider>
            <EntitlementGate>
              <AppNavigator />
            </EntitlementGate>
          </SyncProvider>
        </SessionProvider>
      )}
    </DirectionView>
  );
}

/** Returns the root component. Everything outside the app's own code reaches it through `services`. */
export function createApp(services: AppServices): () => ReactNode {
  const store = createStore();
  const pendingPreferences = restorePreferences(store, services);

  return function App() {
    const colorScheme = useColorScheme();
    const [areFontsLoaded, fontError] = useFonts({ Heebo_400Regular, Heebo_500Medium, Heebo_700Bold });
    const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
    useEffect(() => void pendingPreferences.finally(() => setArePreferencesLoaded(true)), []);
    if (!arePreferencesLoaded || (!areFontsLoaded && fontError === null)) return null;

    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <DarkModeContext value={colorScheme === 'dark'}>
            <SafeAreaProvider>
              <StatusBar style="auto" />
              <WindowOverlayContext value={services.WindowOverlay}>
                <DatePickerContext value={services.DatePicker}>
                  <AppContent />
                </DatePickerContext>
              </WindowOverlayContext>
            </SafeAreaProvider>
          </DarkModeContext>
        </Provider>
      </ServicesContext>
    );
  };
}
