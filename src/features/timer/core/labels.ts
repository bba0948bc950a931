import { formatSequence } from "../../../core/codeSequence";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { formatCount } from "../../../core/formatCount";
import type { ResultRow } from "./listResultRows";
import { calculateTotal } from "./scoring";
import type { SequenceStep } from "./sequenceSteps";
import type { CountingMode, TimerSession, TimerSetup, Venue } from "./TimerSession";

export const COUNTING_MODE_LABELS: Record<CountingMode, string> = { formation: "Per formation", judge: "Judge" };
export const VENUE_LABELS: Record<Venue, string> = { sky: "Sky", tunnel: "Tunnel" };
/** Tells which of a block's formations the next tap logs. */
export const PART_SUFFIXES: Record<SequenceStep["part"], string> = {
  whole: "",
  first: " · 1 of 2",
  second: " · 2 of 2",
};

/** `formatSeconds(1520)` is "1.52". */
export function formatSeconds(durationMs: number): string {
  return (Math.round(durationMs / 10) / 100).toFixed(2);
}

export function getSetupTitle({ title, sequence }: TimerSetup): string {
  return title || formatSequence(sequence) || "No sequence";
}

export function listSetupFacts({ discipline, venue, workingTimeSec, countingMode }: TimerSetup): string[] {
  return [
    DISCIPLINE_LABELS[discipline],
    VENUE_LABELS[venue],
    `${workingTimeSec} s`,
    COUNTING_MODE_LABELS[countingMode],
  ];
}

/** Only Judge mode counts as judges do, so only its total is called a score. */
export function formatTotal(session: TimerSession): string {
  const total = calculateTotal(session);
  return session.countingMode === "judge" ? `Score ${total}` : formatCount(total, "point");
}

/** For example "19 in time · 1 bust". */
export function formatTally(
  { taps, bustTapIndexes, omissionTapIndexes }: TimerSession,
  separator: string = " · ",
): string {
  const parts = [`${taps.length} in time`];
  if (bustTapIndexes.length > 0) parts.push(formatCount(bustTapIndexes.length, "bust"));
  if (omissionTapIndexes.length > 0) parts.push(formatCount(omissionTapIndexes.length, "omission"));
  return parts.join(separator);
}

/** The split of a block's second formation is the time of its inter. */
export function getStepLabel({ code, part }: Pick<ResultRow, "code" | "part">): string | null {
  return part === "second" ? `${code} inter` : code;
}

/** For example "Point 3, 13 inter" or "Omission, K". */
export function getRowTitle(row: ResultRow): string {
  return [row.kind === "point" ? `Point ${row.tapIndex + 1}` : "Omission", getStepLabel(row)]
    .filter(Boolean)
    .join(", ");
}
