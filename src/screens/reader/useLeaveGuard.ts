import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useRootNavigation } from '../../navigation/routes';

/** Holds back the header's button, Android back and the iOS swipe until the user confirms. */
export function useLeaveGuard(hasUnsavedWork: boolean) {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function leaveWith(action: NavigationAction) {
    if (isLeaveAllowedRef.current) return;
    isLeaveAllowedRef.current = true;
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return {
    isAsking: blockedAction !== undefined,
    requestLeave: navigation.goBack,
    /** Dispatches a navigation action without asking. */
    leaveWith,
    confirmLeave: () => blockedAction && leaveWith(blockedAction),
    cancelLeave: () => setBlockedAction(undefined),
  };
}
