import { createStore, type StoreApi } from "zustand/vanilla";
import type { UserScope } from "../../composition/createUserScope";
import { createCoalescedTask } from "../../services/createCoalescedTask";
import { sendEntry } from "./api/sendEntry";
import { applySendFailure, findSendableEntry, getHoldDelayMs, INITIAL_DELIVERY_STATE } from "./core/outboxRules";
import type { OutboxEntry, OutboxMessage } from "./core/types";
import { createPhotoStore } from "./services/createPhotoStore";
import { removeEntries } from "./services/removeEntries";
import { createOutboxStore } from "./services/stores";

export const RETRY_DELAY_MS = 30_000;

export interface QuestionOutbox {
  /** Holds the id of the entry whose request is in flight. */
  sendingIdStore: StoreApi<string | null>;
  /** Resolves with the entry's id once it is on disk, and rejects with `StorageError` if it is not. */
  queueMessage: (message: OutboxMessage, replacedEntryId?: string) => Promise<string>;
  retryEntry: (entryId: string) => Promise<void>;
  deleteEntry: (entryId: string) => Promise<void>;
  /** Sends every entry that can go now, oldest first. Never rejects. */
  flush: () => Promise<void>;
}

/** Sends questions and follow-ups at launch, on reconnect and when a limit ends. */
export function createQuestionOutbox(scope: UserScope): QuestionOutbox {
  const store = scope.getService(createOutboxStore);
  const photoStore = scope.getService(createPhotoStore);
  const sendingIdStore = createStore<string | null>(() => null);
  let flushTimeout: ReturnType<typeof setTimeout> | undefined;

  async function updateEntry(entryId: string, getNextEntry: (entry: OutboxEntry) => OutboxEntry): Promise<void> {
    await store.update((entries) => entries.map((entry) => (entry.id === entryId ? getNextEntry(entry) : entry)));
  }

  /** Resolves with the delay before the next run, or undefined when only a new entry or a reconnect calls for one. */
  async function sendEntries(): Promise<number | undefined> {
    for (;;) {
      const entries = await store.load();
      if (scope.signal.aborted || scope.connectivity.store.getState().isOffline) return undefined;
      const entry = findSendableEntry(entries, scope.getCurrentTime());
      if (!entry) return getHoldDelayMs(entries, scope.getCurrentTime());

      sendingIdStore.setState(entry.id);
      const failure = await sendEntry(scope, entry);
      // After sign-out a new scope may own the record. It repeats the request with the same id.
      if (scope.signal.aborted || failure?.type === "disconnected") return undefined;
      if (failure) await updateEntry(entry.id, (stored) => applySendFailure(stored, failure, scope.getCurrentTime()));
      else await removeEntries(scope, [entry.id]);
      if (failure?.type === "transient") return RETRY_DELAY_MS;
    }
  }

  const flush = createCoalescedTask(async () => {
    clearTimeout(flushTimeout);
    // Only storage can reject here, and the entries are then unchanged.
    const delayMs = await sendEntries().catch(() => RETRY_DELAY_MS);
    sendingIdStore.setState(null);
    if (delayMs !== undefined && !scope.signal.aborted) flushTimeout = setTimeout(() => void flush(), delayMs);
  });

  // An edit takes a new id, because the server would answer the old one with the text that it may already hold.
  async function queueMessage(message: OutboxMessage, replacedEntryId?: string): Promise<string> {
    const queuedAt = scope.getCurrentTime().toISOString();
    const entry = { ...message, ...INITIAL_DELIVERY_STATE, id: scope.createUuid(), queuedAt };
    const replacedEntry = (await store.load()).find(({ id }) => id === replacedEntryId);
    await store.update((entries) => [...entries.filter(({ id }) => id !== replacedEntryId), entry]);
    if (replacedEntry?.kind === "question" && replacedEntry.photoPath) {
      void photoStore.deleteUnusedPhotos([replacedEntry.photoPath]);
    }
    void flush();
    return entry.id;
  }

  async function retryEntry(entryId: string): Promise<void> {
    await updateEntry(entryId, (entry) => ({ ...entry, ...INITIAL_DELIVERY_STATE }));
    void flush();
  }

  async function deleteEntry(entryId: string): Promise<void> {
    await removeEntries(scope, [entryId]);
    // The entry may have carried the hold that the others waited on.
    void flush();
  }

  scope.onDispose(scope.connectivity.subscribeToReconnect(() => void flush()));
  scope.onDispose(() => clearTimeout(flushTimeout));
  void flush();
  return { sendingIdStore, queueMessage, retryEntry, deleteEntry, flush };
}
