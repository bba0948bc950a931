import { constants } from "node:fs";
import { open } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { flushToDisk } from "../media/mediaFiles";
import { getJob, recordReceivedBytes } from "./jobQueries";
import type { VideoJob } from "./schemas";
import { prepareSourceDirectory } from "./sourceFiles";

export interface Chunk {
  jobId: string;
  offsetBytes: number;
  /** The exact length of `stream`. */
  sizeBytes: number;
  stream: Readable;
}

/**
 * Streams one part of an upload to disk, and returns the job once the bytes and their count are durable. A chunk that
 * does not start at `receivedBytes`, such as a retry after a lost reply, is ignored; the job says where to continue.
 */
export async function receiveChunk(context: ServerContext, chunk: Chunk): Promise<VideoJob> {
  const { jobId, offsetBytes, sizeBytes, stream } = chunk;
  const job = getJob(context, jobId);
  if (job.status !== "uploading" || offsetBytes !== job.receivedBytes) return job;
  if (offsetBytes + sizeBytes > job.sizeBytes) {
    const message = `the chunk ends at byte ${offsetBytes + sizeBytes}, but the file has ${job.sizeBytes} bytes`;
    throw new ApplicationError("payload_too_large", message);
  }

  const directory = await prepareSourceDirectory(context);
  const sourcePath = join(directory, job.id);
  const file = await open(sourcePath, constants.O_WRONLY | constants.O_CREAT);
  await pipeline(stream, file.createWriteStream({ start: offsetBytes })).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== "ECONNRESET" && cause.code !== "ERR_STREAM_PREMATURE_CLOSE") throw cause;
    throw new ApplicationError("invalid_request", "the connection closed before the chunk was complete", { cause });
  });

  // Cancelling the job during the transfer deletes its file.
  getJob(context, jobId);
  await flushToDisk(sourcePath);
  if (offsetBytes === 0) await flushToDisk(directory);
  recordReceivedBytes(context, jobId, offsetBytes + sizeBytes);
  return getJob(context, jobId);
}
