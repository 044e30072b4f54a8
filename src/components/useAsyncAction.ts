import { useRef, useState } from 'react';

type ActionStatus = 'idle' | 'pending' | 'failed';

/** Tracks an action that a control starts. A call of `run` is ignored while another is pending. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [status, setStatus] = useState<ActionStatus>('idle');
  // A double tap can arrive before the render that follows setStatus.
  const isPendingRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action(...args);
      setStatus('idle');
    } catch (error) {
      console.warn(error);
      setStatus('failed');
    } finally {
      isPendingRef.current = false;
    }
  }

  /** Clears a failure, so that a sheet does not show it when it opens again. */
  function reset(): void {
    if (!isPendingRef.current) setStatus('idle');
  }

  return { run, reset, isPending: status === 'pending', hasFailed: status === 'failed' };
}
