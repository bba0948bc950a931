import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected = false,
  trailingIcon,
  onPress,
}: ChipProps): ReactElement {
  const color = isSelected ? "accent" : "primary";
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3.5 ${isSelected ? "border-accent bg-accent-soft" : "border-control bg-transparent"}`}
      >
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
