import type { Notifier } from '../../src/services/notifier';

/** Records what the app schedules, and shows nothing. */
export class FakeNotifier implements Notifier {
  scheduledNotifications: { time: number; text: string }[] = [];
  permissionRequestCount = 0;
  isPermissionGranted = true;
  private readonly tapListeners = new Set<() => void>();

  async hasPermission() {
    return this.isPermissionGranted;
  }

  requestPermission() {
    this.permissionRequestCount += 1;
    return this.hasPermission();
  }

  async schedule(time: number, text: string) {
    this.scheduledNotifications.push({ time, text });
  }

  async cancelAll() {
    this.scheduledNotifications = [];
  }

  subscribeToTaps(listener: () => void) {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  tapNotification() {
    this.tapListeners.forEach((listener) => listener());
  }
}
