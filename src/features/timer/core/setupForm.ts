import { formatSequence } from "../../../core/codeSequence";
import { parseSequenceText } from "./sequenceText";
import { parseWorkingTimeSec, type TimerDefaults } from "./timerParameters";
import { MAX_WORKING_TIME_SEC, MIN_WORKING_TIME_SEC, WORKING_TIMES_SEC, type TimerSetup } from "./TimerSession";

export const WORKING_TIME_HINT = `Enter whole seconds from ${MIN_WORKING_TIME_SEC} to ${MAX_WORKING_TIME_SEC}.`;

export interface SetupFormValues extends TimerDefaults {
  workingTime: "standard" | "shortened" | "custom";
  customWorkingTimeText: string;
  sequenceText: string;
}

export function createSetupFormValues(setup: TimerSetup): SetupFormValues {
  const { discipline, countingMode, venue, workingTimeSec, sequence } = setup;
  const presets = ["standard", "shortened"] as const;
  const preset = presets.find((name) => WORKING_TIMES_SEC[discipline][name] === workingTimeSec);
  return {
    discipline,
    countingMode,
    venue,
    workingTime: preset ?? "custom",
    customWorkingTimeText: preset ? "" : String(workingTimeSec),
    sequenceText: formatSequence(sequence),
  };
}

export function validateCustomWorkingTime(text: string): string | undefined {
  return parseWorkingTimeSec(text) === undefined ? WORKING_TIME_HINT : undefined;
}

/** Returns undefined while a field is invalid. The title of `initialSetup` is kept only while it names the same dive. */
export function parseSetupForm(values: SetupFormValues, initialSetup: TimerSetup): TimerSetup | undefined {
  const { discipline, countingMode, venue, workingTime } = values;
  const { sequence, error } = parseSequenceText(values.sequenceText);
  const workingTimeSec =
    workingTime === "custom"
      ? parseWorkingTimeSec(values.customWorkingTimeText)
      : WORKING_TIMES_SEC[discipline][workingTime];
  if (error || workingTimeSec === undefined) return undefined;

  const isSameDive =
    discipline === initialSetup.discipline && formatSequence(sequence) === formatSequence(initialSetup.sequence);
  return { discipline, sequence, workingTimeSec, countingMode, venue, title: isSameDive ? initialSetup.title : "" };
}
