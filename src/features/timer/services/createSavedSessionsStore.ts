import { createStore, type StoreApi } from "zustand";
import type { UserScope } from "../../../composition/createUserScope";
import { createSerialQueue } from "../../../services/createSerialQueue";
import type { DataKey } from "../../../services/storage/storageKeys";
import type { TimerSession } from "../core/TimerSession";

const BATCH_KEY_PREFIX = "timerResults/batch/";
/** A save rewrites one batch. A batch of the largest possible sessions stays far below Android's 2 MB per key. */
export const MAX_BATCH_LENGTH = 50;

interface SavedSessionsState {
  isLoading: boolean;
  /** Newest first. */
  sessions: TimerSession[];
  /** The failure of the latest read, or null. `sessions` still holds every batch that could be read. */
  error: unknown;
}

export interface SavedSessionsStore extends StoreApi<SavedSessionsState> {
  /** Reads every batch again. It never rejects. */
  reload: () => Promise<void>;
  /** Adds the session, or replaces the one with its id. Writes first and publishes second. */
  saveSession: (session: TimerSession) => Promise<void>;
  deleteSession: (id: string) => Promise<void>;
}

function compareNewestFirst(first: TimerSession, second: TimerSession): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}

export function createSavedSessionsStore({
  storage,
  createUuid,
}: Pick<UserScope, "storage" | "createUuid">): SavedSessionsStore {
  const store = createStore<SavedSessionsState>(() => ({ isLoading: true, sessions: [], error: null }));
  const enqueue = createSerialQueue();
  // An unreadable batch is absent from this map, so no write can replace it.
  const batchesByKey = new Map<DataKey, TimerSession[]>();

  const listSessions = (): TimerSession[] => [...batchesByKey.values()].flat().sort(compareNewestFirst);
  const findBatch = (isMatch: (batch: TimerSession[]) => boolean): [DataKey, TimerSession[]] | undefined =>
    [...batchesByKey].find(([, batch]) => isMatch(batch));

  async function readBatches(): Promise<void> {
    const errors: unknown[] = [];
    const readBatch = async (key: DataKey): Promise<void> =>
      void batchesByKey.set(key, (await storage.readData<TimerSession[]>(key)) ?? []);
    try {
      const keys = await storage.listDataKeys(BATCH_KEY_PREFIX);
      await Promise.all(keys.map((key) => readBatch(key).catch((error: unknown) => errors.push(error))));
    } catch (error) {
      errors.push(error);
    }
    store.setState({ isLoading: false, sessions: listSessions(), error: errors[0] ?? null });
  }

  async function writeBatch(key: DataKey, batch: TimerSession[]): Promise<void> {
    await storage.writeData(key, batch);
    batchesByKey.set(key, batch);
    store.setState({ sessions: listSessions() });
  }

  async function saveSession(session: TimerSession): Promise<void> {
    const [key, batch] = findBatch((sessions) => sessions.some(({ id }) => id === session.id)) ??
      findBatch((sessions) => sessions.length < MAX_BATCH_LENGTH) ?? [`${BATCH_KEY_PREFIX}${createUuid()}`, []];
    await writeBatch(key, [session, ...batch.filter(({ id }) => id !== session.id)]);
  }

  async function deleteSession(sessionId: string): Promise<void> {
    const entry = findBatch((sessions) => sessions.some(({ id }) => id === sessionId));
    if (!entry) return;
    const [key, batch] = entry;
    const remainingSessions = batch.filter(({ id }) => id !== sessionId);
    await writeBatch(key, remainingSessions);
  }

  const reload = (): Promise<void> => enqueue(readBatches);
  void reload();
  return {
    ...store,
    reload,
    saveSession: (session) => enqueue(() => saveSession(session)),
    deleteSession: (id) => enqueue(() => deleteSession(id)),
  };
}
