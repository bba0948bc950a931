import { calculateTimerPoints, type TimerPoint } from "./calculateTimerPoints";
import { getStep, listSequenceSteps, type SequenceStep } from "./sequenceSteps";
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
  const rows: ResultRow[] = [];

  // Each row uses one step of the sequence, so the row count is the index of the next step.
  calculateTimerPoints(session).forEach(({ code, cumulativeMs, splitMs }, tapIndex) => {
    for (const omissionTapIndex of omissionTapIndexes) {
      if (omissionTapIndex !== tapIndex) continue;
      const step = getStep(steps, rows.length);
      rows.push({ kind: "omission", tapIndex, code: step?.code ?? null, part: step?.part ?? "whole" });
    }
    const part = getStep(steps, rows.length)?.part ?? "whole";
    const isBust = bustTapIndexes.includes(tapIndex);
    rows.push({ kind: "point", tapIndex, code, part, cumulativeMs, splitMs, isBust });
  });
  return rows;
}
