import { format } from "date-fns/format";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { TouchableCard } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { List } from "../../../components/List";
import { Text } from "../../../components/Text";
import { formatSequence } from "../../../core/codeSequence";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { formatTotal, getSetupTitle, VENUE_LABELS } from "../../timer/core/labels";
import { calculateTotal } from "../../timer/core/scoring";
import { WORKING_TIMES_SEC, type TimerSession } from "../../timer/core/TimerSession";
import { getResultHref } from "../../timer/timerRoutes";
import { listHistoryEntries, type HistoryEntry } from "../core/listHistoryEntries";

function SessionCard({ session }: { session: TimerSession }): ReactElement {
  const total = calculateTotal(session);
  const facts = [
    format(session.createdAt, "HH:mm"),
    DISCIPLINE_LABELS[session.discipline],
    VENUE_LABELS[session.venue],
    session.workingTimeSec !== WORKING_TIMES_SEC[session.discipline].standard && `${session.workingTimeSec} s`,
    session.video && "Video",
    session.isInterrupted && "Interrupted",
  ].filter(Boolean);
  return (
    <TouchableCard
      accessibilityLabel={[getSetupTitle(session), formatTotal(session), ...facts].join(", ")}
      onPress={() => router.push(getResultHref(session.id))}
      className="mb-2 flex-row items-center gap-3 p-2.5"
    >
      <View className="min-h-14 min-w-14 items-center justify-center rounded-control bg-accent-soft px-1">
        <Text variant="title" color="accent" isTabular maxFontSizeMultiplier={1.3}>
          {total}
        </Text>
        <Text variant="caption" color="accent" maxFontSizeMultiplier={1.3} className="-mt-1">
          {session.countingMode === "judge" ? "score" : total === 1 ? "point" : "points"}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={1}>
          {getSetupTitle(session)}
        </Text>
        {session.title !== "" && session.sequence.length > 0 && (
          <Text variant="captionStrong" color="secondary" numberOfLines={1}>
            {formatSequence(session.sequence)}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          {facts.join(" · ")}
        </Text>
        {session.note !== "" && (
          <Text variant="caption" numberOfLines={1}>
            {session.note}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} color="secondary" />
    </TouchableCard>
  );
}

function renderEntry({ item }: { item: HistoryEntry }): ReactElement {
  if (item.kind === "session") return <SessionCard session={item.session} />;
  return (
    <Text variant="overline" color="secondary" role="heading" className="pb-2 pt-3">
      {format(item.day, "EEEE d MMMM yyyy")}
    </Text>
  );
}

export function HistoryList({ sessions }: { sessions: TimerSession[] }): ReactElement {
  const entries = useMemo(() => listHistoryEntries(sessions), [sessions]);
  return (
    <List
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => (entry.kind === "day" ? entry.day.toISOString() : entry.session.id)}
      getItemType={({ kind }) => kind}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}
