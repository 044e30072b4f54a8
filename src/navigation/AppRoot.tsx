import { loadAsync as loadFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';

import { RootNavigator } from './RootNavigator';
import { ToastHost } from '../components/toast';
import { ErrorScreen } from '../screens/error/ErrorScreen';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { loadLanguage } from '../store/language/thunks';
import { startApp } from '../store/session/thunks';
import { subscribeToDeviceEvents } from '../store/subscribeToDeviceEvents';
import { fontAssets } from '../theme/fontAssets';

/** A retry after an error mounts `AppLoader` again, which reloads the user's data. */
export function AppRoot() {
  return (
    <>
      <StatusBar style="light" />
      <ErrorBoundary FallbackComponent={ErrorScreen}>
        <AppLoader />
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}

/** Keeps the splash screen until the language, the fonts and the user's data are loaded. */
function AppLoader() {
  const dispatch = useAppDispatch();
  const { hideSplashScreen } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => dispatch(subscribeToDeviceEvents()), [dispatch]);

  useEffect(() => {
    const appStart = dispatch(loadLanguage()).then(() => dispatch(startApp()));
    const fontLoading = loadFonts(fontAssets);
    // The error screen needs the fonts too.
    appStart
      .finally(() => fontLoading)
      .then(() => setIsLoaded(true), showBoundary)
      .finally(hideSplashScreen);
  }, [dispatch, hideSplashScreen, showBoundary]);

  return isLoaded ? <RootNavigator /> : null;
}
