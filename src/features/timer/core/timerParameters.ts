import { formatSequence } from "../../../core/codeSequence";
import { parseDiscipline } from "../../../core/disciplines";
import { parseSequenceText } from "./sequenceText";
import {
  COUNTING_MODES,
  MAX_TITLE_LENGTH,
  MAX_WORKING_TIME_SEC,
  MIN_WORKING_TIME_SEC,
  VENUES,
  WORKING_TIMES_SEC,
  type TimerSetup,
} from "./TimerSession";

/** A setup as route parameters, which can hold any text and can be repeated. */
export type TimerParameters = Partial<
  Record<"discipline" | "codes" | "title" | "workingTimeSec" | "countingMode" | "venue", string | string[]>
>;

export type TimerDefaults = Pick<TimerSetup, "discipline" | "countingMode" | "venue">;

/** Returns undefined unless `text` is a whole number of seconds within the limits. */
export function parseWorkingTimeSec(text: string): number | undefined {
  if (!/^\d+$/.test(text.trim())) return undefined;
  const workingTimeSec = Number(text);
  return workingTimeSec >= MIN_WORKING_TIME_SEC && workingTimeSec <= MAX_WORKING_TIME_SEC ? workingTimeSec : undefined;
}

/** An absent or invalid parameter takes its default. */
export function parseTimerParameters(parameters: TimerParameters, defaults: TimerDefaults): TimerSetup {
  const discipline = parseDiscipline(parameters.discipline?.toString()) ?? defaults.discipline;
  return {
    discipline,
    sequence: parseSequenceText(parameters.codes?.toString() ?? "").sequence,
    workingTimeSec:
      parseWorkingTimeSec(parameters.workingTimeSec?.toString() ?? "") ?? WORKING_TIMES_SEC[discipline].standard,
    countingMode: COUNTING_MODES.find((mode) => mode === parameters.countingMode) ?? defaults.countingMode,
    venue: VENUES.find((venue) => venue === parameters.venue) ?? defaults.venue,
    title: (parameters.title?.toString() ?? "").slice(0, MAX_TITLE_LENGTH),
  };
}

export function createTimerParameters(setup: TimerSetup): Record<keyof TimerParameters, string> {
  const { discipline, sequence, title, workingTimeSec, countingMode, venue } = setup;
  const codes = formatSequence(sequence);
  return { discipline, codes, title, workingTimeSec: String(workingTimeSec), countingMode, venue };
}
