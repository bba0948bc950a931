import { format } from "date-fns/format";
import { formatRelativeDay } from "../../../core/formatRelativeDay";
import { findHoldEndTime } from "./outboxRules";
import type { FailureReason, OutboxEntry } from "./types";

export interface Delivery {
  status: "queued" | "sending" | "failed";
  message: string;
}

export interface OutboxSnapshot {
  entries: OutboxEntry[];
  sendingId: string | null;
  isOffline: boolean;
  currentTime: Date;
}

const MESSAGE_BY_FAILURE: Record<FailureReason, string> = {
  photo_missing: "The photo is no longer on this phone. Edit the question to replace or remove it.",
  photo_refused: "The photo couldn't be read. Edit the question to replace or remove it.",
  thread_closed: "The coaches closed this thread before your follow-up arrived.",
  refused: "OnLevel couldn't accept this. Edit it and send it again.",
  attempts_exhausted: "This didn't go through after several tries.",
};

const LIMIT_MESSAGE_BY_KIND: Record<OutboxEntry["kind"], string> = {
  question: "You can send 5 questions a day.",
  followUp: "That's a lot of follow-ups for one day.",
};

/** Says where an unsent message stands, in the user's words. */
export function describeDelivery(entry: OutboxEntry, outbox: OutboxSnapshot): Delivery {
  if (entry.failure) return { status: "failed", message: MESSAGE_BY_FAILURE[entry.failure] };
  if (entry.id === outbox.sendingId) return { status: "sending", message: "On its way to the coaches." };

  const holdEndTime = findHoldEndTime(outbox.entries, entry.kind, outbox.currentTime);
  if (holdEndTime) {
    const time = `${formatRelativeDay(holdEndTime, outbox.currentTime).toLowerCase()} after ${format(holdEndTime, "HH:mm")}`;
    return { status: "queued", message: `${LIMIT_MESSAGE_BY_KIND[entry.kind]} This one goes ${time}.` };
  }
  return { status: "queued", message: outbox.isOffline ? "Sends when you're back online." : "Sends in a moment." };
}
