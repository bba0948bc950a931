import { Readable } from "node:stream";
import type { ServerContext } from "../composition/ServerContext";
import { receiveChunk } from "../features/uploads/receiveChunk";
import type { UploadRequest, VideoJob } from "../features/uploads/schemas";
import { startUpload } from "../features/uploads/startUpload";

export function createUploadRequest(sizeBytes: number, overrides: Partial<UploadRequest> = {}): UploadRequest {
  const settings = { discipline: "4way", section: "training", level: "all", free: true } as const;
  return { fileName: "Dive A-13.mov", fileModifiedAtMs: 1, sizeBytes, settings, ...overrides };
}

/** Uploads `content` in one chunk and returns its queued job. */
export async function queueVideo(
  context: ServerContext,
  content: Buffer,
  overrides?: Partial<UploadRequest>,
): Promise<VideoJob> {
  const { id: jobId } = await startUpload(context, createUploadRequest(content.length, overrides));
  return receiveChunk(context, { jobId, offsetBytes: 0, sizeBytes: content.length, stream: Readable.from([content]) });
}
