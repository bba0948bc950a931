import { useEffect, useState } from "react";
import { Easing, useDerivedValue, useReducedMotion, withTiming, type DerivedValue } from "react-native-reanimated";
import type { SeekablePlayback } from "../../../components/formations/AnimationScrubber";
import { useLoopClock } from "../../../components/formations/useLoopClock";
import type { Timeline } from "../../../core/formations/motion/createTimeline";
import { clamp } from "../../../core/formations/vectors";
import { FINAL_HOLD_MS, getNextPointTime, getPreviousPointTime } from "../core/pacing";

const STEP_FORWARD_DURATION_MS = 900;

export interface RehearsalPlayback extends SeekablePlayback {
  /** The position in the timeline. */
  timeMs: DerivedValue<number>;
  /** The fraction of the working time that has passed. */
  progress: DerivedValue<number>;
  workingTimeMs: number;
  isPlaying: boolean;
  play: () => void;
  stepForward: () => void;
  stepBack: () => void;
}

interface PlaybackState {
  isPlaying: boolean;
  /** The move to a point that the user stepped to. */
  move?: { fromMs: number; toMs: number };
}

/** Loops the timeline on the UI thread. Under reduced motion it starts paused on the first point. */
export function useRehearsalPlayback(timeline: Timeline): RehearsalPlayback {
  const { durationMs } = timeline;
  const workingTimeMs = durationMs - FINAL_HOLD_MS;
  const isMotionReduced = useReducedMotion();
  const [{ isPlaying, move }, setState] = useState<PlaybackState>(
    isMotionReduced
      ? { isPlaying: false, move: { fromMs: 0, toMs: getNextPointTime(timeline, 0) } }
      : { isPlaying: true },
  );
  const clockMs = useLoopClock(durationMs, isPlaying);
  const timeMs = useDerivedValue(() => clockMs.get() % durationMs);

  // This effect follows the clock's own, whose cleanup would cancel the move.
  useEffect(() => {
    if (!move) return;
    const isAnimated = move.toMs > move.fromMs && !isMotionReduced;
    clockMs.set(isAnimated ? move.fromMs : move.toMs);
    if (isAnimated) clockMs.set(withTiming(move.toMs, { duration: STEP_FORWARD_DURATION_MS, easing: Easing.linear }));
  }, [clockMs, move, isMotionReduced]);

  const stepTo = (getPointTime: typeof getNextPointTime): void => {
    const fromMs = move?.toMs ?? clockMs.get() % durationMs;
    setState({ isPlaying: false, move: { fromMs, toMs: getPointTime(timeline, fromMs) } });
  };

  return {
    timeMs,
    progress: useDerivedValue(() => Math.min(1, timeMs.get() / workingTimeMs)),
    workingTimeMs,
    isPlaying,
    play: () => setState({ isPlaying: true }),
    pause: () => setState({ isPlaying: false }),
    seek: (progress) => {
      "worklet";
      clockMs.set(clamp(progress, 0, 1) * workingTimeMs);
    },
    stepForward: () => stepTo(getNextPointTime),
    stepBack: () => stepTo(getPreviousPointTime),
  };
}
