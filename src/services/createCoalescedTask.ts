import { createSerialQueue } from "./createSerialQueue";

/**
 * Returns a function that resolves after a run of `task` that started after the call.
 * Runs never overlap, and all calls made during one run share the next.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createSerialQueue();
  let nextRun: Promise<void> | undefined;
  return () =>
    (nextRun ??= enqueue(() => {
      nextRun = undefined;
      return task();
    }));
}
