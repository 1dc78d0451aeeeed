import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

const HAPTICS = {
  select: () => impactAsync(ImpactFeedbackStyle.Light),
  capture: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** @param {"select" | "capture" | "success" | "warning" | "error"} kind */
export function playHaptic(kind) {
  HAPTICS[kind]();
}
