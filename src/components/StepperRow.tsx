import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

interface StepperRowProps {
  title: string;
  subtitle?: string;
  /** What is counted, in the plural. It labels the buttons. */
  unit: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function StepperRow({ unit, value, minimum, maximum, onChange, ...row }: StepperRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      trailing={
        <View className="-my-1 flex-row items-center">
          <IconButton
            icon={Minus}
            variant="filled"
            accessibilityLabel={`Fewer ${unit}`}
            disabled={value <= minimum}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" isTabular aria-live="polite" className="min-w-12 text-center">
            {value}
          </Text>
          <IconButton
            icon={Plus}
            variant="filled"
            accessibilityLabel={`More ${unit}`}
            disabled={value >= maximum}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}
