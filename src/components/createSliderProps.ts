import type { ViewProps } from "react-native";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export interface SliderDescription {
  label: string;
  /** An integer from 0 to `maximum`. */
  value: number;
  maximum: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** The props that make a View a slider for screen readers. */
export function createSliderProps({ label, value, maximum, valueText, onStep }: SliderDescription): ViewProps {
  return {
    accessible: true,
    // iOS maps `role="slider"` to no trait, so VoiceOver's swipes would not adjust the value.
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": maximum,
    "aria-valuenow": value,
    "aria-valuetext": valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
