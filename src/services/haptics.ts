import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface Haptics {
  playSuccess(): void;
  playSelection(): void;
}

export const deviceHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playSelection: () => void selectionAsync(),
};
