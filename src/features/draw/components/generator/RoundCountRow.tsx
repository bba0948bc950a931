import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "../../../../components/IconButton";
import { ListRow } from "../../../../components/ListRow";
import { Text } from "../../../../components/Text";
import { MAX_ROUND_COUNT } from "../../core/generateDraw";

export function RoundCountRow({ value, onChange }: { value: number; onChange: (value: number) => void }): ReactElement {
  return (
    <ListRow
      title="Rounds"
      trailing={
        <View className="-my-1 flex-row items-center">
          <IconButton
            icon={Minus}
            variant="filled"
            accessibilityLabel="Fewer rounds"
            disabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" isTabular aria-live="polite" className="min-w-12 text-center">
            {value}
          </Text>
          <IconButton
            icon={Plus}
            variant="filled"
            accessibilityLabel="More rounds"
            disabled={value >= MAX_ROUND_COUNT}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}
