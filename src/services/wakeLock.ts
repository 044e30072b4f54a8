import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface WakeLock {
  /** Keeps the screen on. Returns the function that releases this lock. */
  acquire(): () => void;
}

export const deviceWakeLock: WakeLock = {
  acquire() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};
