import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeRecorder } from './audio/createFakeRecorder';
import { updateDevSettings } from './devSettings';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeFileStore } from './files/createFakeFileStore';
import { fakeSharing } from './files/fakeSharing';
import { fakeLocale } from './language/fakeLocale';
import { fakeCompass } from './prayer/fakeCompass';
import { fakeWidgets } from './prayer/fakeWidgets';
import { FakeBrowserNotifier } from './reminders/FakeBrowserNotifier';
import type { Services } from '../src/services/services';

/** Returns a fake for each capability that a browser lacks. */
export function createBrowserFakes(): Partial<Services> {
  return {
    haptics: { playSuccess: () => {}, playSelection: () => {} },
    // Acts as a user who grants every permission in the phone's settings and returns.
    openSystemSettings: () => {
      updateDevSettings({ deniedPermissions: [] });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    TimePicker: FakeTimePicker,
    notifier: new FakeBrowserNotifier(),
    fileStore: createFakeFileStore(),
    sharing: fakeSharing,
    recorder: createFakeRecorder(),
    secureStore: AsyncStorage,
    compass: fakeCompass,
    locale: fakeLocale,
    widgets: fakeWidgets,
    wakeLock: { acquire: () => () => {} },
  };
}
