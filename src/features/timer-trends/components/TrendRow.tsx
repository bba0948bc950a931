import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatCount } from "../../../core/formatCount";
import { formatSeconds } from "../../timer/core/labels";
import type { FormationTrend } from "../core/calculateTrends";
import { TrendLine } from "./TrendLine";

export function TrendRow({ trend, onPress }: { trend: FormationTrend; onPress: () => void }): ReactElement {
  const { code, splitCount, medianMs, bestMs, chartPoints } = trend;
  const details = `best ${formatSeconds(bestMs)} · ${formatCount(splitCount, "time")}`;
  return (
    <Touchable
      accessibilityLabel={`${code}, median ${formatSeconds(medianMs)} s, ${details}`}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2"
    >
      <Text variant="heading" className="min-w-8">
        {code}
      </Text>
      <View className="min-w-36 shrink">
        <Text variant="label" isTabular>
          {formatSeconds(medianMs)} s
        </Text>
        <Text variant="caption" color="secondary">
          {details}
        </Text>
      </View>
      <View className="min-w-12 flex-1">
        {chartPoints.length > 1 ? (
          <TrendLine values={chartPoints.map((point) => point.medianMs)} height={36} />
        ) : (
          <Text variant="caption" color="secondary" className="text-right">
            1 dive
          </Text>
        )}
      </View>
    </Touchable>
  );
}
