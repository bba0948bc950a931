import { millisecondsInDay } from "date-fns/constants";
import sharp from "sharp";
import { expect, it } from "vitest";
import { createAskClient, createTestPicture, listFiles } from "../../testing/createAskClient";
import { createTestServer } from "../../testing/createTestServer";
import { deleteOrphanFiles } from "../media/deleteOrphanFiles";
import { MAX_PHOTO_SIZE_BYTES } from "./createQuestionFormParser";
import { storePhoto } from "./photoFiles";

const jpeg = await createTestPicture(600, 400).jpeg().toBuffer();

async function uploadAndInspect(photo: Buffer) {
  const client = await createAskClient(createTestServer());
  const { photoKey } = await client.createQuestion({}, photo);
  return sharp((await client.downloadMedia(photoKey)).body).metadata();
}

it("turns a rotated photo upright", async () => {
  const photo = await createTestPicture(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await uploadAndInspect(photo)).toMatchObject({ width: 40, height: 60 });
});

it("removes the GPS position", async () => {
  const gpsTags = { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" };
  const photo = await createTestPicture().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect((await uploadAndInspect(photo)).exif).toBeUndefined();
});

it.each(["png", "webp"] as const)("recognises %s under a .jpg name and stores a JPEG", async (format) => {
  expect((await uploadAndInspect(await createTestPicture().toFormat(format).toBuffer())).format).toBe("jpeg");
});

it("scales a large photo down", async () => {
  const photo = await createTestPicture(4096, 1024).jpeg().toBuffer();
  expect(await uploadAndInspect(photo)).toMatchObject({ width: 2048, height: 512 });
});

it("accepts exactly 15 MB", async () => {
  expect((await uploadAndInspect(Buffer.concat([jpeg], MAX_PHOTO_SIZE_BYTES))).width).toBe(600);
});

it.each([
  ["text", "invalid_photo", async () => Buffer.from("not a picture")],
  ["an empty file", "invalid_photo", async () => Buffer.alloc(0)],
  ["SVG", "invalid_photo", async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ["a truncated JPEG", "invalid_photo", async () => jpeg.subarray(0, jpeg.length / 2)],
  ["too many pixels", "invalid_photo", () => createTestPicture(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer()],
  ["a byte over 15 MB", "payload_too_large", async () => Buffer.concat([jpeg], MAX_PHOTO_SIZE_BYTES + 1)],
])("refuses %s with %s and stores nothing", async (_description, expectedCode, createPhoto) => {
  const server = createTestServer();
  const client = await createAskClient(server);
  expect((await client.postQuestion({}, await createPhoto())).body.code).toBe(expectedCode);
  expect([await client.listQuestions(), listFiles(server.context.dataDirectory)]).toEqual([[], []]);
});

it("gives another user no URL for the photo", async () => {
  const server = createTestServer();
  const { photoKey } = await (await createAskClient(server)).createQuestion({}, jpeg);
  const otherUser = await createAskClient(server, "other@example.com");
  expect((await otherUser.get(`/media/${photoKey}`)).status).toBe(404);
});

it.each([
  ["/files/photos", 403],
  ["/posters", 404],
])("does not serve the photo from %s without a signature", async (directoryPath, expectedStatus) => {
  const client = await createAskClient(createTestServer());
  const { photoKey } = await client.createQuestion({}, jpeg);
  expect((await client.get(`${directoryPath}/${photoKey}`)).status).toBe(expectedStatus);
});

it("cleans up only the photos that no question uses", async () => {
  const server = createTestServer({ getCurrentTime: () => new Date(Date.now() + 3 * millisecondsInDay) });
  const { photoKey } = await (await createAskClient(server)).createQuestion({}, jpeg);
  await storePhoto(server.context, jpeg);
  await deleteOrphanFiles(server.context);
  expect(listFiles(server.context.dataDirectory)).toEqual([`photos/${photoKey}`]);
});
