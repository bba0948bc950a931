import { isInWorkingTime, MAX_TAP_COUNT } from "../../timer/core/TimerSession";

export interface VideoMarks {
  /** The video's position at the exit, or null until it is marked. */
  exitSec: number | null;
  /** Milliseconds from the exit, in the order they were logged, which a scrub back makes differ from dive order. */
  loggedTaps: number[];
}

export const NO_MARKS: VideoMarks = { exitSec: null, loggedTaps: [] };

export type MarkRefusal = "before_exit" | "after_working_time" | "same_frame" | "too_many_taps";

interface MarkInput {
  positionSec: number;
  workingTimeSec: number;
  /** Used only to recognise a second tap on one frame. */
  frameRate: number;
}

/** The first mark is the exit and each later one a point. The position is the clock, so the speed has no effect. */
export function addMark(
  marks: VideoMarks,
  { positionSec, workingTimeSec, frameRate }: MarkInput,
): VideoMarks | MarkRefusal {
  if (marks.exitSec === null) return { exitSec: positionSec, loggedTaps: [] };

  const tapMs = Math.round((positionSec - marks.exitSec) * 1000);
  const halfFrameMs = 500 / frameRate;
  if ([0, ...marks.loggedTaps].some((loggedMs) => Math.abs(tapMs - loggedMs) < halfFrameMs)) return "same_frame";
  if (tapMs < 0) return "before_exit";
  if (!isInWorkingTime(tapMs, workingTimeSec)) return "after_working_time";
  if (marks.loggedTaps.length >= MAX_TAP_COUNT) return "too_many_taps";
  return { ...marks, loggedTaps: [...marks.loggedTaps, tapMs] };
}

/** Removes the latest point, or the exit when no point is left. */
export function undoMark(marks: VideoMarks): VideoMarks {
  return marks.loggedTaps.length === 0 ? NO_MARKS : { ...marks, loggedTaps: marks.loggedTaps.slice(0, -1) };
}

export function listTapsInDiveOrder({ loggedTaps }: VideoMarks): number[] {
  return [...loggedTaps].sort((first, second) => first - second);
}
