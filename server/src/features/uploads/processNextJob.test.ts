import { readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { millisecondsInDay } from "date-fns/constants";
import { expect, test, vi } from "vitest";
import type { ServerContext } from "../../composition/ServerContext";
import { createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createTestServer } from "../../testing/createTestServer";
import { createUploadRequest, queueVideo } from "../../testing/queueVideo";
import { createClip } from "../../testing/testClips";
import { findItemRecord, saveItem } from "../catalogue/itemStore";
import { deleteExpiredJobs, dismissJob, retryJob } from "./jobActions";
import { claimNextJob, getJob, listJobs } from "./jobQueries";
import { MAX_ATTEMPT_COUNT, processNextJob } from "./processNextJob";
import { startUpload } from "./startUpload";
import { startVideoWorker } from "./startVideoWorker";

const NOT_A_VIDEO = Buffer.from("not a video");
const readClip = () => readFileSync(createClip());
const listFiles = (context: ServerContext, directoryName: string) =>
  readdirSync(join(context.dataDirectory, directoryName));

async function savePublishedVideo(context: ServerContext) {
  await saveItem(context, createVideoRecord(await storeTestFile(context, "mp4")));
  return findItemRecord(context, "video")!;
}

test("turns an upload into a draft with the details of its file name", async () => {
  const { context } = createTestServer();
  const job = await queueVideo(context, readClip(), { fileName: "8way dive A-13.mov" });
  await processNextJob(context);
  expect(findItemRecord(context, job.itemId)).toMatchObject({
    status: "draft",
    title: "8way dive A-13",
    discipline: "8way",
    formationCodes: ["A", "13"],
    frameCount: 30,
    isCoachEdited: true,
  });
});

test("deletes the recording once it is processed", async () => {
  const { context } = createTestServer();
  await queueVideo(context, readClip());
  await processNextJob(context);
  expect(listFiles(context, "uploads")).toEqual([]);
});

test("keeps a replaced video live until the new one is ready", async () => {
  const { context } = createTestServer();
  const original = await savePublishedVideo(context);
  await queueVideo(context, readClip(), { replacedItemId: "video" });
  const processing = processNextJob(context);
  expect(findItemRecord(context, "video")).toEqual(original);
  await processing;
  expect(findItemRecord(context, "video")).toMatchObject({ status: "published", frameCount: 30, isCoachEdited: true });
  expect(listFiles(context, "media")).not.toContain(original.renditions[0]?.mediaKey);
});

test("keeps an edit that was made while the replacement was processed", async () => {
  const { context } = createTestServer();
  const original = await savePublishedVideo(context);
  await queueVideo(context, readClip(), { replacedItemId: "video" });
  await Promise.all([processNextJob(context), saveItem(context, { ...original, title: "Edited" })]);
  expect(findItemRecord(context, "video")).toMatchObject({ title: "Edited", frameCount: 30 });
});

test("leaves the item as it was when its replacement fails, and records why", async () => {
  const { context } = createTestServer();
  const original = await savePublishedVideo(context);
  const job = await queueVideo(context, NOT_A_VIDEO, { replacedItemId: "video" });
  await processNextJob(context);
  expect(getJob(context, job.id)).toMatchObject({ status: "failed", errorMessage: expect.stringContaining("damaged") });
  expect(findItemRecord(context, "video")).toEqual(original);
});

test("says so when the recording is missing", async () => {
  const { context } = createTestServer();
  const job = await queueVideo(context, NOT_A_VIDEO);
  rmSync(join(context.dataDirectory, "uploads", job.id));
  await processNextJob(context);
  expect(getJob(context, job.id).errorMessage).toContain("upload it again");
});

test("gives up on a job that keeps crashing the server, until a coach retries it", async () => {
  const { context } = createTestServer();
  const job = await queueVideo(context, readClip());
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) claimNextJob(context);
  await processNextJob(context);
  expect(getJob(context, job.id).status).toBe("failed");
  retryJob(context, job.id);
  await processNextJob(context);
  expect(getJob(context, job.id).status).toBe("done");
});

test("leaves no item and no file when the job is cancelled during processing", async () => {
  const { context } = createTestServer();
  const job = await queueVideo(context, readClip());
  const processing = processNextJob(context);
  await vi.waitUntil(() => readdirSync(context.dataDirectory).includes("temporary"), { interval: 1, timeout: 30_000 });
  await dismissJob(context, job.id);
  await processing;
  expect(findItemRecord(context, job.itemId)).toBeUndefined();
  expect(readdirSync(context.dataDirectory, { recursive: true }).filter((path) => path.includes("/"))).toEqual([]);
});

test("puts the job back in the queue when the server stops", async () => {
  const { context } = createTestServer();
  const job = await queueVideo(context, readClip());
  await processNextJob(context, AbortSignal.abort());
  expect(getJob(context, job.id)).toMatchObject({ status: "queued", attemptCount: 0 });
});

test("the worker carries on after a failed job", async () => {
  const { context } = createTestServer();
  await queueVideo(context, NOT_A_VIDEO);
  const { id } = await queueVideo(context, readClip());
  const worker = startVideoWorker(context);
  await vi.waitUntil(() => getJob(context, id).status === "done", 90_000).finally(worker.stop);
  expect(listJobs(context).map(({ status }) => status)).toEqual(["failed", "done"]);
});

test("an abandoned upload is deleted after a week, and a queued one is not", async () => {
  const { context, advanceClock } = createTestServer();
  await startUpload(context, createUploadRequest(100));
  await queueVideo(context, NOT_A_VIDEO);
  advanceClock(8 * millisecondsInDay);
  await deleteExpiredJobs(context);
  expect(listJobs(context)).toMatchObject([{ status: "queued" }]);
});
