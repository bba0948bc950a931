import { useEffect, useState } from "react";
import { useServices } from "../../../composition/ServicesContext";

const TICK_INTERVAL_MS = 250;

/** Counts down from `initialDurationSec`. It reads the clock, because timers stop while the user is in the mail app. */
export function useCooldown(initialDurationSec: number): {
  remainingSec: number;
  restart: (durationSec: number) => void;
} {
  const { getCurrentTime } = useServices();
  const [endTimeMs, setEndTimeMs] = useState(() => getCurrentTime().getTime() + initialDurationSec * 1000);
  const [remainingSec, setRemainingSec] = useState(initialDurationSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => {
      setRemainingSec(Math.max(0, Math.ceil((endTimeMs - getCurrentTime().getTime()) / 1000)));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [endTimeMs, getCurrentTime, isRunning]);

  return {
    remainingSec,
    restart: (durationSec) => {
      setEndTimeMs(getCurrentTime().getTime() + durationSec * 1000);
      setRemainingSec(durationSec);
    },
  };
}
