import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "../../../../components/IconButton";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import { formatSeconds, getRowTitle } from "../../core/labels";
import type { PointRow, ResultRow } from "../../core/listResultRows";
import { OMISSION_PENALTY } from "../../core/scoring";

function getAccessibilityLabel(row: ResultRow): string {
  if (row.kind === "omission") return `${getRowTitle(row)}, minus ${OMISSION_PENALTY}`;
  const times = `split ${formatSeconds(row.splitMs)} s, at ${formatSeconds(row.cumulativeMs)} s`;
  return `${getRowTitle(row)}, ${times}${row.isBust ? ", bust" : ""}`;
}

function PointCells({ row, longestSplitMs }: { row: PointRow; longestSplitMs: number }): ReactElement {
  const mark = [row.part === "second" && "Inter", row.isBust && "Bust"].filter(Boolean).join(" ");
  return (
    <>
      <View className="flex-1 gap-0.5">
        <View
          className={`h-2.5 min-w-2.5 rounded-full ${row.isBust ? "bg-danger" : "bg-accent"}`}
          style={{ width: `${(100 * row.splitMs) / longestSplitMs}%` }}
        />
        {mark !== "" && (
          <Text variant="caption" color={row.isBust ? "danger" : "secondary"} numberOfLines={1}>
            {mark}
          </Text>
        )}
      </View>
      <Text variant="label" isTabular className="min-w-11 text-right">
        {formatSeconds(row.splitMs)}
      </Text>
      <Text variant="caption" color="secondary" isTabular className="min-w-10 text-right">
        {formatSeconds(row.cumulativeMs)}
      </Text>
    </>
  );
}

interface ResultRowViewProps {
  row: ResultRow;
  longestSplitMs: number;
  isSelected: boolean;
  onPress: () => void;
  onEdit: () => void;
}

export function ResultRowView({ row, longestSplitMs, isSelected, onPress, onEdit }: ResultRowViewProps): ReactElement {
  return (
    <View className={`flex-row items-center ${isSelected ? "bg-accent-soft" : "bg-transparent"}`}>
      <Touchable
        accessibilityLabel={getAccessibilityLabel(row)}
        aria-selected={isSelected}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-2 py-1 pl-3"
      >
        <Text variant="caption" color="secondary" isTabular className="min-w-5">
          {row.kind === "point" ? row.tapIndex + 1 : "–"}
        </Text>
        {row.code !== null && (
          <Text variant="subheading" color={row.kind === "point" ? "primary" : "warning"} className="min-w-7">
            {row.code}
          </Text>
        )}
        {row.kind === "point" ? (
          <PointCells row={row} longestSplitMs={longestSplitMs} />
        ) : (
          <Text variant="captionStrong" color="warning" className="flex-1">
            {row.part === "second" ? "Inter omitted" : "Omitted"} (−{OMISSION_PENALTY})
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        color="secondary"
        accessibilityLabel={`Edit: ${getRowTitle(row)}`}
        onPress={onEdit}
      />
    </View>
  );
}
