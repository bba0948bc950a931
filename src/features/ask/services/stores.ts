import type { UserScope } from "../../../composition/createUserScope";
import { createRecordStore, type RecordStore } from "../../../services/storage/createRecordStore";
import type { ReadMarkers } from "../core/threads";
import type { OutboxEntry, QuestionDraft } from "../core/types";

/** The key of the new question's draft. A follow-up's key is its question's id, and an edit's key is its entry's id. */
export const NEW_DRAFT_KEY = "new";

export type Drafts = Partial<Record<string, QuestionDraft>>;

/** Oldest first. */
export function createOutboxStore({ storage }: UserScope): RecordStore<OutboxEntry[]> {
  return createRecordStore(storage, "questionOutbox", [] as OutboxEntry[]);
}

export function createDraftStore({ storage }: UserScope): RecordStore<Drafts> {
  return createRecordStore(storage, "questionDraft", {} as Drafts);
}

export function createReadMarkerStore({ storage }: UserScope): RecordStore<ReadMarkers> {
  return createRecordStore(storage, "questionReadMarkers", {} as ReadMarkers);
}
