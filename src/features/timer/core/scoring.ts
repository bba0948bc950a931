import { calculateMedian } from "./calculateMedian";
import type { PointRow, ResultRow } from "./listResultRows";
import type { TimerSession } from "./TimerSession";

export const OMISSION_PENALTY = 3;

export function calculateTotal({ taps, bustTapIndexes, omissionTapIndexes }: TimerSession): number {
  return Math.max(0, taps.length - bustTapIndexes.length - OMISSION_PENALTY * omissionTapIndexes.length);
}

export interface SplitSummary {
  medianMs: number;
  slowestPoint: PointRow;
  /** Absent unless `rows` hold a block's second formation. */
  medianInterMs?: number;
}

/** Returns undefined when `rows` hold no point. */
export function summarizeSplits(rows: readonly ResultRow[]): SplitSummary | undefined {
  const points = rows.filter((row) => row.kind === "point");
  if (points.length === 0) return undefined;

  const interSplits = points.filter(({ part }) => part === "second").map(({ splitMs }) => splitMs);
  return {
    medianMs: calculateMedian(points.map(({ splitMs }) => splitMs)),
    slowestPoint: points.reduce((slowest, point) => (point.splitMs > slowest.splitMs ? point : slowest)),
    medianInterMs: interSplits.length > 0 ? calculateMedian(interSplits) : undefined,
  };
}
