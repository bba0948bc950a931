import { waitForNextTask } from "../../waitForNextTask";

/** A computation that yields wherever it can be interrupted. */
export type Planning<Result> = Generator<void, Result, void>;

/** With the step that overruns it, a slice takes about one frame. */
const SLICE_DURATION_MS = 8;

export function completePlanning<Result>(planning: Planning<Result>): Result {
  let step = planning.next();
  while (!step.done) step = planning.next();
  return step.value;
}

/** Runs `planning` in short slices, between which renders and touches are handled. Rejects once `signal` aborts. */
export async function completePlanningInSlices<Result>(
  planning: Planning<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await waitForNextTask();
    if (signal?.aborted) throw new Error("Planning was aborted by its signal");
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    do {
      const step = planning.next();
      if (step.done) return step.value;
    } while (performance.now() < deadlineMs);
  }
}
