import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Readable } from "node:stream";
import { expect, onTestFinished, test } from "vitest";
import type { ServerContext } from "../../composition/ServerContext";
import { openDataDirectory } from "../../db/openDataDirectory";
import { createTemporaryDirectory } from "../../testing/createTemporaryDirectory";
import { createTestServer } from "../../testing/createTestServer";
import { createUploadRequest, queueVideo } from "../../testing/queueVideo";
import { createBackup } from "../backup/createBackup";
import { deleteExpiredJobs } from "./jobActions";
import { receiveChunk } from "./receiveChunk";
import { startUpload } from "./startUpload";

async function restoreBackup(context: ServerContext): Promise<ServerContext> {
  const dataDirectory = createTemporaryDirectory();
  await createBackup(context, dataDirectory);
  const restoredContext = { ...context, dataDirectory, database: openDataDirectory(dataDirectory) };
  onTestFinished(() => void restoredContext.database.close());
  await deleteExpiredJobs(restoredContext);
  return restoredContext;
}

test("a backup holds a recording that waits for processing", async () => {
  const { context } = createTestServer();
  const { id } = await queueVideo(context, Buffer.from("recording"));
  const { dataDirectory } = await restoreBackup(context);
  expect(readFileSync(join(dataDirectory, "uploads", id), "utf8")).toBe("recording");
});

test("an upload that was unfinished in the backup starts again from its first byte", async () => {
  const { context } = createTestServer();
  const { id: jobId } = await startUpload(context, createUploadRequest(6));
  await receiveChunk(context, { jobId, offsetBytes: 0, sizeBytes: 3, stream: Readable.from(["abc"]) });
  expect(await startUpload(await restoreBackup(context), createUploadRequest(6))).toMatchObject({ receivedBytes: 0 });
});
