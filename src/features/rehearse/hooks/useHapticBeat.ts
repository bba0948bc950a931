import { useEffect, useRef } from "react";
import { signalTap } from "../../timer/services/timerSignals";

/** One beat each time `score` rises while `isEnabled`. */
export function useHapticBeat(score: number, isEnabled: boolean): void {
  const previousScore = useRef(score);
  useEffect(() => {
    if (isEnabled && score > previousScore.current) signalTap();
    previousScore.current = score;
  }, [score, isEnabled]);
}
