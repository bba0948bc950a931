import type { ReactElement } from "react";
import { useStore } from "zustand";
import { ErrorState } from "../../../components/ErrorState";
import { NotFoundScreen } from "../../../components/NotFoundScreen";
import { Screen } from "../../../components/Screen";
import { useUserService } from "../../../composition/UserScopeContext";
import { useQuestions, useRefreshQuestionsOnFocus } from "../api/threadQueries";
import { useOutboxSnapshot } from "../hooks/useOutboxSnapshot";
import { createDraftStore } from "../services/stores";
import { MessageSkeleton } from "./thread/MessageSkeleton";
import { SentThread } from "./thread/SentThread";
import { UnsentThread } from "./thread/UnsentThread";

export function ThreadScreen({ questionId }: { questionId: string }): ReactElement {
  const { data: questions, error, isLoading, isFetching, refetch } = useQuestions();
  const outbox = useOutboxSnapshot();
  const areDraftsLoading = useStore(useUserService(createDraftStore), ({ status }) => status === "loading");
  useRefreshQuestionsOnFocus();

  const question = questions?.find(({ id }) => id === questionId);
  const entry = outbox.entries.find(({ id }) => id === questionId);
  if (question && !areDraftsLoading)
    return <SentThread question={question} outbox={outbox} refreshQuestion={refetch} />;
  if (entry?.kind === "question") return <UnsentThread entry={entry} outbox={outbox} />;

  const isPending = isLoading || isFetching || outbox.isLoading || areDraftsLoading;
  if (!isPending && !error) return <NotFoundScreen message="The question may have been deleted." />;
  return (
    <Screen title="Question">
      {isPending ? (
        <MessageSkeleton />
      ) : (
        <ErrorState title="Not on this phone yet" error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}
