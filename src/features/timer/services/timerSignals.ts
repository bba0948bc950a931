import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Vibration } from "react-native";

const EXPIRY_VIBRATION_MS = 700;

/** After time ends, a user who is still tapping in rhythm must reach no control for this long. */
export const TAP_GUARD_MS = 1000;

// A phone without a haptic engine rejects these calls, and the screen shows the same events.
export function signalTap(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}

export function signalExpiry(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
  // Haptics are off in iOS Low Power Mode, and faint on Android.
  Vibration.vibrate(EXPIRY_VIBRATION_MS);
}
