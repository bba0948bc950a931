import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../../components/Card";
import { Text } from "../../../../components/Text";
import { formatTally, formatTotal, getSetupTitle, listSetupFacts } from "../../core/labels";
import type { ResultRow } from "../../core/listResultRows";
import { calculateTotal } from "../../core/scoring";
import type { TimerSession } from "../../core/TimerSession";
import { NoteButton } from "./NoteButton";
import { SplitStatistics } from "./SplitStatistics";

interface ResultSummaryCardProps {
  session: TimerSession;
  /** The rows that the filter shows. The times describe these, and the total the whole dive. */
  rows: ResultRow[];
  filterCode: string | null;
  onChangeNote: (note: string) => void;
}

export function ResultSummaryCard({ session, rows, filterCode, onChangeNote }: ResultSummaryCardProps): ReactElement {
  return (
    <Card>
      <View className="flex-row justify-between gap-3 p-4">
        <View accessible aria-label={`${formatTotal(session)}, ${formatTally(session)}`} className="flex-1">
          <Text variant="overline" color="secondary">
            {session.countingMode === "judge" ? "Score" : "Points"}
          </Text>
          <Text variant="display" isTabular className="text-[56px] leading-[60px]">
            {calculateTotal(session)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatTally(session, "\n")}
          </Text>
        </View>
        <SplitStatistics rows={rows} filterCode={filterCode} />
      </View>
      <View className="gap-2 border-t border-border py-2.5 pl-4 pr-2">
        <View className="flex-row items-center gap-1">
          <View className="flex-1 gap-0.5">
            <Text variant="label">{getSetupTitle(session)}</Text>
            <Text variant="caption" color="secondary">
              {listSetupFacts(session).join(" · ")}
            </Text>
          </View>
          <NoteButton note={session.note} onChange={onChangeNote} />
        </View>
        {session.note !== "" && <Text className="pr-2">{session.note}</Text>}
      </View>
    </Card>
  );
}
