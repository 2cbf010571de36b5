import './src/theme/global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { QuestionDialog, Toast } from 'components';
import { CalendarProvider } from 'context/CalendarContext';
import { FeedbackProvider } from 'context/FeedbackContext';
import { LanguageProvider } from 'context/LanguageContext';
import { SystemSurfacesProvider } from 'context/SystemSurfacesContext';
import { ServicesContext } from 'context/ServicesContext';
import { StoreProvider, useAppStore, useStored } from 'context/StoreContext';
import { TickProvider } from 'context/TickContext';
import { Navigation } from 'screens/Navigation';
import { TroubleScreen } from 'screens/trouble/TroubleScreen';

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider>
        <TickProvider>
          <LanguageProvider>
            <FeedbackProvider>
              <GestureHandlerRootView>
                <SafeAreaProvider>
                  <StatusBar style="auto" />
                  <SystemSurfacesProvider>
                    <Content />
                  </SystemSurfacesProvider>
                  <SplashController />
                  <QuestionDialog />
                  <Toast />
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </FeedbackProvider>
          </LanguageProvider>
        </TickProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function Content() {
  const { open } = useAppStore();
  const status = useStored((state) => state.status);
  const isOnboarded = useStored((state) => state.settings?.onboarded);

  if (status === 'opening') return null;
  if (status !== 'ready') return <TroubleScreen trouble={status} onRetry={open} />;
  return (
    <ErrorBoundary FallbackComponent={Crashed} resetKeys={[isOnboarded]}>
      <CalendarProvider>
        <Navigation />
      </CalendarProvider>
    </ErrorBoundary>
  );
}

/** Keeps the splash screen up until the first screen can be displayed with its icons. */
function SplashController() {
  const isOpening = useStored((state) => state.status === 'opening');
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isReady = !isOpening && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return null;
}

function Crashed({ resetErrorBoundary }) {
  return <TroubleScreen trouble="crashed" onRetry={resetErrorBoundary} />;
}
