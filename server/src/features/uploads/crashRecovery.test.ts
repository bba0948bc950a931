import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { request as createRequest } from "node:http";
import { join } from "node:path";
import { destination } from "pino";
import request from "supertest";
import { expect, onTestFinished, test, vi } from "vitest";
import { createServerContext } from "../../composition/createServerContext";
import { parseConfiguration } from "../../composition/parseConfiguration";
import { createCoachHeaders } from "../../testing/createConsoleClient";
import { createUploadRequest } from "../../testing/queueVideo";
import { createProductionEnvironment, spawnEntryPoint } from "../../testing/spawnEntryPoint";
import { startSmtpServer } from "../../testing/startSmtpServer";
import { createClip, readEntries } from "../../testing/testClips";
import { getCatalogue } from "../catalogue/getCatalogue";
import { findItemRecord, saveItem } from "../catalogue/itemStore";
import { getMediaPath } from "../media/mediaFiles";
import { getJob } from "./jobQueries";
import type { UploadRequest } from "./schemas";

const LONG_CLIP = "-f lavfi -i testsrc2=size=480x270:rate=30:duration=6 -preset ultrafast";
const WAIT_OPTIONS = { interval: 5, timeout: 100_000 };

/** The production server as a child process, and a second connection to its database. */
async function startServerProcess() {
  const environment = { ...createProductionEnvironment((await startSmtpServer()).url), PUBLIC_URL: "http://127.0.0.1" };
  const context = createServerContext(parseConfiguration(environment), destination(process.stderr.fd));
  onTestFinished(() => void context.database.close());
  const headers = createCoachHeaders(context);
  const spawnServer = async () => {
    const child = spawnEntryPoint(["src/main.ts"], environment);
    return { child, origin: `http://127.0.0.1:${await child.waitForOutput(/"port":(\d+)/)}` };
  };
  let server = await spawnServer();

  const startUpload = async (content: Buffer, overrides?: Partial<UploadRequest>) => {
    const body = createUploadRequest(content.length, overrides);
    return (await request(server.origin).post("/admin/uploads").set(headers).send(body).expect(200)).body;
  };
  const sendChunk = (jobId: string, offset: number, chunk: Buffer) =>
    request(server.origin)
      .put(`/admin/uploads/${jobId}?offset=${offset}`)
      .set(headers)
      .type("bin")
      .send(chunk)
      .expect(200);

  return {
    context,
    startUpload,
    sendChunk,
    upload: async (content: Buffer, overrides?: Partial<UploadRequest>): Promise<string> =>
      (await sendChunk((await startUpload(content, overrides)).id, 0, content)).body.id,
    /** Sends the first half of `chunk` and leaves the request open. */
    sendHalfChunk: (jobId: string, offset: number, chunk: Buffer) =>
      createRequest(`${server.origin}/admin/uploads/${jobId}?offset=${offset}`, {
        method: "PUT",
        headers: { ...headers, "Content-Length": chunk.length },
      })
        .on("error", () => undefined)
        .write(chunk.subarray(0, chunk.length / 2)),
    waitUntilDone: (jobId: string) => vi.waitUntil(() => getJob(context, jobId).status === "done", WAIT_OPTIONS),
    waitUntilEncoding: (jobId: string) =>
      vi.waitUntil(
        () => getJob(context, jobId).status === "processing" && isEncoding(context.dataDirectory),
        WAIT_OPTIONS,
      ),
    kill: () => (server.child.sendSignal("SIGKILL"), server.child.result),
    restart: async () => void (server = await spawnServer()),
    listVisibleItems: () => getCatalogue(context, { since: undefined, isEntitled: true }).items,
    countFrames: (itemId: string) => {
      const mediaKey = findItemRecord(context, itemId)?.renditions[0]?.mediaKey ?? "";
      return Number(readEntries(getMediaPath(context, mediaKey), "stream=nb_frames")[0]);
    },
  };
}

function isEncoding(dataDirectory: string): boolean {
  const root = join(dataDirectory, "temporary");
  return existsSync(root) && readdirSync(root).some((name) => existsSync(join(root, name, "standard.mp4")));
}

test("an upload that SIGKILL cuts off continues from the acknowledged bytes", async () => {
  const content = readFileSync(createClip());
  const offset = Math.floor(content.length / 3);
  const server = await startServerProcess();
  const { id } = await server.startUpload(content);
  await server.sendChunk(id, 0, content.subarray(0, offset));
  server.sendHalfChunk(id, offset, content.subarray(offset));
  await vi.waitUntil(() => statSync(join(server.context.dataDirectory, "uploads", id)).size > offset, WAIT_OPTIONS);

  await server.kill();
  await server.restart();

  expect(findItemRecord(server.context, id)).toBeUndefined();
  expect(await server.startUpload(content)).toEqual({ id, receivedBytes: offset });
  await server.sendChunk(id, offset, content.subarray(offset));
  await server.waitUntilDone(id);
  expect(server.countFrames(id)).toBe(30);
});

test("after SIGKILL during a transcode there is no item, and the restart processes every acknowledged upload", async () => {
  const [shortClip, longClip] = [readFileSync(createClip()), readFileSync(createClip(LONG_CLIP))];
  const server = await startServerProcess();
  const longJobId = await server.upload(longClip);
  const shortJobId = await server.upload(shortClip);
  await server.waitUntilEncoding(longJobId);

  await server.kill();
  expect(getJob(server.context, longJobId).status).toBe("processing");
  expect(findItemRecord(server.context, longJobId)).toBeUndefined();

  await server.restart();
  await server.waitUntilDone(shortJobId);
  expect([longJobId, shortJobId].map(server.countFrames)).toEqual([180, 30]);
});

test("after SIGKILL during a replacement the old video is still published, until the restart finishes the new one", async () => {
  const [shortClip, longClip] = [readFileSync(createClip()), readFileSync(createClip(LONG_CLIP))];
  const server = await startServerProcess();
  const itemId = await server.upload(shortClip);
  await server.waitUntilDone(itemId);
  await saveItem(server.context, { ...findItemRecord(server.context, itemId)!, status: "published" });
  const jobId = await server.upload(longClip, { replacedItemId: itemId });
  await server.waitUntilEncoding(jobId);

  await server.kill();
  expect(server.listVisibleItems()).toMatchObject([{ id: itemId, frameCount: 30 }]);
  expect(server.countFrames(itemId)).toBe(30);

  await server.restart();
  await server.waitUntilDone(jobId);
  expect(server.listVisibleItems()).toMatchObject([{ id: itemId, frameCount: 180 }]);
  expect(server.countFrames(itemId)).toBe(180);
});
