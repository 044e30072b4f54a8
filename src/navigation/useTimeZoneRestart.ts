import { useEffect } from 'react';
import { AppState } from 'react-native';

import { navigationRef } from './navigationRef';
import { useServices } from '../services/ServicesContext';

/** The screens on which a restart loses no revision, selection or typed message. */
const RESTARTABLE_ROUTES = ['Today', 'Memorized', 'Progress', 'Settings', 'Prayer'];

/** Restarts the app when it returns to the foreground in another time zone. */
export function useTimeZoneRestart(): void {
  const { locale } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active' || !locale.isTimeZoneStale()) return;
      const route = navigationRef.getCurrentRoute();
      if (route && RESTARTABLE_ROUTES.includes(route.name)) {
        locale.restartApp(locale.getLayoutDirection()).catch(console.warn);
      }
    });
    return () => subscription.remove();
  }, [locale]);
}
