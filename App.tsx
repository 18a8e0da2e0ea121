import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Dimensions, useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppStoreContext, useAppState } from '@/hooks/useAppStore';
import { useLifecycle } from '@/hooks/useLifecycle';
import { Stage } from '@/navigation/Stage';
import { Crash } from '@/screens/launch/Crash';
import { Splash } from '@/screens/launch/Splash';
import { device } from '@/services/device';
import { allowRotation } from '@/services/orientation';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { font, size } from '@/theme/tokens';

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

function Launch() {
  const [hasFonts, fontError] = useFonts(FONTS);
  const isLoaded = useAppState((state) => state.isLoaded);
  return isLoaded && (hasFonts || fontError) ? <Stage /> : <Splash />;
}

function App({ store }: { store: AppStore }) {
  useLifecycle(store);
  usePortraitOnPhones();
  return (
    <AppStoreContext value={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ErrorBoundary FallbackComponent={Crash} onReset={store.actions.signOut}>
          <Launch />
        </ErrorBoundary>
      </SafeAreaProvider>
    </AppStoreContext>
  );
}

/** Starts reading the data and the fonts, so that neither waits for React's first render. */
export function startApp() {
  const store = createAppStore(device);
  void store.actions.load();
  loadAsync(FONTS).catch(console.warn);
  return function Root() {
    return <App store={store} />;
  };
}
