import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Schemas } from "../../../../api/types";
import { Card } from "../../../../components/Card";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import type { Slot } from "../../../../core/formations/slots";
import { StepNumber } from "./StepNumber";

type Plan = Schemas["ContinuityPlan"];

const LABEL_WIDTH = 54;
const FIELDS = [
  { name: "grips", label: "Grips" },
  { name: "partner", label: "Partner" },
  { name: "turn", label: "Turn" },
  { name: "key", label: "Key" },
] as const;

interface SlotTableProps {
  slot: Slot;
  isUserSlot: boolean;
  isInitiallyExpanded: boolean;
  steps: Plan["steps"];
  rows: Plan["slots"][number]["rows"];
}

/** Each step stacks its fields, because four columns of sentences do not fit a phone. */
export function SlotTable({ slot, isUserSlot, isInitiallyExpanded, steps, rows }: SlotTableProps): ReactElement {
  const labelWidth = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const title = `${slot.letters} · ${slot.name}`;
  const labelStyle = { color: slot.labelColor };
  return (
    <Card testID="slot-table" style={{ borderColor: slot.color }}>
      <Touchable
        accessibilityLabel={isUserSlot ? `${title}, you` : title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 py-2 pl-4 pr-3"
        style={{ backgroundColor: slot.color }}
      >
        <Text variant="subheading" className="flex-1" style={labelStyle}>
          {title}
        </Text>
        {isUserSlot && (
          <View className="rounded-full border px-2.5 py-0.5" style={{ borderColor: slot.labelColor }}>
            <Text variant="captionStrong" style={labelStyle}>
              You
            </Text>
          </View>
        )}
        <Chevron aria-hidden size={20} color={slot.labelColor} />
      </Touchable>
      {isExpanded &&
        rows.map((row, stepIndex) => (
          <View key={stepIndex} className={`gap-1.5 px-4 py-3 ${stepIndex > 0 ? "border-t border-border" : ""}`}>
            <View className="mb-0.5 flex-row items-center gap-2">
              <StepNumber stepIndex={stepIndex} />
              <Text variant="label" className="flex-1">
                {steps[stepIndex]?.caption}
              </Text>
            </View>
            {FIELDS.filter(({ name }) => row[name] !== "").map(({ name, label }) => (
              <View key={name} accessible className="flex-row items-baseline gap-2">
                <Text variant="caption" color="secondary" style={{ width: labelWidth }}>
                  {label}
                </Text>
                <Text className="flex-1">{row[name]}</Text>
              </View>
            ))}
          </View>
        ))}
    </Card>
  );
}
