import fc from "fast-check";
import { expect, test } from "vitest";
import { getJob } from "../../features/uploads/jobQueries";
import { createConsoleClient } from "../../testing/createConsoleClient";
import { applyFieldChanges, badTextArbitrary, fieldChangesArbitrary } from "../../testing/inputArbitraries";
import { createUploadRequest } from "../../testing/queueVideo";

const RUN_OPTIONS = { seed: 1, numRuns: 80 };
const FILE_SIZE_BYTES = 6;

const badValueArbitrary = fc.oneof(
  badTextArbitrary,
  badTextArbitrary.map((text) => `${text}.mp4`),
  fc.constantFrom(-1, 0.5, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, undefined),
  fc.jsonValue({ maxDepth: 1 }),
);

test("an upload with one bad field gets no 500, and the list of uploads still opens", async () => {
  const { sendScriptRequest, getPage } = createConsoleClient();
  const fieldArbitrary = fc.constantFrom("fileName", "fileModifiedAtMs", "sizeBytes", "settings", "replacedItemId");

  const property = fc.asyncProperty(fieldArbitrary, badValueArbitrary, async (field, value) => {
    const body = { ...createUploadRequest(FILE_SIZE_BYTES), [field]: value };
    expect((await sendScriptRequest("post", "/admin/uploads").send(body)).status).toBeLessThan(500);
  });
  await fc.assert(property, RUN_OPTIONS);
  await getPage("/admin/uploads").expect(200);
});

test("a chunk at a bad offset gets no 500, and its bytes are not counted", async () => {
  const { context, sendScriptRequest } = createConsoleClient();
  const { id } = (await sendScriptRequest("post", "/admin/uploads").send(createUploadRequest(FILE_SIZE_BYTES))).body;

  const property = fc.asyncProperty(badTextArbitrary, async (offset) => {
    fc.pre(offset !== "0");
    const request = sendScriptRequest("put", `/admin/uploads/${id}`).query({ offset }).type("bin");
    expect((await request.send(Buffer.from("a"))).status).toBeLessThan(500);
    expect(getJob(context, id).receivedBytes).toBe(0);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test.each(["retry", "dismiss"])("%s of an unknown upload returns to the list", async (action) => {
  const { submitForm } = createConsoleClient();

  const property = fc.asyncProperty(badTextArbitrary, async (text) => {
    const response = await submitForm(`/admin/uploads/job-${encodeURIComponent(text)}/${action}`);
    expect([response.status, response.get("Location")]).toEqual([303, "/admin/uploads"]);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test("publishing a bad list of uploads gets no 500, and is not reported as published", async () => {
  const { submitForm } = createConsoleClient();

  const property = fc.asyncProperty(fieldChangesArbitrary, async (changes) => {
    const fields = Object.fromEntries(applyFieldChanges([["jobIds[]", "unknown"]], changes));
    const response = await submitForm("/admin/uploads/publish", fields);
    expect(response.status).toBeLessThan(500);
    expect(response.get("Location")).not.toBe("/admin/uploads?notice=published");
  });
  await fc.assert(property, RUN_OPTIONS);
});

test("bytes that are no picture are refused as such", async () => {
  const { sendScriptRequest } = createConsoleClient();
  const signatureArbitrary = fc.constantFrom("", "ffd8ffe0", "89504e470d0a1a0a", "474946383961", "49492a00");

  const property = fc.asyncProperty(signatureArbitrary, fc.uint8Array(), async (signature, bytes) => {
    const body = Buffer.concat([Buffer.from(signature, "hex"), bytes]);
    await sendScriptRequest("post", "/admin/pictures").type("bin").send(body).expect(415);
  });
  await fc.assert(property, RUN_OPTIONS);
});
