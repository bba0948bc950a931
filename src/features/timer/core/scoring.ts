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
  /** Absent unless `rows` hold a block's first formation in Judge mode. */
  medianBuildMs?: number;
  /** Absent unless `rows` hold a block's second formation. */
  medianInterMs?: number;
}

function calculatePartMedian(points: readonly PointRow[], part: PointRow["part"]): number | undefined {
  const splits = points.filter((point) => point.part === part).map(({ splitMs }) => splitMs);
  return splits.length > 0 ? calculateMedian(splits) : undefined;
}

/** Returns undefined when `rows` hold no point. */
export function summarizeSplits(rows: readonly ResultRow[]): SplitSummary | undefined {
  const points = rows.filter((row) => row.kind === "point");
  if (points.length === 0) return undefined;

  return {
    medianMs: calculateMedian(points.map(({ splitMs }) => splitMs)),
    slowestPoint: points.reduce((slowest, point) => (point.splitMs > slowest.splitMs ? point : slowest)),
    medianBuildMs: calculatePartMedian(points, "first"),
    medianInterMs: calculatePartMedian(points, "second"),
  };
}
