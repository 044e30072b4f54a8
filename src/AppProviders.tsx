import { weakMapMemoize } from '@reduxjs/toolkit';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { ReduceMotionProvider } from './components/ReduceMotionProvider';
import { i18n } from './i18n/i18n';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { selectThemeName } from './store/appearance/slice';
import type { AppStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { ThemeContext } from './theme/ThemeContext';
import { themes } from './theme/themes';

/** A second persistor of the same store would never finish loading. */
const getPersistor = weakMapMemoize(persistStore);

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ReduceMotionProvider>
              <PersistGate persistor={getPersistor(store)}>
                <ThemeProvider>{children}</ThemeProvider>
              </PersistGate>
            </ReduceMotionProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function ThemeProvider({ children }: PropsWithChildren) {
  const themeName = useAppSelector(selectThemeName);
  return <ThemeContext value={themes[themeName]}>{children}</ThemeContext>;
}
