import { getElement } from "../../../core/formations/getElement";
import { scheduleDive, type Timeline } from "../../../core/formations/motion/createTimeline";
import type { DivePlan } from "../../../core/formations/motion/planDive";

/** The last point is held for this long before the round starts again. */
export const FINAL_HOLD_MS = 1500;

export interface Pace {
  targetScore: number;
  workingTimeMs: number;
}

/** A timeline whose last point, number `targetScore`, completes exactly at `workingTimeMs`. */
export function paceDive(plan: DivePlan, { targetScore, workingTimeMs }: Pace): Timeline {
  const { motions, steps } = scheduleDive(plan, { pointCount: targetScore, durationMs: workingTimeMs });
  const lastStep = getElement(steps, targetScore - 1);
  const scaleTime = (timeMs: number): number => Math.round((timeMs / lastStep.completionMs) * workingTimeMs);
  const durationMs = workingTimeMs + FINAL_HOLD_MS;
  const pacedSteps = steps.map((step) => ({
    ...step,
    startMs: scaleTime(step.startMs),
    completionMs: scaleTime(step.completionMs),
    endMs: step === lastStep ? durationMs : scaleTime(step.endMs),
  }));
  return { motions, steps: pacedSteps, durationMs };
}

/** The number of points complete at `timeMs`. It is also the index of the next point's step. */
export function getScore({ steps }: Timeline, timeMs: number): number {
  "worklet";
  const nextIndex = steps.findIndex((step) => timeMs < step.completionMs);
  return nextIndex === -1 ? steps.length : nextIndex;
}

/** When the first point after `timeMs` completes; after the last point, the start of the round. */
export function getNextPointTime({ steps }: Timeline, timeMs: number): number {
  return steps.find((step) => step.completionMs > timeMs)?.completionMs ?? 0;
}

/** When the last point before `timeMs` completed; before the first point, the start of the round. */
export function getPreviousPointTime({ steps }: Timeline, timeMs: number): number {
  return steps.findLast((step) => step.completionMs < timeMs)?.completionMs ?? 0;
}
