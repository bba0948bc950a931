import { z } from "zod";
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

const workingTimeSchema = z.coerce.number().int().min(MIN_WORKING_TIME_SEC).max(MAX_WORKING_TIME_SEC);

export function parseWorkingTimeSec(text: unknown): number | undefined {
  return workingTimeSchema.safeParse(text).data;
}

/** An absent or invalid parameter takes its default. */
export function parseTimerParameters(parameters: TimerParameters, defaults: TimerDefaults): TimerSetup {
  const discipline = parseDiscipline(parameters.discipline?.toString()) ?? defaults.discipline;
  return {
    discipline,
    sequence: parseSequenceText(parameters.codes?.toString() ?? "").sequence,
    workingTimeSec: parseWorkingTimeSec(parameters.workingTimeSec) ?? WORKING_TIMES_SEC[discipline].standard,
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
