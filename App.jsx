import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS } from './assets/theme/fonts';
import ErrorBoundary from './components/data/ErrorBoundary';
import ToastOutlet from './components/ui/ToastOutlet';
import { EntitlementProvider } from './hooks/useEntitlement';
import { ServiceContext } from './hooks/useServiceContext';
import { useStartup } from './hooks/useStartup';
import { TrainingDataProvider } from './hooks/useTrainingData';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/RecoveryScreen';
import RenderErrorScreen from './screens/RenderErrorScreen';
import { ThemeContext } from './utils/theme';
import { ToastProvider } from './utils/toast';

/** The whole app. `adapters` are its only access to the device: see docs/architecture.md. */
export default function App({ adapters }) {
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { result, error, retryStartup } = useStartup(adapters);

  // The splash screen covers this wait. After a font error, text uses the system font.
  if (!(areFontsLoaded || fontError) || !(result || error)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <ToastProvider>
            <StatusBar style="light" />
            {error ? (
              <RecoveryScreen adapters={adapters} error={error} onRetry={retryStartup} />
            ) : (
              <ServiceContext value={result.context}>
                <EntitlementProvider initialCache={result.entitlementCache}>
                  <TrainingDataProvider initialData={result.trainingData}>
                    <ErrorBoundary Fallback={RenderErrorScreen}>
                      <RootNavigator />
                    </ErrorBoundary>
                  </TrainingDataProvider>
                </EntitlementProvider>
              </ServiceContext>
            )}
            <ToastOutlet />
          </ToastProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
