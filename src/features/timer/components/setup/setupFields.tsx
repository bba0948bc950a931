import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../../api/types";
import { SegmentedControl } from "../../../../components/SegmentedControl";
import { Text } from "../../../../components/Text";
import { TextField } from "../../../../components/TextField";
import { COUNTING_MODE_LABELS, VENUE_LABELS } from "../../core/labels";
import { WORKING_TIME_HINT, type SetupFormValues } from "../../core/setupForm";
import { COUNTING_MODES, VENUES, WORKING_TIMES_SEC, type CountingMode, type Venue } from "../../core/TimerSession";

const VENUE_OPTIONS = VENUES.map((value) => ({ value, label: VENUE_LABELS[value] }));
const COUNTING_MODE_OPTIONS = COUNTING_MODES.map((value) => ({ value, label: COUNTING_MODE_LABELS[value] }));
const COUNTING_MODE_HINTS: Record<CountingMode, string> = {
  formation: "One tap per random or block",
  judge: "Meet scoring: two taps per block",
};

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function LabelledField({ label, hint, children }: { label: string; hint?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionStrong" color="secondary">
          {label}
        </Text>
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function VenueToggle(props: FieldProps<Venue>): ReactElement {
  return <SegmentedControl accessibilityLabel="Sky or tunnel" options={VENUE_OPTIONS} isSizedByLabels {...props} />;
}

export function CountingModeField(props: FieldProps<CountingMode>): ReactElement {
  return (
    <LabelledField label="Counting" hint={COUNTING_MODE_HINTS[props.value]}>
      <SegmentedControl accessibilityLabel="Counting" options={COUNTING_MODE_OPTIONS} {...props} />
    </LabelledField>
  );
}

export function WorkingTimeField({
  discipline,
  ...props
}: FieldProps<SetupFormValues["workingTime"]> & { discipline: Discipline }): ReactElement {
  const { standard, shortened } = WORKING_TIMES_SEC[discipline];
  const options = [
    { value: "standard", label: `${standard} s` },
    { value: "shortened", label: `${shortened} s` },
    { value: "custom", label: "Custom" },
  ] as const;
  return (
    <LabelledField label="Working time" hint={props.value === "shortened" ? "For a low exit" : undefined}>
      <SegmentedControl accessibilityLabel="Working time" options={options} {...props} />
    </LabelledField>
  );
}

export function CustomWorkingTimeField({
  value,
  error,
  onChange,
}: FieldProps<string> & { error?: string }): ReactElement {
  return (
    <TextField
      label="Seconds"
      autoFocus
      inputMode="numeric"
      returnKeyType="done"
      maxLength={4}
      hint={WORKING_TIME_HINT}
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}
