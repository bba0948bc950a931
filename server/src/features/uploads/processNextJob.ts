import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { toApplicationError } from "../../http/createErrorHandler";
import { EMPTY_ITEM_CONTENT, type ItemRecord } from "../catalogue/itemRecord";
import { findItemRecord, saveItem } from "../catalogue/itemStore";
import { createMediaBatch } from "../import/createMediaBatch";
import type { TranscodeOptions } from "../transcoding/transcodeVideo";
import { claimNextJob, findJob, getJob, recordJobProgress, setJobStatus } from "./jobQueries";
import type { VideoJob } from "./schemas";
import { deleteUnusedSourceFiles, prepareSourceDirectory } from "./sourceFiles";
import { suggestVideoDetails } from "./suggestVideoDetails";

/** A recording that takes the server down, for example by exhausting its memory, must not do so at every start. */
export const MAX_ATTEMPT_COUNT = 3;
/** Each recorded step is a synchronous disk write. */
const PROGRESS_STEP_PERCENT = 5;
/** Leaves about half of the cores free. With all of them busy, even ffmpeg's lowest priority triples the API's p99. */
const THREAD_COUNT = Math.max(1, Math.floor(availableParallelism() / 4));

function createDraftRecord(context: ServerContext, job: VideoJob): ItemRecord {
  const { title, formationCodes, discipline = job.settings.discipline } = suggestVideoDetails(job.fileName);
  return {
    ...EMPTY_ITEM_CONTENT,
    ...job.settings,
    id: job.itemId,
    type: "video",
    title,
    discipline,
    formationCodes,
    tags: [],
    status: "draft",
    publishedAt: context.getCurrentTime().toISOString(),
    sourceFingerprints: {},
    isCoachEdited: true,
  };
}

/** Records progress, and stops ffmpeg when the server stops or a coach cancels the job. */
function createTranscodeOptions(context: ServerContext, jobId: string, stopSignal?: AbortSignal): TranscodeOptions {
  const cancellation = new AbortController();
  return {
    signal: AbortSignal.any(stopSignal ? [stopSignal, cancellation.signal] : [cancellation.signal]),
    threadCount: THREAD_COUNT,
    onProgress: (fraction) => {
      // ffmpeg's output handler calls this, where a throw would end the process.
      try {
        const percent = Math.floor(fraction * 100);
        if (percent >= getJob(context, jobId).progressPercent + PROGRESS_STEP_PERCENT) {
          recordJobProgress(context, jobId, percent);
        }
      } catch (error) {
        cancellation.abort(error);
      }
    },
  };
}

/** Safe to repeat after a crash: the item changes in one transaction, and only in its video fields if it exists. */
async function processJob(context: ServerContext, job: VideoJob, stopSignal?: AbortSignal): Promise<void> {
  if (job.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApplicationError("conflict", `the server stopped ${MAX_ATTEMPT_COUNT} times while processing this file`);
  }
  const path = join(await prepareSourceDirectory(context), job.id);
  if (!existsSync(path))
    throw new ApplicationError("not_found", "the file is no longer on the server; upload it again");

  const mediaBatch = createMediaBatch(context, createTranscodeOptions(context, job.id, stopSignal));
  try {
    const video = await mediaBatch.addVideo({ name: job.fileName, path, isDirectory: false });
    if (!findJob(context, job.id)) return;
    const record = findItemRecord(context, job.itemId) ?? createDraftRecord(context, job);
    await saveItem(context, { ...record, ...video, isCoachEdited: true });
  } finally {
    await mediaBatch.deleteUnusedFiles();
  }
}

/** Processes the oldest waiting job, and returns false if there is none. `stopSignal` puts the job back in the queue. */
export async function processNextJob(context: ServerContext, stopSignal?: AbortSignal): Promise<boolean> {
  const job = claimNextJob(context);
  if (!job) return false;
  try {
    await processJob(context, job, stopSignal);
    setJobStatus(context, job.id, "done");
  } catch (error) {
    if (stopSignal?.aborted) {
      setJobStatus(context, job.id, "queued");
    } else {
      context.logger.warn({ err: error, jobId: job.id }, "Failed to process a video");
      setJobStatus(context, job.id, "failed", toApplicationError(error).message);
    }
  }
  await deleteUnusedSourceFiles(context);
  return true;
}
