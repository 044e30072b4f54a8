import { useEffect } from 'react';
import { Linking } from 'react-native';

import { openToday } from './navigationRef';
import { useServices } from '../services/ServicesContext';

const TODAY_LINK_PATTERN = /^dawr:\/\/today\/?$/i;

/** Opens Today for a tap on a reminder or a widget. A cold start opens Today by default. */
export function useOpenTodayRequests(): void {
  const { notifier } = useServices();

  useEffect(() => notifier.subscribeToTaps(openToday), [notifier]);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (TODAY_LINK_PATTERN.test(url)) openToday();
    });
    return () => subscription.remove();
  }, []);
}
