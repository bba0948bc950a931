import { statfs } from "node:fs/promises";
import { extname } from "node:path";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { findItemRecord } from "../catalogue/itemStore";
import { assertSizeWithinLimit, MEBIBYTE } from "../transcoding/assertSizeWithinLimit";
import { MAX_VIDEO_SIZE_BYTES, VIDEO_EXTENSIONS } from "../transcoding/transcodeVideo";
import { insertJob, resumeJob } from "./jobQueries";
import type { UploadRequest, VideoJob } from "./schemas";

/** Left free, so that an upload cannot stop the database from writing. */
const RESERVED_DISK_BYTES = 256 * MEBIBYTE;

function assertValidUpload(context: ServerContext, { fileName, sizeBytes, replacedItemId }: UploadRequest): void {
  if (!VIDEO_EXTENSIONS.includes(extname(fileName).toLowerCase())) {
    throw new ApplicationError("unsupported_media_type", `the file must be a video (${VIDEO_EXTENSIONS.join(" ")})`);
  }
  if (sizeBytes === 0) throw new ApplicationError("invalid_request", "the file is empty");
  assertSizeWithinLimit(sizeBytes, MAX_VIDEO_SIZE_BYTES);
  if (replacedItemId !== undefined && findItemRecord(context, replacedItemId)?.type !== "video") {
    throw new ApplicationError("not_found", `No video has id "${replacedItemId}"`);
  }
}

/** Accepts or refuses a file before any of it is sent. An interrupted upload of the same file is continued. */
export async function startUpload(context: ServerContext, request: UploadRequest): Promise<VideoJob> {
  assertValidUpload(context, request);
  const { bavail: freeBlockCount, bsize: blockSizeBytes } = await statfs(context.dataDirectory);
  const resumedJob = resumeJob(context, request);
  const remainingBytes = request.sizeBytes - (resumedJob?.receivedBytes ?? 0);
  if (freeBlockCount * blockSizeBytes < remainingBytes + RESERVED_DISK_BYTES) {
    throw new ApplicationError("storage_unavailable", "the server has too little free disk space for this file");
  }
  return resumedJob ?? insertJob(context, request);
}
