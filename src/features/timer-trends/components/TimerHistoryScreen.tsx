import { router } from "expo-router";
import Timer from "lucide-react-native/icons/timer";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { SkeletonList } from "../../../components/Skeleton";
import { useUserService } from "../../../composition/UserScopeContext";
import { createSavedSessionsStore } from "../../timer/services/createSavedSessionsStore";
import { ExportCsvButton } from "./ExportCsvButton";
import { HistoryList } from "./HistoryList";
import { TrendsView } from "./TrendsView";

const TITLE = "Your times";
const VIEW_OPTIONS = [
  { value: "results", label: "Results" },
  { value: "trends", label: "Trends" },
] as const;

/** With `trendSessionId` it opens on the trends of that result's group. */
export function TimerHistoryScreen({ trendSessionId }: { trendSessionId?: string }): ReactElement {
  const store = useUserService(createSavedSessionsStore);
  const { isLoading, sessions, error } = useStore(store);
  const [view, setView] = useState<"results" | "trends">(trendSessionId ? "trends" : "results");
  const reload = (): void => void store.reload();

  if (isLoading) {
    return (
      <Screen title={TITLE}>
        <SkeletonList />
      </Screen>
    );
  }
  if (sessions.length === 0) {
    return (
      <Screen title={TITLE}>
        {error ? (
          <ErrorState title="Couldn't load your results" error={error} onRetry={reload} />
        ) : (
          <EmptyState
            title="No saved results yet"
            message="Time a dive and save it to see how each formation speeds up."
            action={{ label: "Time a dive", icon: Timer, onPress: () => router.navigate("/timer") }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} isScrollable={false} actions={<ExportCsvButton sessions={sessions} />}>
      <View className="gap-2 px-4 pb-1 pt-3">
        {error !== null && (
          <Notice
            tone="warning"
            message="Some results couldn't be read. Nothing has been deleted."
            action={{ label: "Retry", onPress: reload }}
          />
        )}
        <SegmentedControl accessibilityLabel="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === "results" ? (
        <HistoryList sessions={sessions} />
      ) : (
        <TrendsView sessions={sessions} initialSession={sessions.find(({ id }) => id === trendSessionId)} />
      )}
    </Screen>
  );
}
