import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type { Page } from "@playwright/test";
import sharp from "sharp";

const BIT_COUNT = 10;

/** Writes a 16:9 clip whose frames show their own index in binary, as vertical bars with the lowest bit at the left. */
export async function createNumberedClip(outputPath: string, frameRate: string, frameCount: number) {
  const filterGraph = [
    `color=size=${BIT_COUNT}x2:rate=${frameRate}`,
    "geq=lum='16+219*mod(floor(N/pow(2,X)),2)':cb=128:cr=128",
    "scale=320:180:flags=neighbor",
    "setsar=1",
  ].join();
  const output = ["-frames:v", String(frameCount), "-c:v", "libx264", "-pix_fmt", "yuv420p", outputPath];
  await promisify(execFile)("ffmpeg", ["-loglevel", "error", "-f", "lavfi", "-i", filterGraph, ...output]);
}

/** Decodes the index from a screenshot of one row of the picture, so it reports what the user sees. */
export async function readDisplayedFrameIndex(page: Page): Promise<number> {
  const box = await page.locator("video").boundingBox();
  if (!box) throw new Error("The video element is not visible");
  const row = await page.screenshot({ clip: { ...box, y: box.y + box.height / 2, height: 1 } });
  const { data: luminances } = await sharp(row).greyscale().raw().toBuffer({ resolveWithObject: true });

  let frameIndex = 0;
  for (let bitIndex = 0; bitIndex < BIT_COUNT; bitIndex++) {
    if (luminances[Math.floor(((bitIndex + 0.5) * box.width) / BIT_COUNT)] > 127) frameIndex += 2 ** bitIndex;
  }
  return frameIndex;
}
