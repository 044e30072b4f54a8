import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useSheetState } from './sheets/useSheetState';
import { useRootNavigation } from '../../navigation/routes';

/** Holds back the header's button, Android back and the iOS swipe until the user confirms. */
export function useLeaveGuard(hasUnsavedWork: boolean) {
  const navigation = useRootNavigation();
  const leaveSheet = useSheetState<NavigationAction>();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else leaveSheet.open(action);
  });

  /** Dispatches `action` without asking, at most once. */
  function leaveScreen(action: NavigationAction) {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    leaveSheet.close();
    navigation.dispatch(action);
  }

  return { leaveSheet, leaveScreen };
}
