import { calculateTimerPoints, type TimerPoint } from "./calculateTimerPoints";
import { getStep, getTapStepIndex, listSequenceSteps, type SequenceStep } from "./sequenceSteps";
import type { TimerSession } from "./TimerSession";

export interface PointRow extends TimerPoint {
  kind: "point";
  tapIndex: number;
  part: SequenceStep["part"];
  isBust: boolean;
}

export interface OmissionRow {
  kind: "omission";
  /** The index of the tap that follows the omission. */
  tapIndex: number;
  code: string | null;
  part: SequenceStep["part"];
}

export type ResultRow = PointRow | OmissionRow;

/** Returns the points and omissions in dive order. Filter these rows, never the taps, so that splits stay true. */
export function listResultRows(session: TimerSession): ResultRow[] {
  const { bustTapIndexes, omissionTapIndexes } = session;
  const steps = listSequenceSteps(session);

  return calculateTimerPoints(session).flatMap((point, tapIndex): ResultRow[] => {
    const stepIndex = getTapStepIndex(tapIndex, omissionTapIndexes);
    const omissionRows = omissionTapIndexes
      .filter((index) => index === tapIndex)
      .map((_, offset, omissions): OmissionRow => {
        const step = getStep(steps, stepIndex - omissions.length + offset);
        return { kind: "omission", tapIndex, code: step?.code ?? null, part: step?.part ?? "whole" };
      });
    const part = getStep(steps, stepIndex)?.part ?? "whole";
    return [...omissionRows, { kind: "point", ...point, tapIndex, part, isBust: bustTapIndexes.includes(tapIndex) }];
  });
}
