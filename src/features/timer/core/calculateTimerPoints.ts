import type { PoolFormation } from "../../draw/core/Draw";
import { getStep, getTapStepIndex, listSequenceSteps } from "./sequenceSteps";
import { isInWorkingTime, type TimerSetup } from "./TimerSession";

interface TimerInput extends Pick<TimerSetup, "sequence" | "workingTimeSec" | "countingMode"> {
  /** Milliseconds from the exit, without the exit itself. */
  taps: readonly number[];
  omissionTapIndexes?: readonly number[];
}

export interface TimerPoint {
  /** Null when the sequence is empty. */
  code: string | null;
  cumulativeMs: number;
  splitMs: number;
}

/** Returns one point for each tap inside the working time, the limit included. */
export function calculateTimerPoints(input: TimerInput, formationPool: readonly PoolFormation[] = []): TimerPoint[] {
  const { taps, workingTimeSec, omissionTapIndexes = [] } = input;
  const steps = listSequenceSteps(input, formationPool);
  const countedTaps = taps
    .filter((tapMs) => isInWorkingTime(tapMs, workingTimeSec))
    .sort((first, second) => first - second);

  return countedTaps.map((tapMs, tapIndex) => ({
    code: getStep(steps, getTapStepIndex(tapIndex, omissionTapIndexes))?.code ?? null,
    cumulativeMs: tapMs,
    splitMs: tapMs - (countedTaps[tapIndex - 1] ?? 0),
  }));
}
