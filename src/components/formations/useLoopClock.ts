import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

/**
 * Milliseconds that advance on the UI thread while `isRunning` and the screen is focused. The position in the loop is
 * the value modulo `durationMs`. It ignores reduced motion, so that Play still works: the caller decides on autoplay.
 */
export function useLoopClock(durationMs: number, isRunning: boolean): SharedValue<number> {
  const timeMs = useSharedValue(0);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isRunning || !isFocused) return;
    const options = { duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    timeMs.set(withRepeat(withTiming(timeMs.get() + durationMs, options), -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(timeMs);
  }, [timeMs, durationMs, isRunning, isFocused]);
  return timeMs;
}
