import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppThemeProvider } from './components/AppThemeProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { HomeRelationshipsProvider } from './components/people/HomeRelationshipsProvider';
import { SnackbarProvider } from './components/SnackbarProvider';
import { followLanguageSetting } from './i18n/followLanguageSetting';
import { i18n } from './i18n/i18n';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services/Services';
import { createStores } from './stores/createStores';
import { StoresProvider } from './stores/StoresContext';
import { BUNDLED_FONTS } from './theme/typography';

// The splash screen stays until the first screen is drawn in the stored theme and language.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  readonly services: Services;
}

export function App({ services }: AppProps): ReactNode {
  const [stores] = useState(() => createStores(services));
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...BUNDLED_FONTS, ...Ionicons.font });

  useEffect(() => {
    const subscription = stores.loadPersistedState().then(() => {
      const unsubscribe = followLanguageSetting(stores.settings, services.locale);
      setIsStateLoaded(true);
      return unsubscribe;
    });
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }, [stores, services]);

  // The OS can end a background app without notice.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      () => void stores.savePersistedState(),
    );
    return () => subscription.remove();
  }, [stores]);

  if (!isStateLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StoresProvider stores={stores} services={services}>
            <HomeRelationshipsProvider>
              <AppThemeProvider>
                <SnackbarProvider>
                  <ErrorBoundary>
                    <AppNavigator />
                  </ErrorBoundary>
                </SnackbarProvider>
              </AppThemeProvider>
            </HomeRelationshipsProvider>
          </StoresProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
