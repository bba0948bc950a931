import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { MAX_VIDEO_SIZE_BYTES } from "../../features/transcoding/transcodeVideo";
import { getJob, listJobs } from "../../features/uploads/jobQueries";
import { processNextJob } from "../../features/uploads/processNextJob";
import type { UploadRequest } from "../../features/uploads/schemas";
import { createConsoleClient } from "../../testing/createConsoleClient";
import { createUploadRequest, queueVideo } from "../../testing/queueVideo";
import { createClip } from "../../testing/testClips";

function createClient() {
  const client = createConsoleClient();
  return {
    ...client,
    startUpload: (overrides?: Partial<UploadRequest>) =>
      client.sendScriptRequest("post", "/admin/uploads").send(createUploadRequest(6, overrides)),
    sendChunk: (jobId: string, offset: number, text: string) =>
      client.sendScriptRequest("put", `/admin/uploads/${jobId}?offset=${offset}`).type("bin").send(Buffer.from(text)),
    readSource: (jobId: string) => readFileSync(join(client.context.dataDirectory, "uploads", jobId), "utf8"),
  };
}

test("queues a file only once its last chunk is on disk", async () => {
  const { context, startUpload, sendChunk, readSource } = createClient();
  const { id } = (await startUpload()).body;
  await sendChunk(id, 0, "abc").expect(200, { id, receivedBytes: 3 });
  expect(getJob(context, id).status).toBe("uploading");
  await sendChunk(id, 3, "def").expect(200, { id, receivedBytes: 6 });
  expect([getJob(context, id).status, readSource(id)]).toEqual(["queued", "abcdef"]);
});

test.each([0, 5])("answers a chunk at the wrong offset %i with the offset to continue from", async (offset) => {
  const { startUpload, sendChunk, readSource } = createClient();
  const { id } = (await startUpload()).body;
  await sendChunk(id, 0, "abc");
  await sendChunk(id, offset, "x").expect(200, { id, receivedBytes: 3 });
  expect(readSource(id)).toBe("abc");
});

test("refuses bytes beyond the declared size", async () => {
  const { startUpload, sendChunk } = createClient();
  await sendChunk((await startUpload()).body.id, 0, "abcdefg").expect(413);
});

test("does not continue another recording that has the same name and size", async () => {
  const { startUpload } = createClient();
  expect((await startUpload({ fileModifiedAtMs: 2 })).body.id).not.toBe((await startUpload()).body.id);
});

test.each([
  [{ sizeBytes: MAX_VIDEO_SIZE_BYTES + 1 }, 413],
  [{ sizeBytes: 0 }, 400],
  [{ fileName: "notes.txt" }, 415],
  [{ replacedItemId: "unknown" }, 404],
])("refuses %j before any byte is sent", async (overrides, status) => {
  const { context, startUpload } = createClient();
  await startUpload(overrides).expect(status);
  expect(listJobs(context)).toEqual([]);
});

test("refuses the next chunk of a cancelled upload", async () => {
  const { startUpload, sendChunk, submitForm } = createClient();
  const { id } = (await startUpload()).body;
  await submitForm(`/admin/uploads/${id}/dismiss`).expect(303);
  await sendChunk(id, 0, "abc").expect(404);
});

test("shows why a job failed, and queues it again on Retry", async () => {
  const { context, getPage, submitForm } = createClient();
  const { id } = await queueVideo(context, Buffer.from("not a video"));
  await processNextJob(context);
  expect((await getPage("/admin/uploads")).text).toContain("Could not be processed: the file is damaged");
  await submitForm(`/admin/uploads/${id}/retry`);
  expect(getJob(context, id).status).toBe("queued");
});

test("publishes the listed jobs that are ready, and no other", async () => {
  const { context, submitForm, getAsAthlete } = createClient();
  const content = readFileSync(createClip());
  const [readyJob, waitingJob] = [await queueVideo(context, content), await queueVideo(context, content)];
  await processNextJob(context);
  await submitForm("/admin/uploads/publish", { jobIds: [readyJob.id, waitingJob.id] }).expect(303);
  expect((await getAsAthlete("/catalogue")).items).toMatchObject([{ id: readyJob.itemId }]);
});
