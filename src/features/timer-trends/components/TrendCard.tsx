import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { Statistic } from "../../timer/components/Statistic";
import { formatSeconds } from "../../timer/core/labels";
import { isBlockCode } from "../../timer/core/sequenceSteps";
import type { FormationTrend } from "../core/calculateTrends";
import { getGroupLabel, type TrendGroup } from "../core/trendGroups";
import { TrendLine } from "./TrendLine";

const CHART_HEIGHT = 112;

function AxisLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="secondary" isTabular maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

function TrendChart({ chartPoints }: Pick<FormationTrend, "chartPoints">): ReactElement {
  const values = chartPoints.map(({ medianMs }) => medianMs);
  const dates = [chartPoints.at(0), chartPoints.at(-1)].flatMap((point) =>
    point ? format(point.createdAt, "d MMM") : [],
  );
  const description = `Median of each dive, oldest first: ${values.map(formatSeconds).join(", ")} seconds`;
  return (
    <View accessible role="img" aria-label={description} className="flex-row gap-2">
      <View className="-mt-[3px] justify-between" style={{ height: CHART_HEIGHT + 6 }}>
        <AxisLabel>{formatSeconds(Math.max(...values))}</AxisLabel>
        <AxisLabel>{formatSeconds(Math.min(...values))}</AxisLabel>
      </View>
      <View className="flex-1 gap-1">
        <TrendLine values={values} height={CHART_HEIGHT} isDetailed />
        <View className="flex-row justify-between">
          {dates.map((date, index) => (
            <AxisLabel key={index}>{date}</AxisLabel>
          ))}
        </View>
      </View>
    </View>
  );
}

export function TrendCard({ trend, group }: { trend: FormationTrend; group: TrendGroup }): ReactElement {
  const { code, splitCount, medianMs, bestMs, chartPoints } = trend;
  const isInter = group.countingMode === "judge" && isBlockCode(code);
  return (
    <Card className="gap-3 p-4">
      <Text variant="label">{getGroupLabel(group) + (isInter ? " · Inter time" : "")}</Text>
      <View className="flex-row flex-wrap justify-between gap-3">
        <Statistic label="Median" value={`${formatSeconds(medianMs)} s`} />
        <Statistic label="Best" value={`${formatSeconds(bestMs)} s`} />
        <Statistic label="Count" value={String(splitCount)} />
      </View>
      {chartPoints.length > 1 && <TrendChart chartPoints={chartPoints} />}
      <Text variant="caption" color="secondary">
        {chartPoints.length > 1
          ? `Each dot is the median of one of your last ${chartPoints.length} dives. Lower is faster.`
          : "Time it on another dive to see a trend."}
      </Text>
    </Card>
  );
}
