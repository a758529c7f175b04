import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const FEELS = {
  tick: () => selectionAsync(),
  right: () => impactAsync(ImpactFeedbackStyle.Light),
  wrong: () => notificationAsync(NotificationFeedbackType.Warning),
  success: () => notificationAsync(NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export type Feel = keyof typeof FEELS;

export function vibrate(feel: Feel): void {
  // A device without a motor is no fault.
  FEELS[feel]().catch(() => undefined);
}
