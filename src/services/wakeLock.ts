import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface WakeLock {
  /** Keeps the screen on. Returns the function that releases this lock. */
  acquire(): () => void;
}

let lockCount = 0;

export const deviceWakeLock: WakeLock = {
  acquire() {
    lockCount += 1;
    // A release fails once Android has destroyed the activity, and blocks each later activation.
    deactivateKeepAwake().catch(console.warn);
    activateKeepAwakeAsync().catch(console.warn);
    return () => {
      lockCount -= 1;
      if (lockCount === 0) deactivateKeepAwake().catch(console.warn);
    };
  },
};
