import { rm } from "node:fs/promises";
import fc from "fast-check";
import request from "supertest";
import { describe, expect, it } from "vitest";
import { storeTestFile } from "../../testing/contentFixtures";
import { createTestServer } from "../../testing/createTestServer";
import { getMediaPath, MEDIA_DIRECTORY_NAME } from "./mediaFiles";
import { createSignedUrl, SIGNED_URL_LIFETIME_SEC } from "./signedUrls";

async function createServerWithSignedFile() {
  const server = createTestServer();
  const fileName = await storeTestFile(server.context, "mp4", "0123456789");
  const { url } = createSignedUrl(server.context, { origin: "", directoryName: MEDIA_DIRECTORY_NAME, fileName });
  return { ...server, fileName, url };
}

describe("a signed URL", () => {
  it("serves the whole file with its content type", async () => {
    const { app, url } = await createServerWithSignedFile();
    const response = await request(app).get(url);
    expect(response.headers).toMatchObject({ "content-type": "video/mp4", "accept-ranges": "bytes" });
    expect(String(response.body)).toBe("0123456789");
  });

  it.each([
    ["bytes=0-1", "01", "bytes 0-1/10"],
    ["bytes=4-", "456789", "bytes 4-9/10"],
    ["bytes=-3", "789", "bytes 7-9/10"],
    ["bytes=8-999", "89", "bytes 8-9/10"],
  ])("serves the range %s", async (range, expectedBody, expectedContentRange) => {
    const { app, url } = await createServerWithSignedFile();
    const response = await request(app).get(url).set("Range", range);
    expect(response).toMatchObject({ status: 206, headers: { "content-range": expectedContentRange } });
    expect(String(response.body)).toBe(expectedBody);
  });

  it.each(["bytes=10-", "bytes=5-2"])("answers the range %s with 416 and the file's size", async (range) => {
    const { app, url } = await createServerWithSignedFile();
    expect(await request(app).get(url).set("Range", range)).toMatchObject({
      status: 416,
      headers: { "content-range": "bytes */10" },
      body: { code: "range_not_satisfiable" },
    });
  });

  it("answers a failed If-Match with a 4xx", async () => {
    const { app, url } = await createServerWithSignedFile();
    expect((await request(app).get(url).set("If-Match", '"other"')).clientError).toBe(true);
  });

  it("works until just before it expires", async () => {
    const { app, url, advanceClock } = await createServerWithSignedFile();
    advanceClock(SIGNED_URL_LIFETIME_SEC * 1000 - 1);
    expect((await request(app).get(url)).status).toBe(200);
  });

  it("is refused once it has expired", async () => {
    const { app, url, advanceClock } = await createServerWithSignedFile();
    advanceClock(SIGNED_URL_LIFETIME_SEC * 1000);
    expect(await request(app).get(url)).toMatchObject({ status: 403, body: { code: "expired_signature" } });
  });

  it("is refused without its query", async () => {
    const { app, fileName } = await createServerWithSignedFile();
    const response = await request(app).get(`/files/media/${fileName}`);
    expect(response).toMatchObject({ status: 403, body: { code: "invalid_signature" } });
  });

  it("is refused with a 4xx after any one character is altered", async () => {
    const { app, url } = await createServerWithSignedFile();
    const indexArbitrary = fc.integer({ min: "/files/".length, max: url.length - 1 });
    const property = fc.asyncProperty(indexArbitrary, fc.constantFrom(..."09af%/.&é"), async (index, character) => {
      fc.pre(url[index] !== character);
      const response = await request(app).get(url.slice(0, index) + character + url.slice(index + 1));
      expect(response.clientError).toBe(true);
    });
    await fc.assert(property, { seed: 20270301, numRuns: 150 });
  });

  it("answers 404 without a server path after its file is deleted", async () => {
    const { app, context, url, fileName } = await createServerWithSignedFile();
    await rm(getMediaPath(context, fileName));
    const response = await request(app).get(url);
    expect(response.status).toBe(404);
    expect(response.text).not.toContain(context.dataDirectory);
  });
});
