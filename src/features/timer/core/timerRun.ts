import { isInWorkingTime, MAX_TAP_COUNT } from "./TimerSession";

export interface TimerRun {
  /** `finished` was ended by the user, and `interrupted` by leaving the app. */
  phase: "ready" | "running" | "expired" | "interrupted" | "finished";
  /** On the touch clock, which has no fixed origin and is compared with no other clock. */
  exitTimestampMs: number;
  taps: number[];
}

export const READY_RUN: TimerRun = { phase: "ready", exitTimestampMs: 0, taps: [] };

/** A tap counts by its own timestamp, so one that is delivered after the clock has expired can still count. */
export function applyTap(run: TimerRun, timestampMs: number, workingTimeSec: number): TimerRun {
  if (run.phase === "ready") return { ...run, phase: "running", exitTimestampMs: timestampMs };
  if (run.phase === "interrupted" || run.phase === "finished") return run;

  const tapMs = Math.round(timestampMs - run.exitTimestampMs);
  if (tapMs <= (run.taps.at(-1) ?? 0)) return run;
  if (!isInWorkingTime(tapMs, workingTimeSec)) return stopRun(run, "expired");
  return run.taps.length < MAX_TAP_COUNT ? { ...run, taps: [...run.taps, tapMs] } : run;
}

/** Changes only a run in progress. */
export function stopRun(run: TimerRun, phase: "expired" | "interrupted" | "finished"): TimerRun {
  return run.phase === "running" ? { ...run, phase } : run;
}
