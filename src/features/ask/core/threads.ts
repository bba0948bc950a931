import { describeDelivery, type Delivery, type OutboxSnapshot } from "./describeDelivery";
import type { Question, Reply } from "./types";

export type ThreadStatus = Question["status"] | Delivery["status"];

/** The time of the newest coach reply that the user has seen, by question id. */
export type ReadMarkers = Partial<Record<string, string>>;

export interface ThreadSummary {
  id: string;
  subject: string;
  preview: string;
  status: ThreadStatus;
  lastActivityAt: string;
  hasPhoto: boolean;
  isUnread: boolean;
}

export function isUnread({ id, lastCoachReplyAt }: Question, readMarkers: ReadMarkers): boolean {
  return lastCoachReplyAt !== null && lastCoachReplyAt > (readMarkers[id] ?? "");
}

export function findLastCoachReplyTime(replies: Reply[]): string | undefined {
  return replies.findLast(({ fromCoach }) => fromCoach)?.createdAt;
}

/** False when `question` reports a message that `replies` lacks. */
export function hasLatestReplies(question: Question, replies: Reply[]): boolean {
  return (
    (replies.at(-1)?.createdAt ?? question.createdAt) >= question.lastActivityAt &&
    (findLastCoachReplyTime(replies) ?? "") >= (question.lastCoachReplyAt ?? "")
  );
}

/** A thread's unsent follow-up decides its status, and a failed one comes before a queued one. */
export function findFollowUpDelivery(questionId: string, outbox: OutboxSnapshot): Delivery | undefined {
  const followUps = outbox.entries.filter((entry) => entry.kind === "followUp" && entry.questionId === questionId);
  const followUp = followUps.find(({ failure }) => failure) ?? followUps.at(-1);
  return followUp && describeDelivery(followUp, outbox);
}

function summarizeQuestion(question: Question, outbox: OutboxSnapshot, readMarkers: ReadMarkers): ThreadSummary {
  const { id, subject, preview, status, lastActivityAt, photoKey } = question;
  const delivery = findFollowUpDelivery(id, outbox);
  return {
    id,
    subject,
    preview: delivery?.message ?? preview,
    status: delivery?.status ?? status,
    lastActivityAt,
    hasPhoto: photoKey !== null,
    isUnread: isUnread(question, readMarkers),
  };
}

/** Unsent questions first, newest on top, then the server's threads. A question that is in both appears once. */
export function listThreads(questions: Question[], outbox: OutboxSnapshot, readMarkers: ReadMarkers): ThreadSummary[] {
  const storedIds = new Set(questions.map(({ id }) => id));
  const unsentThreads = outbox.entries.flatMap((entry) => {
    if (entry.kind !== "question" || storedIds.has(entry.id)) return [];
    const { id, subject, queuedAt, photoPath } = entry;
    const { status, message: preview } = describeDelivery(entry, outbox);
    return { id, subject, preview, status, lastActivityAt: queuedAt, hasPhoto: photoPath !== null, isUnread: false };
  });
  return [...unsentThreads.reverse(), ...questions.map((question) => summarizeQuestion(question, outbox, readMarkers))];
}
