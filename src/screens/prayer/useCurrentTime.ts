import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/ServicesContext';

/** Returns epoch milliseconds, updated each minute and when the app returns to the foreground. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateTime = () => setNow(clock.now());
    const unsubscribeFromClock = clock.subscribeToMinutes(updateTime);
    const appStateSubscription = AppState.addEventListener('change', updateTime);
    return () => {
      unsubscribeFromClock();
      appStateSubscription.remove();
    };
  }, [clock]);

  return now;
}
