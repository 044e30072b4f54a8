import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n/i18n';

const CHANNEL_ID = 'reminders';

/** Local notifications. None is shown while the app is in the foreground. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still may. Returns whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** `time` is in epoch milliseconds, and must be in the future. */
  schedule(time: number, text: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls `listener` for each tap on a notification. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}

export const deviceNotifier: Notifier = {
  hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows the prompt only for an app that has a channel.
    await saveChannel();
    const options = { ios: { allowAlert: true, allowSound: true } };
    return isGranted(await Notifications.requestPermissionsAsync(options));
  },

  async schedule(time, text) {
    await saveChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title: i18n.t('reminders.notification.title'), body: text, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};

function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

/** Creates Android's channel, or renames it in the current language. */
async function saveChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
