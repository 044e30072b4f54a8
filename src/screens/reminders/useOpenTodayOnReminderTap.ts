import { useEffect } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';

/** Call it from the root stack's `Tabs` screen. A tap that starts the app opens Today anyway. */
export function useOpenTodayOnReminderTap(): void {
  const { notifier } = useServices();
  const navigation = useRootNavigation();
  useEffect(
    () => notifier.subscribeToTaps(() => navigation.popTo('Tabs', { screen: 'Today' })),
    [navigation, notifier],
  );
}
