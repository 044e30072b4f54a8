import { updateDevSettings } from './devSettings';
import { FakeTimePicker } from './FakeTimePicker';
import type { Services } from '../src/services/services';
import { FakeBrowserNotifier } from './reminders/FakeBrowserNotifier';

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
    wakeLock: { acquire: () => () => {} },
  };
}
