import { router } from "expo-router";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import type { CachedQuery } from "../../../../api/useCachedQuery";
import { Card } from "../../../../components/Card";
import { ListRow } from "../../../../components/ListRow";
import { Notice } from "../../../../components/Notice";
import { RefreshFailureNotice } from "../../../../components/QueryContent";
import { useUserService } from "../../../../composition/UserScopeContext";
import { createQuestionOutbox } from "../../createQuestionOutbox";
import { createDraftStore, createOutboxStore, NEW_DRAFT_KEY } from "../../services/stores";

/** What stands above the threads: failures, and the way back to a draft. */
export function ListNotices({ query }: { query: CachedQuery<unknown> }): ReactElement {
  const { flush } = useUserService(createQuestionOutbox);
  const isOutboxUnreadable = useStore(useUserService(createOutboxStore), ({ status }) => status === "error");
  const draft = useStore(useUserService(createDraftStore), ({ value }) => value[NEW_DRAFT_KEY]);
  return (
    <View className="gap-3 pb-3 pt-1">
      {/* Takes a gap only when something follows it, which keeps the top margin the same either way. */}
      <View />
      {query.data !== undefined && <RefreshFailureNotice query={query} />}
      {isOutboxUnreadable && (
        <Notice
          tone="danger"
          message="Your unsent questions couldn't be read. Nothing has been deleted."
          action={{ label: "Retry", onPress: () => void flush() }}
        />
      )}
      {draft && (
        <Card>
          <ListRow
            icon={PenLine}
            title="Continue your draft"
            subtitle={draft.subject.trim().slice(0, 100) || "No subject yet"}
            onPress={() => router.push("/ask/new")}
          />
        </Card>
      )}
    </View>
  );
}
