import type { DeliveryState, FailureReason, OutboxEntry } from "./types";

export const MAX_ATTEMPT_COUNT = 5;
/** The server's limits last at most a day, so a longer hold was recorded while the phone's clock was ahead. */
const MAX_HOLD_MS = 25 * 60 * 60 * 1000;
export const INITIAL_DELIVERY_STATE: DeliveryState = { attemptCount: 0, heldUntil: null, failure: null };

/** `disconnected` means that there is no connection or the user has signed out, so it costs no attempt. */
export type SendFailure =
  | { type: "disconnected" }
  | { type: "limited"; retryAfterSec: number }
  | { type: "transient" }
  | { type: "permanent"; reason: FailureReason };

export function applySendFailure(entry: OutboxEntry, failure: SendFailure, currentTime: Date): OutboxEntry {
  switch (failure.type) {
    case "disconnected":
      return entry;
    case "limited":
      return { ...entry, heldUntil: new Date(currentTime.getTime() + failure.retryAfterSec * 1000).toISOString() };
    case "transient": {
      const attemptCount = entry.attemptCount + 1;
      return { ...entry, attemptCount, failure: attemptCount >= MAX_ATTEMPT_COUNT ? "attempts_exhausted" : null };
    }
    case "permanent":
      return { ...entry, failure: failure.reason };
  }
}

/** A limit that holds one question holds every question, and likewise for follow-ups. Null when none applies now. */
export function findHoldEndTime(entries: OutboxEntry[], kind: OutboxEntry["kind"], currentTime: Date): Date | null {
  const endTimesMs = entries.flatMap((entry) =>
    entry.kind === kind && entry.heldUntil ? [Date.parse(entry.heldUntil)] : [],
  );
  const endTimeMs = Math.max(...endTimesMs.filter((timeMs) => timeMs - currentTime.getTime() <= MAX_HOLD_MS));
  return endTimeMs > currentTime.getTime() ? new Date(endTimeMs) : null;
}

/** The oldest entry that has not failed and is not held. */
export function findSendableEntry(entries: OutboxEntry[], currentTime: Date): OutboxEntry | undefined {
  return entries.find(({ kind, failure }) => !failure && !findHoldEndTime(entries, kind, currentTime));
}

/** The time until the first hold ends, or undefined when nothing is held. */
export function getHoldDelayMs(entries: OutboxEntry[], currentTime: Date): number | undefined {
  const endTimesMs = (["question", "followUp"] as const).flatMap(
    (kind) => findHoldEndTime(entries, kind, currentTime)?.getTime() ?? [],
  );
  return endTimesMs.length > 0 ? Math.min(...endTimesMs) - currentTime.getTime() : undefined;
}
