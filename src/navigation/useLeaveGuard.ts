import { CommonActions, type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useRootNavigation } from './routes';

/** Blocks the header's button, Android back and the iOS swipe until the user confirms. */
export function useLeaveGuard(hasUnsavedWork: boolean) {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  /** Dispatches `action` without asking, at most once. */
  function leaveScreen(action: NavigationAction = CommonActions.goBack()) {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return {
    leaveScreen,
    /** For the `ConfirmSheet` that asks. */
    sheetProps: {
      isVisible: blockedAction !== undefined,
      onCancel: () => setBlockedAction(undefined),
      onConfirm: () => leaveScreen(blockedAction),
    },
  };
}
