import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from './adapters/context';
import { queryClient, subscribeToDeviceState } from './api/queryClient';
import { CrashScreen } from './components/CrashScreen';
import { Toast, iconFontAssets } from './components/ui';
import { useSessionRestoration } from './features/auth/useSessionRestoration';
import { RootNavigator } from './navigation/RootNavigator';
import { fontAssets, paperTheme } from './theme';

export const BUNDLED_FONT_SOURCES = { ...fontAssets, ...iconFontAssets };

SplashScreen.preventAutoHideAsync();

function AppContent({ apiUrl, fontSources, onReady }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isSessionRestored = useSessionRestoration(apiUrl);
  if (!isSessionRestored || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <>
      <StatusBar style="dark" />
      <RootNavigator onReady={onReady} />
      <Toast />
    </>
  );
}

/**
 * @param {object} props
 * @param {string} props.apiUrl
 * @param {string} props.miniAppUrl
 * @param {import('./adapters/context').Adapters} props.adapters
 * @param {Record<string, import('expo-font').FontSource>} [props.fontSources]
 * @param {() => void} [props.hideSplash]
 */
export function App({
  apiUrl,
  miniAppUrl,
  adapters,
  fontSources = BUNDLED_FONT_SOURCES,
  hideSplash = SplashScreen.hide,
}) {
  const contextValue = useMemo(() => ({ ...adapters, miniAppUrl }), [adapters, miniAppUrl]);
  useEffect(subscribeToDeviceState, []);

  function handleCrash(error) {
    hideSplash();
    adapters.crashReporter.reportError(error);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider theme={paperTheme}>
          <AdaptersContext value={contextValue}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={handleCrash}>
                <AppContent apiUrl={apiUrl} fontSources={fontSources} onReady={hideSplash} />
              </ErrorBoundary>
            </QueryClientProvider>
          </AdaptersContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
