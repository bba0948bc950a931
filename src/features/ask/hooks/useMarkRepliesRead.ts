import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useUserService } from "../../../composition/UserScopeContext";
import { findLastCoachReplyTime } from "../core/threads";
import type { Reply } from "../core/types";
import { createReadMarkerStore } from "../services/stores";

/** Marks only the replies that are on screen, so that an answer which failed to load stays unread. */
export function useMarkRepliesRead(questionId: string, replies: Reply[]): void {
  const store = useUserService(createReadMarkerStore);
  const replyTime = findLastCoachReplyTime(replies);
  useFocusEffect(
    useCallback(() => {
      if (replyTime === undefined || replyTime <= (store.getState().value[questionId] ?? "")) return;
      // After a failed write the thread stays unread, which loses nothing.
      store.update((readMarkers) => ({ ...readMarkers, [questionId]: replyTime })).catch(() => undefined);
    }, [store, questionId, replyTime]),
  );
}
