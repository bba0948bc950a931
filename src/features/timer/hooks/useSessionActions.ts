import { getErrorMessage } from "../../../api/getErrorMessage";
import { useToast } from "../../../components/Toast";
import { useUserScope } from "../../../composition/UserScopeContext";
import { formatResultText } from "../core/formatResultText";
import type { TimerSession } from "../core/TimerSession";
import { createSavedSessionsStore } from "../services/createSavedSessionsStore";
import { createUnsavedSessionsStore } from "../services/createUnsavedSessionsStore";

/** Each function shows its own failure, and resolves with whether it succeeded. */
export interface SessionActions {
  saveSession: () => Promise<boolean>;
  /** Replaces the session where it is: a saved one stays saved, and an unsaved one unsaved. */
  updateSession: (editedSession: TimerSession) => Promise<boolean>;
  deleteSession: () => Promise<boolean>;
  shareSession: () => Promise<boolean>;
}

export function useSessionActions(session: TimerSession, isSaved: boolean): SessionActions {
  const scope = useUserScope();
  const showToast = useToast();
  const savedStore = scope.getService(createSavedSessionsStore);
  const unsavedStore = scope.getService(createUnsavedSessionsStore);

  async function runAction(action: () => Promise<void> | void): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
  }

  return {
    saveSession: () =>
      runAction(async () => {
        await savedStore.saveSession(session);
        unsavedStore.removeSession(session.id);
        showToast("Result saved");
      }),
    updateSession: (edited) =>
      runAction(() => (isSaved ? savedStore.saveSession(edited) : unsavedStore.putSession(edited))),
    deleteSession: () =>
      runAction(() => (isSaved ? savedStore.deleteSession(session.id) : unsavedStore.removeSession(session.id))),
    shareSession: () => runAction(() => scope.shareSheet.shareText(formatResultText(session))),
  };
}
