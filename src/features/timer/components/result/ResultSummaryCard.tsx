import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../../components/Card";
import { Text } from "../../../../components/Text";
import {
  formatSeconds,
  formatTally,
  formatTotal,
  getSetupTitle,
  getStepLabel,
  listSetupFacts,
} from "../../core/labels";
import type { ResultRow } from "../../core/listResultRows";
import { calculateTotal, summarizeSplits } from "../../core/scoring";
import type { TimerSession } from "../../core/TimerSession";
import { Statistic } from "../Statistic";

interface ResultSummaryCardProps {
  session: TimerSession;
  /** The rows that the filter shows. The times describe these, and the total the whole dive. */
  rows: ResultRow[];
  filterCode: string | null;
}

export function ResultSummaryCard({ session, rows, filterCode }: ResultSummaryCardProps): ReactElement {
  const summary = summarizeSplits(rows);
  const slowestLabel = summary && (getStepLabel(summary.slowestPoint) ?? `#${summary.slowestPoint.tapIndex + 1}`);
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
        {summary && (
          <View className="max-w-[60%] justify-between gap-2">
            <Statistic
              label={filterCode ? `Median of ${filterCode}` : "Median split"}
              value={`${formatSeconds(summary.medianMs)} s`}
              className="items-end"
            />
            {summary.medianInterMs !== undefined && (
              <Statistic
                label="Median inter"
                value={`${formatSeconds(summary.medianInterMs)} s`}
                className="items-end"
              />
            )}
            <Statistic
              label="Slowest"
              value={`${slowestLabel} · ${formatSeconds(summary.slowestPoint.splitMs)} s`}
              className="items-end"
            />
          </View>
        )}
      </View>
      <View className="gap-0.5 border-t border-border px-4 py-2.5">
        <Text variant="label">{getSetupTitle(session)}</Text>
        <Text variant="caption" color="secondary">
          {[format(session.createdAt, "d MMM"), ...listSetupFacts(session)].join(" · ")}
        </Text>
      </View>
    </Card>
  );
}
