import { setTimeout } from "node:timers/promises";
import { millisecondsInDay } from "date-fns/constants";
import type { ServerContext } from "../../composition/ServerContext";
import { deleteOrphanFiles } from "../media/deleteOrphanFiles";
import { deleteExpiredJobs } from "./jobActions";
import { processNextJob } from "./processNextJob";

const POLL_INTERVAL_MS = 1000;
const CLEANUP_INTERVAL_MS = millisecondsInDay;

export interface VideoWorker {
  /** Stops ffmpeg and resolves once the worker no longer uses the database. The next start repeats its job. */
  stop: () => Promise<void>;
}

async function runWorker(context: ServerContext, signal: AbortSignal): Promise<void> {
  let nextCleanupAtMs = 0;
  while (!signal.aborted) {
    try {
      if (context.getCurrentTime().getTime() >= nextCleanupAtMs) {
        nextCleanupAtMs = context.getCurrentTime().getTime() + CLEANUP_INTERVAL_MS;
        await deleteExpiredJobs(context);
        await deleteOrphanFiles(context);
      }
      if (await processNextJob(context, signal)) continue;
    } catch (err) {
      context.logger.error({ err }, "The video worker failed and will try again");
    }
    // The timer rejects only when `signal` aborts, which ends the loop.
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}

/** Processes uploaded videos one at a time, and deletes unused files at the start and daily. Run one per database. */
export function startVideoWorker(context: ServerContext): VideoWorker {
  const controller = new AbortController();
  const completion = runWorker(context, controller.signal);
  return {
    stop: () => {
      controller.abort();
      return completion;
    },
  };
}
