import type { PoolFormation } from "../../draw/core/Draw";
import type { TimerSetup } from "./TimerSession";

/** What one tap logs. Judge mode splits a block into `first` and `second`; every other step is `whole`. */
export interface SequenceStep {
  code: string;
  part: "whole" | "first" | "second";
}

/** A code that `formationPool` lacks is a block if it is numeric, so the timer works before the pool has loaded. */
export function isBlockCode(code: string, formationPool: readonly PoolFormation[] = []): boolean {
  const formation = formationPool.find((candidate) => candidate.code === code);
  return formation ? formation.kind === "block" : Number(code) > 0;
}

/** Returns one pass through the sequence. */
export function listSequenceSteps(
  { sequence, countingMode }: Pick<TimerSetup, "sequence" | "countingMode">,
  formationPool: readonly PoolFormation[] = [],
): SequenceStep[] {
  return sequence.flatMap((code): SequenceStep[] =>
    countingMode === "judge" && isBlockCode(code, formationPool)
      ? [
          { code, part: "first" },
          { code, part: "second" },
        ]
      : [{ code, part: "whole" }],
  );
}

/** The sequence repeats. An empty sequence has no steps. */
export function getStep(steps: readonly SequenceStep[], stepIndex: number): SequenceStep | undefined {
  return steps.length > 0 ? steps[stepIndex % steps.length] : undefined;
}

/** Each omission up to the tap has used one step. */
export function getTapStepIndex(tapIndex: number, omissionTapIndexes: readonly number[]): number {
  if (omissionTapIndexes.length === 0) return tapIndex;
  return tapIndex + omissionTapIndexes.filter((index) => index <= tapIndex).length;
}
