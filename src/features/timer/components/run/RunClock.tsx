import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { ProgressBar } from "../../../../components/ProgressBar";
import { Text } from "../../../../components/Text";
import { formatSeconds } from "../../core/labels";
import type { TimerRunStore } from "../../services/createTimerRunStore";

/** Not a multiple of 10, so that the hundredths keep changing. */
const REFRESH_INTERVAL_MS = 47;

/** The only component that renders between taps. */
export function RunClock({ run, workingTimeSec }: { run: TimerRunStore; workingTimeSec: number }): ReactElement {
  const isRunning = useStore(run, ({ phase }) => phase === "running");
  const stoppedElapsedMs = useStore(run, ({ phase }) => (phase === "running" ? 0 : run.getElapsedMs()));
  const [runningElapsedMs, setRunningElapsedMs] = useState(0);

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setRunningElapsedMs(run.getElapsedMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning, run]);

  const elapsedMs = isRunning ? runningElapsedMs : stoppedElapsedMs;
  return (
    <View className="gap-1">
      <View className="flex-row items-baseline justify-between">
        <Text variant="display" isTabular className="text-[56px] leading-[64px]">
          {formatSeconds(elapsedMs)}
        </Text>
        <Text variant="heading" color="secondary" maxFontSizeMultiplier={1.3}>
          of {workingTimeSec} s
        </Text>
      </View>
      <ProgressBar
        accessibilityLabel="Working time used"
        progress={elapsedMs / 1000 / workingTimeSec}
        className="h-4"
      />
    </View>
  );
}
