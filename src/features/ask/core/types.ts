import type { Discipline, Schemas } from "../../../api/types";

export type Question = Schemas["Question"];
export type Reply = Schemas["Reply"];

/** What a question is about: a library item, with a time if it is a video, or a formation. */
export interface Attachment {
  itemId: string | null;
  videoTimeSec: number | null;
  discipline: Discipline | null;
  formationCode: string | null;
}

export interface QuestionDraft {
  subject: string;
  body: string;
  /** A `FileStore` path. */
  photoPath: string | null;
  attachment: Attachment | null;
}

export type FailureReason = "photo_missing" | "photo_refused" | "thread_closed" | "refused" | "attempts_exhausted";

export interface DeliveryState {
  /** Failed attempts that a missing connection does not explain. */
  attemptCount: number;
  /** The end of a limit that the server reported. */
  heldUntil: string | null;
  /** Set once the entry is no longer retried without the user. */
  failure: FailureReason | null;
}

export type OutboxMessage =
  ({ kind: "question" } & QuestionDraft) | { kind: "followUp"; questionId: string; body: string };

/** `id` becomes the server's id for the message, which makes every retry idempotent. */
export type OutboxEntry = OutboxMessage & DeliveryState & { id: string; queuedAt: string };
export type QuestionEntry = Extract<OutboxEntry, { kind: "question" }>;
