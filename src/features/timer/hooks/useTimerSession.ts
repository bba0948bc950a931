import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import type { TimerSession } from "../core/TimerSession";
import { createSavedSessionsStore } from "../services/createSavedSessionsStore";
import { createUnsavedSessionsStore } from "../services/createUnsavedSessionsStore";

interface TimerSessionView {
  session: TimerSession | undefined;
  isSaved: boolean;
  isLoading: boolean;
  /** A failed read of the saved results, or null. */
  error: unknown;
  reload: () => Promise<void>;
}

/** An unsaved session is returned without waiting for the saved ones to be read. */
export function useTimerSession(sessionId: string): TimerSessionView {
  const savedStore = useUserService(createSavedSessionsStore);
  const saved = useStore(savedStore);
  const unsaved = useStore(useUserService(createUnsavedSessionsStore));
  const unsavedSession = unsaved.sessions.find(({ id }) => id === sessionId);
  return {
    session: unsavedSession ?? saved.sessions.find(({ id }) => id === sessionId),
    isSaved: !unsavedSession,
    isLoading: saved.isLoading || unsaved.isLoading,
    error: saved.error,
    reload: savedStore.reload,
  };
}
