import { startOfDay } from "date-fns/startOfDay";
import type { TimerSession } from "../../timer/core/TimerSession";

export type HistoryEntry = { kind: "day"; day: Date } | { kind: "session"; session: TimerSession };

/** `sessions` are newest first. Puts a heading before each local day. */
export function listHistoryEntries(sessions: readonly TimerSession[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let dayStartMs = Infinity;
  for (const session of sessions) {
    const createdAtMs = Date.parse(session.createdAt);
    if (createdAtMs < dayStartMs) {
      const day = startOfDay(createdAtMs);
      dayStartMs = day.getTime();
      entries.push({ kind: "day", day });
    }
    entries.push({ kind: "session", session });
  }
  return entries;
}
