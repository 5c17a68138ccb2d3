import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { configureApi } from './src/api/client';
import { watchConnection } from './src/api/connection';
import { QueryProvider } from './src/api/QueryProvider';
import { watchRevocations } from './src/api/revocation';
import { ErrorBoundary, OverlayHost } from './src/components/ui';
import { AdaptersContext } from './src/context/adapters';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useAreDraftsRestored } from './src/stores/drafts';
import { usePreferences } from './src/stores/preferences';
import { restoreSession, useSession } from './src/stores/session';
import { colors, fontAssets } from './src/theme';

SplashScreen.preventAutoHideAsync();

export function App({ adapters }) {
  const { SafeAreaProvider } = adapters;
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSession((session) => session.status !== 'idle');
  const arePreferencesRestored = usePreferences((preferences) => preferences.isRestored);
  const areDraftsRestored = useAreDraftsRestored();
  const isRestored = isSessionRestored && arePreferencesRestored && areDraftsRestored;
  const isReady = (areFontsLoaded || Boolean(fontError)) && isRestored;

  useEffect(() => {
    configureApi(adapters);
    restoreSession(adapters.tokenStorage);
    return watchConnection(adapters.apiUrl);
  }, [adapters]);

  useEffect(watchRevocations, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <AdaptersContext value={adapters}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <ErrorBoundary>
              <QueryProvider>
                <RootNavigator />
              </QueryProvider>
              <OverlayHost />
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
