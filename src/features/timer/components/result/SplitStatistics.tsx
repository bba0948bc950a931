import type { ReactElement } from "react";
import { View } from "react-native";
import { formatSeconds, getStepLabel } from "../../core/labels";
import type { ResultRow } from "../../core/listResultRows";
import { summarizeSplits } from "../../core/scoring";
import { Statistic } from "../Statistic";

interface SplitStatisticsProps {
  rows: ResultRow[];
  filterCode: string | null;
}

export function SplitStatistics({ rows, filterCode }: SplitStatisticsProps): ReactElement | null {
  const summary = summarizeSplits(rows);
  if (!summary) return null;

  const { medianMs, medianBuildMs, medianInterMs, slowestPoint } = summary;
  const slowestLabel = getStepLabel(slowestPoint) ?? `#${slowestPoint.tapIndex + 1}`;
  // One median of a block's builds and inters together would describe neither.
  const [medianLabel, medianValueMs] =
    filterCode && medianBuildMs !== undefined
      ? ["Median build", medianBuildMs]
      : [filterCode ? `Median of ${filterCode}` : "Median split", medianMs];

  return (
    <View className="max-w-[60%] justify-between gap-2">
      <Statistic label={medianLabel} value={`${formatSeconds(medianValueMs)} s`} className="items-end" />
      {medianInterMs !== undefined && (
        <Statistic label="Median inter" value={`${formatSeconds(medianInterMs)} s`} className="items-end" />
      )}
      <Statistic
        label="Slowest"
        value={`${slowestLabel} · ${formatSeconds(slowestPoint.splitMs)} s`}
        className="items-end"
      />
    </View>
  );
}
