import { router } from "expo-router";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { CachedQuery } from "../../../api/useCachedQuery";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { IconButton } from "../../../components/IconButton";
import { List } from "../../../components/List";
import { Screen } from "../../../components/Screen";
import { usePullToRefresh } from "../../../components/usePullToRefresh";
import { useUserService } from "../../../composition/UserScopeContext";
import { useQuestions, useRefreshQuestionsOnFocus } from "../api/threadQueries";
import { listThreads } from "../core/threads";
import { createQuestionOutbox } from "../createQuestionOutbox";
import { useOutboxSnapshot } from "../hooks/useOutboxSnapshot";
import { createReadMarkerStore } from "../services/stores";
import { ListNotices } from "./list/ListNotices";
import { ThreadRow } from "./list/ThreadRow";
import { ThreadRowsSkeleton } from "./list/ThreadRowsSkeleton";

const openNewQuestion = (): void => router.push("/ask/new");

function EmptyList({ query }: { query: CachedQuery<unknown> }): ReactElement {
  const { data, error, isLoading, isFetching, refetch } = query;
  if (isLoading) return <ThreadRowsSkeleton />;
  if (data === undefined) {
    return (
      <ErrorState
        title="Couldn't load your questions"
        error={error}
        isRetrying={isFetching}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <EmptyState
      title="Stuck on something?"
      message="Send the coaches a question, with a photo if it helps."
      action={{ label: "Ask a question", icon: SquarePen, onPress: openNewQuestion }}
    />
  );
}

export function AskScreen(): ReactElement {
  const query = useQuestions();
  const outbox = useOutboxSnapshot();
  const { flush } = useUserService(createQuestionOutbox);
  const readMarkers = useStore(useUserService(createReadMarkerStore), (state) => state.value);
  useRefreshQuestionsOnFocus();
  const refreshControl = usePullToRefresh(() => {
    void flush();
    return query.refetch();
  });

  return (
    <Screen
      isTab
      title="Ask"
      isScrollable={false}
      actions={
        <IconButton icon={SquarePen} variant="primary" accessibilityLabel="New question" onPress={openNewQuestion} />
      }
    >
      <List
        data={listThreads(query.data ?? [], outbox, readMarkers)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ThreadRow thread={item} currentTime={outbox.currentTime} />}
        ListHeaderComponent={<ListNotices query={query} />}
        ListEmptyComponent={<EmptyList query={query} />}
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16 }}
      />
    </Screen>
  );
}
