import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { ScrollView } from "react-native";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { EmptyState } from "../../../components/EmptyState";
import { Notice } from "../../../components/Notice";
import { RowGroup } from "../../../components/RowGroup";
import { SectionHeader } from "../../../components/SectionHeader";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { useFormation } from "../../catalogue/hooks/useFormation";
import { openFormation } from "../../formations/openFormation";
import type { TimerSession } from "../../timer/core/TimerSession";
import { calculateTrends, listSlowestBlocks } from "../core/calculateTrends";
import { getGroupLabel, isSameGroup, listTrendGroups, type TrendGroup } from "../core/trendGroups";
import { TrendCard } from "./TrendCard";
import { TrendRow } from "./TrendRow";
import { WorkOnTheseCard } from "./WorkOnTheseCard";

function GroupTrends({ sessions, group }: { sessions: TimerSession[]; group: TrendGroup }): ReactElement {
  const trends = useMemo(() => calculateTrends(sessions, group), [sessions, group]);
  const slowestBlocks = listSlowestBlocks(trends);
  const [sheet, setSheet] = useState({ code: "", isOpen: false });
  const openedTrend = trends.find(({ code }) => code === sheet.code);
  const openedFormation = useFormation(group.discipline, sheet.code);
  const openSheet = (code: string): void => setSheet({ code, isOpen: true });
  const closeSheet = (): void => setSheet({ ...sheet, isOpen: false });

  function studyFormation(): void {
    closeSheet();
    openFormation({ discipline: group.discipline, code: sheet.code });
  }

  return (
    <>
      {slowestBlocks.length > 0 && (
        <WorkOnTheseCard discipline={group.discipline} blocks={slowestBlocks} onPressBlock={openSheet} />
      )}
      <SectionHeader title="Median by formation" />
      {trends.length === 0 ? (
        <Notice message="No point of these dives counts towards a trend yet." />
      ) : (
        <RowGroup>
          {trends.map((trend) => (
            <TrendRow key={trend.code} trend={trend} onPress={() => openSheet(trend.code)} />
          ))}
        </RowGroup>
      )}
      <Text variant="caption" color="secondary">
        {group.countingMode === "judge" && "A block's time is its inter. "}
        Left out: the first point after the exit, busts, a point after an omission, and library videos.
      </Text>
      <Sheet
        isOpen={sheet.isOpen}
        title={openedFormation ? `${sheet.code} · ${openedFormation.name}` : sheet.code}
        footer={
          openedFormation && <Button label={`Study ${sheet.code}`} variant="secondary" onPress={studyFormation} />
        }
        onClose={closeSheet}
      >
        {openedTrend && <TrendCard trend={openedTrend} group={group} />}
      </Sheet>
    </>
  );
}

interface TrendsViewProps {
  sessions: TimerSession[];
  /** Its group is listed first and opened. Without it, the latest result's group is. */
  initialSession: TimerSession | undefined;
}

export function TrendsView({ sessions, initialSession }: TrendsViewProps): ReactElement {
  const groups = useMemo(
    () => listTrendGroups(initialSession ? [initialSession, ...sessions] : sessions),
    [sessions, initialSession],
  );
  const [chosenGroup, setChosenGroup] = useState<TrendGroup>();
  const group = groups.find((candidate) => chosenGroup && isSameGroup(candidate, chosenGroup)) ?? groups[0];

  if (!group) {
    return (
      <EmptyState
        title="No trends yet"
        message="Time your own dive with its sequence to compare its formations."
        action={{ label: "Time a dive", onPress: () => router.navigate("/timer") }}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={{ gap: 12, padding: 16, paddingTop: 4 }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -16 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
      >
        {groups.map((candidate) => {
          const label = `${DISCIPLINE_LABELS[candidate.discipline]} · ${getGroupLabel(candidate)}`;
          return (
            <Chip
              key={label}
              label={label}
              isSelected={candidate === group}
              onPress={() => setChosenGroup(candidate)}
            />
          );
        })}
      </ScrollView>
      <GroupTrends sessions={sessions} group={group} />
    </ScrollView>
  );
}
