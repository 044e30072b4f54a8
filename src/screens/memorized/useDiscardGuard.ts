import { CommonActions, type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRootNavigation } from '../../navigation/routes';

/** `confirmed` lasts until the confirmation sheet is hidden. */
type GuardStatus = 'editing' | 'confirming' | 'confirmed' | 'leaving';

/** Asks before any navigation, a swipe and Android back included, removes a changed screen. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useRootNavigation();
  const [status, setStatus] = useState<GuardStatus>('editing');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && status !== 'leaving', ({ data }) => {
    setBlockedAction(data.action);
    setStatus('confirming');
  });

  useEffect(() => {
    if (status === 'leaving') navigation.dispatch(blockedAction ?? CommonActions.goBack());
  }, [status, blockedAction, navigation]);

  function resumeEditing() {
    setBlockedAction(null);
    setStatus('editing');
  }

  return {
    /** Goes back without asking. */
    leaveScreen: () => setStatus('leaving'),
    sheetProps: {
      isVisible: status === 'confirming',
      onCancel: resumeEditing,
      onConfirm: () => setStatus('confirmed'),
      onHidden: () => setStatus((current) => (current === 'confirmed' ? 'leaving' : current)),
    },
  };
}
