import { writeFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { expect, it } from "vitest";
import { createTemporaryDirectory } from "../../testing/createTemporaryDirectory";
import { createTestServer } from "../../testing/createTestServer";
import { getMediaPath } from "../media/mediaFiles";
import { processPicture } from "./processPicture";

function createPicture(width: number, height: number, channels: 3 | 4 = 3) {
  return sharp({ create: { width, height, channels, background: "#ff000080" } });
}

async function processBytes(bytes: Buffer | string) {
  const { context } = createTestServer();
  const inputPath = join(createTemporaryDirectory(), "picture.jpg");
  writeFileSync(inputPath, bytes);
  const picture = await processPicture(context, inputPath);
  return { picture, stored: await sharp(getMediaPath(context, picture.mediaKey)).metadata() };
}

it("stores a rotated photo upright", async () => {
  const { picture } = await processBytes(
    await createPicture(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(picture).toMatchObject({ width: 20, height: 40 });
});

it("removes the location", async () => {
  const photo = createPicture(40, 20).withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } });
  expect((await processBytes(await photo.jpeg().toBuffer())).stored.exif).toBeUndefined();
});

it("reduces a large photo to 2560 pixels", async () => {
  const { stored } = await processBytes(await createPicture(5120, 100).jpeg().toBuffer());
  expect(stored).toMatchObject({ format: "jpeg", width: 2560, height: 50 });
});

it("keeps transparency", async () => {
  const { stored } = await processBytes(await createPicture(8, 8, 4).png().toBuffer());
  expect(stored).toMatchObject({ format: "png", hasAlpha: true });
});

it.each(["", "plain text", '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'])(
  "refuses the content %j whatever the file's name",
  async (content) => {
    await expect(processBytes(content)).rejects.toThrow("is not a JPEG");
  },
);
