import { COUNTING_MODE_LABELS, VENUE_LABELS } from "../../timer/core/labels";
import type { TimerSession, TimerSetup } from "../../timer/core/TimerSession";

/** Times are comparable only within one group. */
export type TrendGroup = Pick<TimerSetup, "discipline" | "countingMode" | "venue">;

export function isSameGroup(first: TrendGroup, second: TrendGroup): boolean {
  return (
    first.discipline === second.discipline && first.countingMode === second.countingMode && first.venue === second.venue
  );
}

/** A library video shows other flyers, and points without a sequence belong to no formation. */
export function isTrendSession({ sequence, video }: TimerSession): boolean {
  return sequence.length > 0 && video?.kind !== "library";
}

/** Returns the groups that `sessions` fall into, in the order of their first session. */
export function listTrendGroups(sessions: readonly TimerSession[]): TrendGroup[] {
  const groups: TrendGroup[] = [];
  for (const session of sessions) {
    if (!isTrendSession(session) || groups.some((group) => isSameGroup(group, session))) continue;
    groups.push({ discipline: session.discipline, countingMode: session.countingMode, venue: session.venue });
  }
  return groups;
}

export function getGroupLabel({ venue, countingMode }: TrendGroup): string {
  return `${VENUE_LABELS[venue]} · ${COUNTING_MODE_LABELS[countingMode]}`;
}
