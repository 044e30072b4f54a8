import { deviceWakeLock } from './wakeLock';

/** Follows expo-keep-awake on Android, whose state outlives the activity that has the flag. */
const mockNative = {
  isActivated: false,
  activity: null as { keepsScreenOn: boolean } | null,
};

jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    if (!mockNative.isActivated) mockNative.activity!.keepsScreenOn = true;
    mockNative.isActivated = true;
  },
  async deactivateKeepAwake() {
    if (!mockNative.activity) throw new Error('The current activity is no longer available');
    mockNative.activity.keepsScreenOn = false;
    mockNative.isActivated = false;
  },
}));

beforeEach(() => {
  mockNative.activity = { keepsScreenOn: false };
});

test('the screen stays on until the last lock is released', () => {
  const releaseFirstLock = deviceWakeLock.acquire();
  const releaseSecondLock = deviceWakeLock.acquire();

  releaseFirstLock();
  expect(mockNative.activity).toEqual({ keepsScreenOn: true });

  releaseSecondLock();
  expect(mockNative.activity).toEqual({ keepsScreenOn: false });
});

test('a lock works in a new activity after a release failed in the old one', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const releaseOldLock = deviceWakeLock.acquire();
  mockNative.activity = null;
  releaseOldLock();
  mockNative.activity = { keepsScreenOn: false };

  const releaseNewLock = deviceWakeLock.acquire();

  expect(mockNative.activity).toEqual({ keepsScreenOn: true });
  releaseNewLock();
});
