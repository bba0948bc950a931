import type { Page } from "@playwright/test";
import sharp from "sharp";
import { BIT_COUNT } from "./createNumberedClip";

/**
 * Chromium never paints a paused video's frame if it is decoded while the compositor has yet to acknowledge the one
 * before, which happens on a busy machine. A canvas shows the element's frame, under the same transforms, regardless.
 */
function copyFrameToCanvas(video: HTMLVideoElement): HTMLCanvasElement {
  const canvas = document.createElement("canvas");
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.style.cssText = `${video.style.cssText} position: absolute; inset: 0; object-fit: contain;`;
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  video.after(canvas);
  return canvas;
}

/** Decodes a numbered clip's frame index from a screenshot of one row of the picture. */
export async function readDisplayedFrameIndex(page: Page): Promise<number> {
  const box = await page.locator("video").boundingBox();
  if (!box) throw new Error("The video element is not visible");
  const canvas = await page.locator("video").evaluateHandle(copyFrameToCanvas);
  const row = await page.screenshot({ clip: { ...box, y: box.y + box.height / 2, height: 1 } });
  await canvas.evaluate((element) => element.remove());
  const { data: luminances } = await sharp(row).greyscale().raw().toBuffer({ resolveWithObject: true });

  let frameIndex = 0;
  for (let bitIndex = 0; bitIndex < BIT_COUNT; bitIndex++) {
    if (luminances[Math.floor(((bitIndex + 0.5) * box.width) / BIT_COUNT)] > 127) frameIndex += 2 ** bitIndex;
  }
  return frameIndex;
}
