import type { ReactElement } from "react";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { AnimationScrubber } from "../../../components/formations/AnimationScrubber";
import type { InterPlayback } from "../hooks/useInterPlayback";

const ACCESSIBILITY_STEP = 0.1;

export function InterScrubber({ playback }: { playback: InterPlayback }): ReactElement {
  const { progress, pausedProgress, pause, seek } = playback;
  const percentage = Math.round((pausedProgress ?? 0) * 100);

  function stepProgress(direction: 1 | -1): void {
    scheduleOnUI(() => {
      seek(progress.get() + direction * ACCESSIBILITY_STEP);
      scheduleOnRN(pause);
    });
  }

  return (
    <AnimationScrubber
      playback={playback}
      label="Position in the inter"
      value={percentage}
      maximum={100}
      valueText={pausedProgress === undefined ? "Playing" : `${percentage}%`}
      onStep={stepProgress}
    />
  );
}
