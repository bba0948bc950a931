import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatCount } from "../../../core/formatCount";

export function ResultSummary({ resultCount, onClear }: { resultCount: number; onClear: () => void }): ReactElement {
  return (
    <View className="-my-1.5 flex-row items-center justify-between">
      <Text variant="caption" color="secondary" aria-live="polite">
        {formatCount(resultCount, "result")}
      </Text>
      <Touchable accessibilityLabel="Clear filters" onPress={onClear} className="min-h-11 justify-center">
        <Text variant="captionStrong" color="accent">
          Clear filters
        </Text>
      </Touchable>
    </View>
  );
}
