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
  /** Sizes each segment by its label, for a row that gives the control no width. Otherwise segments are equal. */
  isSizedByLabels?: boolean;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  isSizedByLabels = false,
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
            className={`min-h-11 px-0.5 py-1 ${isSizedByLabels ? "shrink grow" : "flex-1"}`}
          >
            <View
              className={`grow justify-center rounded-[9px] ${isSizedByLabels ? "px-2.5" : "px-1"} ${isSelected ? "bg-accent" : "bg-transparent"}`}
            >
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
