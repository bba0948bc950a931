import { useRef, useState } from "react";
import { useUserScope, useUserService } from "../../../composition/UserScopeContext";
import type { OutboxMessage, QuestionDraft } from "../core/types";
import { createQuestionOutbox } from "../createQuestionOutbox";
import { EMPTY_DRAFT, saveDraft } from "../services/saveDraft";
import { createDraftStore } from "../services/stores";

export interface DraftControls {
  /** The draft that was stored when the form opened. */
  restoredDraft: QuestionDraft | undefined;
  /** The failure of the latest write of the draft or of the outbox. */
  error: unknown;
  save: (draft: QuestionDraft) => void;
  /** Queues the message and then drops the draft. Resolves with false, and keeps the draft, if it was not queued. */
  send: (message: OutboxMessage, replacedEntryId?: string) => Promise<boolean>;
}

/** The draft store must have finished loading before the calling form mounts. */
export function useDraft(draftKey: string): DraftControls {
  const scope = useUserScope();
  const outbox = useUserService(createQuestionOutbox);
  const [restoredDraft] = useState(() => scope.getService(createDraftStore).getState().value[draftKey]);
  const [error, setError] = useState<unknown>();
  const isQueueingRef = useRef(false);

  function save(draft: QuestionDraft): void {
    saveDraft(scope, draftKey, draft).then(() => setError(undefined), setError);
  }

  async function send(message: OutboxMessage, replacedEntryId?: string): Promise<boolean> {
    // A second tap can arrive before the button has rendered as busy.
    if (isQueueingRef.current) return false;
    isQueueingRef.current = true;
    try {
      await outbox.queueMessage(message, replacedEntryId);
    } catch (queueError) {
      setError(queueError);
      return false;
    } finally {
      isQueueingRef.current = false;
    }
    save(EMPTY_DRAFT);
    return true;
  }

  return { restoredDraft, error, save, send };
}
