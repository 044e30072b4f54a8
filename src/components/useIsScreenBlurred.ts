import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** False outside a navigator. While `isEnabled` is false, a navigation causes no render. */
export function useIsScreenBlurred(isEnabled: boolean): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      const unsubscribeFromBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribeToFocus,
    () => isEnabled && navigation?.isFocused() === false,
  );
}
