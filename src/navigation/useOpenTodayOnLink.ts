import { useEffect } from 'react';
import { Linking } from 'react-native';

import { openToday } from './navigationRef';

const TODAY_LINK_PATTERN = /^dawr:\/\/today\/?$/i;

/** Handles a widget's link while the app runs. A cold start opens Today by default. */
export function useOpenTodayOnLink(): void {
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (TODAY_LINK_PATTERN.test(url)) openToday();
    });
    return () => subscription.remove();
  }, []);
}
