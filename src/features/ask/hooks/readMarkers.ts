import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import { useQuestions } from "../api/threadQueries";
import { findLastCoachReplyTime, isUnread } from "../core/threads";
import type { Reply } from "../core/types";
import { createReadMarkerStore } from "../services/stores";

/** The number of threads with an answer that the user has not opened. */
export function useUnreadCount(): number {
  const { data: questions = [] } = useQuestions();
  const { status, value: readMarkers } = useStore(useUserService(createReadMarkerStore));
  return status === "ready" ? questions.filter((question) => isUnread(question, readMarkers)).length : 0;
}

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
