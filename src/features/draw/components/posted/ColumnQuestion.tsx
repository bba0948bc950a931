import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { Notice } from "../../../../components/Notice";
import type { DoubtfulColumn } from "../../core/text/findDoubtfulColumn";

interface ColumnQuestionProps {
  message: string;
  column: DoubtfulColumn;
  onRemoveColumn: (column: DoubtfulColumn) => void;
  onKeepColumn: () => void;
}

export function ColumnQuestion({ message, column, onRemoveColumn, onKeepColumn }: ColumnQuestionProps): ReactElement {
  return (
    <View className="gap-2">
      <Notice tone="warning" message={message} />
      <View className="flex-row gap-2">
        <Button
          label={column.meaning === "roundNumbers" ? "Round numbers" : "Point totals"}
          className="shrink grow"
          onPress={() => onRemoveColumn(column)}
        />
        <Button label="Blocks" variant="secondary" className="shrink grow" onPress={onKeepColumn} />
      </View>
    </View>
  );
}
