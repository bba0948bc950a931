import { createStore, type StoreApi } from "zustand";
import type { UserScope } from "../../../composition/createUserScope";
import { createCoalescedTask } from "../../../services/createCoalescedTask";
import type { TimerSession } from "../core/TimerSession";

const STORAGE_KEY = "timerResults/unsaved";

interface UnsavedSessionsState {
  isLoading: boolean;
  /** The latest change first. */
  sessions: TimerSession[];
}

export interface UnsavedSessionsStore extends StoreApi<UnsavedSessionsState> {
  putSession: (session: TimerSession) => void;
  removeSession: (id: string) => void;
}

/**
 * Holds runs in progress and results that the user has neither saved nor discarded. It publishes first and writes
 * second: the stored copy only serves to outlast the process, and a full phone must still time a dive.
 */
export function createUnsavedSessionsStore({ storage }: UserScope): UnsavedSessionsStore {
  const store = createStore<UnsavedSessionsState>(() => ({ isLoading: true, sessions: [] }));
  let hasReadStorage = false;

  async function readOnce(): Promise<void> {
    if (hasReadStorage) return;
    const storedSessions = (await storage.readData<TimerSession[]>(STORAGE_KEY)) ?? [];
    hasReadStorage = true;
    store.setState(({ sessions }) => ({ sessions: [...sessions, ...storedSessions] }));
  }

  const firstRead = readOnce()
    .catch(() => undefined)
    .then(() => store.setState({ isLoading: false }));

  const writeSessions = createCoalescedTask(async () => {
    await firstRead;
    await readOnce();
    await storage.writeData(STORAGE_KEY, store.getState().sessions);
  });

  function replaceSession(sessionId: string, replacements: TimerSession[]): void {
    store.setState(({ sessions }) => ({
      sessions: [...replacements, ...sessions.filter(({ id }) => id !== sessionId)],
    }));
    // The next change writes again, and Save reports a full phone.
    writeSessions().catch(() => undefined);
  }

  return {
    ...store,
    putSession: (session) => replaceSession(session.id, [session]),
    removeSession: (id) => replaceSession(id, []),
  };
}
