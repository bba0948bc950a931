import { useState } from "react";
import { useDerivedValue, useReducedMotion } from "react-native-reanimated";
import type { SeekablePlayback } from "../../../components/formations/AnimationScrubber";
import { useLoopClock } from "../../../components/formations/useLoopClock";
import { clamp } from "../../../core/formations/vectors";

const HOLD_DURATION_MS = 900;
const INTER_DURATION_MS = 3200;
const LOOP_DURATION_MS = INTER_DURATION_MS + 2 * HOLD_DURATION_MS;

export interface InterPlayback extends SeekablePlayback {
  /** The progress at the latest pause, for screen readers; undefined while playing. */
  pausedProgress: number | undefined;
  play: () => void;
}

function getProgress(timeMs: number): number {
  "worklet";
  return clamp(((timeMs % LOOP_DURATION_MS) - HOLD_DURATION_MS) / INTER_DURATION_MS, 0, 1);
}

/** Loops an inter with a hold on each formation. Under reduced motion it starts paused. */
export function useInterPlayback(): InterPlayback {
  const [pausedProgress, setPausedProgress] = useState(useReducedMotion() ? 0 : undefined);
  const timeMs = useLoopClock(LOOP_DURATION_MS, pausedProgress === undefined);
  return {
    progress: useDerivedValue(() => getProgress(timeMs.get())),
    pausedProgress,
    play: () => setPausedProgress(undefined),
    pause: () => setPausedProgress(getProgress(timeMs.get())),
    seek: (progress) => {
      "worklet";
      timeMs.set(HOLD_DURATION_MS + clamp(progress, 0, 1) * INTER_DURATION_MS);
    },
  };
}
