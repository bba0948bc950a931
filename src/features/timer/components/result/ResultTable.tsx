import type { ReactElement } from "react";
import { View } from "react-native";
import { RowGroup } from "../../../../components/RowGroup";
import { Text } from "../../../../components/Text";
import type { ResultRow } from "../../core/listResultRows";
import { ResultRowView } from "./ResultRowView";

interface ResultTableProps {
  rows: ResultRow[];
  /** The split that fills a bar. It is the whole dive's, so that a filter does not rescale the bars. */
  longestSplitMs: number;
  selectedTapMs: number | undefined;
  onPressRow: (row: ResultRow) => void;
  onEditRow: (row: ResultRow) => void;
}

export function ResultTable({
  rows,
  longestSplitMs,
  selectedTapMs,
  onPressRow,
  onEditRow,
}: ResultTableProps): ReactElement {
  return (
    <RowGroup>
      <View aria-hidden className="flex-row gap-2 py-2 pl-3 pr-11">
        <Text variant="overline" color="secondary" className="flex-1">
          Point
        </Text>
        <Text variant="overline" color="secondary">
          Split
        </Text>
        <Text variant="overline" color="secondary" className="min-w-10 text-right">
          Time
        </Text>
      </View>
      {rows.map((row, index) => (
        <ResultRowView
          key={index}
          row={row}
          longestSplitMs={longestSplitMs}
          isSelected={row.kind === "point" && row.cumulativeMs === selectedTapMs}
          onPress={() => onPressRow(row)}
          onEdit={() => onEditRow(row)}
        />
      ))}
    </RowGroup>
  );
}
