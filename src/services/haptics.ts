import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  pickUp(): void;
  success(): void;
  error(): void;
}

export const expoHaptics: Haptics = {
  pickUp: () => void impactAsync(),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  error: () => void notificationAsync(NotificationFeedbackType.Error),
};
