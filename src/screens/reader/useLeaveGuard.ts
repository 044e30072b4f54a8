import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useSheetItem } from '../../components/useSheetItem';
import { useRootNavigation } from '../../navigation/routes';

/** Blocks the header's button, Android back and the iOS swipe until the user confirms. */
export function useLeaveGuard(hasUnsavedWork: boolean) {
  const navigation = useRootNavigation();
  const { item: blockedAction, open: openSheet, sheetProps } = useSheetItem<NavigationAction>();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else openSheet(action);
  });

  /** Dispatches `action` without asking, at most once. */
  function leaveScreen(action: NavigationAction) {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    sheetProps.onClose();
    navigation.dispatch(action);
  }

  return {
    leaveScreen,
    /** Null unless an action is blocked. */
    leaveSheetProps: blockedAction && {
      ...sheetProps,
      onConfirm: () => leaveScreen(blockedAction),
    },
  };
}
