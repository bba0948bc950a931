import { existsSync } from "node:fs";
import { join } from "node:path";
import { millisecondsInDay } from "date-fns/constants";
import type { ServerContext } from "../../composition/ServerContext";
import { deleteJob, findJob, listJobs, setJobStatus } from "./jobQueries";
import { deleteUnusedSourceFiles, prepareSourceDirectory } from "./sourceFiles";

const JOB_RETENTION_MS = 7 * millisecondsInDay;

/** Only a failed job is queued again. */
export function retryJob(context: ServerContext, jobId: string): void {
  if (findJob(context, jobId)?.status === "failed") setJobStatus(context, jobId, "queued");
}

/** Cancels the job if it is unfinished and deletes its recording. An item that it has created stays. */
export async function dismissJob(context: ServerContext, jobId: string): Promise<void> {
  deleteJob(context, jobId);
  await deleteUnusedSourceFiles(context);
}

/** Cancels the upload that created the item and every replacement of its video. */
export async function dismissItemJobs(context: ServerContext, itemId: string): Promise<void> {
  for (const job of listJobs(context)) if (job.itemId === itemId) deleteJob(context, job.id);
  await deleteUnusedSourceFiles(context);
}

/** Removes finished jobs and abandoned uploads after a week. A failed job stays until a coach has seen it. */
export async function deleteExpiredJobs(context: ServerContext): Promise<void> {
  const directory = await prepareSourceDirectory(context);
  for (const { id, status, receivedBytes, createdAt } of listJobs(context)) {
    const isExpired = context.getCurrentTime().getTime() - Date.parse(createdAt) > JOB_RETENTION_MS;
    // A restored backup has the row of an unfinished upload but not its bytes, so it cannot be continued.
    const hasLostBytes = status === "uploading" && receivedBytes > 0 && !existsSync(join(directory, id));
    if (hasLostBytes || (isExpired && (status === "done" || status === "uploading"))) deleteJob(context, id);
  }
  await deleteUnusedSourceFiles(context);
}
