import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { ApplicationError } from "../../errors";
import type { UploadRequest, VideoJob } from "./schemas";

type JobRow = Omit<VideoJob, "settings"> & { settingsJson: string };

const JOB_COLUMNS = `
  id, item_id AS itemId, status, file_name AS fileName, size_bytes AS sizeBytes, received_bytes AS receivedBytes,
  settings_json AS settingsJson, progress_percent AS progressPercent, attempt_count AS attemptCount,
  error_message AS errorMessage, created_at AS createdAt`;

function selectJobs({ database }: ServerContext, sql: string, ...parameters: unknown[]): VideoJob[] {
  const rows = getStatement<JobRow>(database, sql).all(...parameters);
  return rows.map(({ settingsJson, ...job }) => ({ ...job, settings: JSON.parse(settingsJson) }));
}

export function findJob(context: ServerContext, jobId: string): VideoJob | undefined {
  return selectJobs(context, `SELECT ${JOB_COLUMNS} FROM video_jobs WHERE id = ?`, jobId)[0];
}

export function getJob(context: ServerContext, jobId: string): VideoJob {
  const job = findJob(context, jobId);
  if (!job) throw new ApplicationError("not_found", "the upload has been cancelled");
  return job;
}

/** Oldest first, which is the order of processing. */
export function listJobs(context: ServerContext): VideoJob[] {
  return selectJobs(context, `SELECT ${JOB_COLUMNS} FROM video_jobs ORDER BY rowid`);
}

export function insertJob(context: ServerContext, { settings, replacedItemId, ...file }: UploadRequest): VideoJob {
  const id = randomUUID();
  const createdAt = context.getCurrentTime().toISOString();
  getStatement(
    context.database,
    `INSERT INTO video_jobs (id, item_id, status, file_name, file_modified_at_ms, size_bytes, settings_json, created_at)
     VALUES (@id, @itemId, 'uploading', @fileName, @fileModifiedAtMs, @sizeBytes, @settingsJson, @createdAt)`,
  ).run({ ...file, id, itemId: replacedItemId ?? id, settingsJson: JSON.stringify(settings), createdAt });
  return getJob(context, id);
}

/** Returns the unfinished upload of the same file for the same purpose, if there is one, with the new settings. */
export function resumeJob(context: ServerContext, request: UploadRequest): VideoJob | undefined {
  const sql = `UPDATE video_jobs SET settings_json = @settingsJson
    WHERE status = 'uploading' AND file_name = @fileName AND file_modified_at_ms = @fileModifiedAtMs
      AND size_bytes = @sizeBytes AND item_id = coalesce(@replacedItemId, id)
    RETURNING ${JOB_COLUMNS}`;
  const { settings, replacedItemId = null, ...file } = request;
  return selectJobs(context, sql, { ...file, replacedItemId, settingsJson: JSON.stringify(settings) })[0];
}

/** Queues the job once `receivedBytes` is the whole file. */
export function recordReceivedBytes({ database }: ServerContext, jobId: string, receivedBytes: number): void {
  getStatement(
    database,
    `UPDATE video_jobs SET received_bytes = @receivedBytes, status = iif(size_bytes = @receivedBytes, 'queued', status)
     WHERE id = @jobId AND status = 'uploading' AND received_bytes < @receivedBytes`,
  ).run({ jobId, receivedBytes });
}

/** Starts an attempt at the oldest waiting job. There is one worker, so a `processing` job is one that a crash left. */
export function claimNextJob(context: ServerContext): VideoJob | undefined {
  // Reading first keeps an idle worker from taking the write lock, which an import in another process may hold.
  const selectSql = "SELECT id FROM video_jobs WHERE status IN ('queued', 'processing') ORDER BY rowid LIMIT 1";
  const jobId = getStatement<string>(context.database, selectSql).pluck().get();
  if (jobId === undefined) return undefined;
  const sql = `UPDATE video_jobs SET status = 'processing', progress_percent = 0, attempt_count = attempt_count + 1
    WHERE id = ? RETURNING ${JOB_COLUMNS}`;
  return selectJobs(context, sql, jobId)[0];
}

export function recordJobProgress({ database }: ServerContext, jobId: string, progressPercent: number): void {
  getStatement(database, "UPDATE video_jobs SET progress_percent = ? WHERE id = ?").run(progressPercent, jobId);
}

/** Ends the current attempt in an orderly way, which resets `attemptCount`. */
export function setJobStatus(
  { database }: ServerContext,
  jobId: string,
  status: "queued" | "failed" | "done",
  errorMessage: string | null = null,
): void {
  const sql = "UPDATE video_jobs SET status = ?, error_message = ?, attempt_count = 0 WHERE id = ?";
  getStatement(database, sql).run(status, errorMessage, jobId);
}

export function deleteJob({ database }: ServerContext, jobId: string): void {
  getStatement(database, "DELETE FROM video_jobs WHERE id = ?").run(jobId);
}
