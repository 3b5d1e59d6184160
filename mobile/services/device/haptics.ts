import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** Does nothing on a device that cannot vibrate. */
export const buzz = (outcome: keyof typeof NotificationFeedbackType) =>
  void notificationAsync(NotificationFeedbackType[outcome]).catch(() => undefined);
