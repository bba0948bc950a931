import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  /** `description` and `leading` show in an `OptionSheet` only. */
  description?: string;
  leading?: ReactNode;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row rounded-control bg-input px-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow px-0.5 py-1"
          >
            <View className={`grow justify-center rounded-[9px] px-2.5 ${isSelected ? "bg-accent" : "bg-transparent"}`}>
              <Text variant="label" color={isSelected ? "on-accent" : "secondary"} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
