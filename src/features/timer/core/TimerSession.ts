import type { Discipline } from "../../../api/types";

export const MIN_WORKING_TIME_SEC = 5;
export const MAX_WORKING_TIME_SEC = 300;
export const MAX_SEQUENCE_LENGTH = 24;
export const MAX_TAP_COUNT = 600;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;

/** The shortened time is the one for a lowered exit altitude. */
export const WORKING_TIMES_SEC: Record<Discipline, { standard: number; shortened: number }> = {
  "4way": { standard: 35, shortened: 20 },
  "8way": { standard: 50, shortened: 30 },
};

/** `formation` takes one tap per code; `judge` takes two per block. */
export const COUNTING_MODES = ["formation", "judge"] as const;
export type CountingMode = (typeof COUNTING_MODES)[number];

export const VENUES = ["sky", "tunnel"] as const;
export type Venue = (typeof VENUES)[number];

export interface TimerSetup {
  discipline: Discipline;
  sequence: string[];
  workingTimeSec: number;
  countingMode: CountingMode;
  venue: Venue;
  /** The name of a draw's round or of a library video; otherwise empty. */
  title: string;
}

export type TimedVideo = { kind: "phone"; uri: string } | { kind: "library"; itemId: string };

export interface TimerSession extends TimerSetup {
  id: string;
  /** Whole milliseconds from the exit, ascending and inside the working time. The exit itself is omitted. */
  taps: number[];
  bustTapIndexes: number[];
  /** One entry per omission: the index of the tap that follows it. */
  omissionTapIndexes: number[];
  note: string;
  isInterrupted: boolean;
  video?: TimedVideo & { exitSec: number };
  /** An ISO 8601 instant in UTC. */
  createdAt: string;
}

export function createTimerSession(setup: TimerSetup, id: string, createdAt: Date): TimerSession {
  const { discipline, sequence, workingTimeSec, countingMode, venue, title } = setup;
  return {
    id,
    discipline,
    sequence,
    workingTimeSec,
    countingMode,
    venue,
    title,
    taps: [],
    bustTapIndexes: [],
    omissionTapIndexes: [],
    note: "",
    isInterrupted: false,
    createdAt: createdAt.toISOString(),
  };
}

export function isInWorkingTime(tapMs: number, workingTimeSec: number): boolean {
  return tapMs >= 0 && tapMs <= workingTimeSec * 1000;
}
