import { useCallback, useId, useSyncExternalStore } from 'react';
import type { View } from 'react-native';

let ownerId: string | null = null;
const listeners = new Set<() => void>();

function setOwnerId(id: string | null): void {
  ownerId = id;
  listeners.forEach((listener) => listener());
}

function subscribeToOwner(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Delays a modal until no other is presented: iOS drops a second modal, and never retries it.
 * The modal holds the lock while the view with `contentRef` is mounted.
 */
export function useModalLock(isRequested: boolean) {
  const id = useId();
  const canPresent = useSyncExternalStore(
    subscribeToOwner,
    () => isRequested && (ownerId === null || ownerId === id),
  );
  const contentRef = useCallback(
    (view: View | null) => {
      if (view && ownerId === null) setOwnerId(id);
      if (!view && ownerId === id) setOwnerId(null);
    },
    [id],
  );
  return { canPresent, contentRef };
}
