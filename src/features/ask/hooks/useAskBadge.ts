import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import { formatCount } from "../../../core/formatCount";
import { useQuestions } from "../api/threadQueries";
import { isUnread } from "../core/threads";
import { createOutboxStore, createReadMarkerStore } from "../services/stores";

/** Counts what needs the user in the Ask tab: unread answers, and messages that failed in the background. */
export function useAskBadge(): { totalCount: number; description: string } {
  const { data: questions = [] } = useQuestions();
  const { status, value: readMarkers } = useStore(useUserService(createReadMarkerStore));
  const unreadCount = status === "ready" ? questions.filter((question) => isUnread(question, readMarkers)).length : 0;
  const failedCount = useStore(
    useUserService(createOutboxStore),
    ({ value }) => value.filter(({ failure }) => failure).length,
  );
  const descriptions = [
    unreadCount > 0 && formatCount(unreadCount, "new answer"),
    failedCount > 0 && formatCount(failedCount, "unsent message"),
  ];
  return { totalCount: unreadCount + failedCount, description: descriptions.filter(Boolean).join(", ") };
}
