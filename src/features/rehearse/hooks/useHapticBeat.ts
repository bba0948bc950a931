import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect, useRef } from "react";

/** One beat each time `score` rises while `isEnabled`. */
export function useHapticBeat(score: number, isEnabled: boolean): void {
  const previousScore = useRef(score);
  useEffect(() => {
    // A phone without a haptic engine rejects the call, and the screen shows the point anyway.
    if (isEnabled && score > previousScore.current) impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
    previousScore.current = score;
  }, [score, isEnabled]);
}
