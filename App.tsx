import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Timekeeper } from './src/components/shell/Timekeeper';
import { FONTS } from './src/constants/typography';
import { ServicesContext } from './src/context/services';
import { usePalette } from './src/hooks/useTheme';
import { Gates } from './src/navigation/Gates';
import { CrashScreen } from './src/screens/CrashScreen';
import { createStore } from './src/store/createStore';
import type { Services } from './src/types/services';

export function App({ services }: { services: Services }) {
  const [store, setStore] = useState(() => createStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { page } = usePalette();

  // The splash screen stays up until something is drawn.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <StatusBar style="auto" />
              <Timekeeper />
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={error => services.crashReporter.record(error)}>
                <Gates onReload={() => setStore(createStore(services))} />
              </ErrorBoundary>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
