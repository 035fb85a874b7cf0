import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
} as const;

/** A short vibration. A phone that cannot vibrate does nothing. */
export function buzz(kind: keyof typeof FEEDBACK): void {
  Haptics.notificationAsync(FEEDBACK[kind]).catch(() => {});
}
