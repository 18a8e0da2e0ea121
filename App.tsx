import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Dimensions, useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppStoreContext, useAppState } from './src/hooks/useAppStore';
import { useLifecycle } from './src/hooks/useLifecycle';
import { Navigation } from './src/navigation/Navigation';
import { Crash } from './src/screens/launch/Crash';
import { LoadFault } from './src/screens/launch/LoadFault';
import { Splash } from './src/screens/launch/Splash';
import { deviceClock } from './src/services/clock';
import { deviceCrypto } from './src/services/crypto';
import { allowRotation } from './src/services/orientation';
import { deviceSecrets } from './src/services/secrets';
import { deviceStorage } from './src/services/storage';
import { createAppStore } from './src/store/createAppStore';
import { font, size } from './src/theme/tokens';

const FONTS = { [font.medium]: Inter_500Medium, [font.bold]: Inter_700Bold };

function usePortraitOnPhones() {
  // A folding phone changes its screen while the app runs.
  useWindowDimensions();
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= size.tablet;
  useEffect(() => {
    allowRotation(isTablet).catch(console.warn);
  }, [isTablet]);
}

function Stage() {
  const [hasFonts, fontError] = useFonts(FONTS);
  const isLoaded = useAppState((state) => state.isLoaded);
  const fault = useAppState((state) => state.fault);
  if (!isLoaded || !(hasFonts || fontError)) return <Splash />;
  return fault ? <LoadFault fault={fault} /> : <Navigation />;
}

export function App() {
  const [store] = useState(() =>
    createAppStore({
      storage: deviceStorage,
      secrets: deviceSecrets,
      crypto: deviceCrypto,
      clock: deviceClock,
    }),
  );
  useLifecycle(store);
  usePortraitOnPhones();
  return (
    <AppStoreContext value={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ErrorBoundary FallbackComponent={Crash} onReset={store.actions.signOut}>
          <Stage />
        </ErrorBoundary>
      </SafeAreaProvider>
    </AppStoreContext>
  );
}
