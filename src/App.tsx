import { useSelector } from '@legendapp/state/react';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './contexts/AppProviders';
import { StartupFailureScreen } from './screens/StartupFailureScreen';
import { reportError } from './services/reportError';
import type { Services } from './services/types';
import { fontAssets } from './theme/fontAssets';
import type { DeviceViews } from './types/deviceViews';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('../app');

interface AppProps {
  services: Services;
  views: DeviceViews;
}

export function App({ services, views }: AppProps) {
  const startup = useSelector(services.startup$);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // The app is usable in the system font, so a font failure does not hold it back.
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (fontError) reportError('loading fonts', fontError);
  }, [fontError]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppProviders services={services} views={views}>
        {startup.status === 'failed' ? (
          <SafeAreaProvider>
            <StartupFailureScreen detail={startup.message} />
          </SafeAreaProvider>
        ) : (
          <ExpoRoot context={routes} />
        )}
      </AppProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
