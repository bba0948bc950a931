import { Stack } from "expo-router";
import type { ReactElement } from "react";

const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** For a screen with its own horizontal drag, which iOS would otherwise take as Back. The edge swipe still works. */
export function DisableFullScreenBackSwipe(): ReactElement {
  return <Stack.Screen options={SCREEN_OPTIONS} />;
}
