import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { test as baseTest, expect } from "../support/fixtures";
import { createNumberedClip } from "./createNumberedClip";

export const FREE_VIDEO_PATH = "/player/4way-random-j";
export const PAID_VIDEO_PATH = "/player/4way-block-21";

interface Fixtures {
  /** Imports a free 300-frame numbered clip and returns its item id. It is withdrawn after the test. */
  importNumberedClip: (frameRate?: string) => Promise<string>;
}

export const test = baseTest.extend<Fixtures>({
  importNumberedClip: async ({ api }, provide, testInfo) => {
    const itemIds: string[] = [];
    await provide(async (frameRate = "30") => {
      const itemId = randomUUID();
      const directory = testInfo.outputPath(itemId);
      await mkdir(directory, { recursive: true });
      await createNumberedClip(join(directory, "clip.mp4"), frameRate, 300);
      await writeFile(
        join(directory, "items.csv"),
        `id,file,title,discipline,section,free\n${itemId},clip.mp4,Numbered frames,4way,training,yes\n`,
      );
      const { rows } = await api.send("POST", "/imports", { directory });
      expect(rows).toMatchObject([{ status: "created" }]);
      itemIds.push(itemId);
      return itemId;
    });
    for (const itemId of itemIds) await api.send("DELETE", `/items/${itemId}`);
  },
});

export function getVideoState(page: Page) {
  return page.locator("video").evaluate((video: HTMLVideoElement) => ({
    positionSec: video.currentTime,
    isPaused: video.paused,
    isFrameReady: video.readyState >= video.HAVE_CURRENT_DATA && !video.seeking,
    speed: video.playbackRate,
    url: video.currentSrc,
  }));
}

export async function waitForPausedFrame(page: Page) {
  await expect(page.getByLabel("Loading video")).toBeHidden();
  await expect.poll(() => getVideoState(page)).toMatchObject({ isFrameReady: true, isPaused: true });
}

/** Touches the scrub bar at `fraction` of its width. */
export async function scrubTo(page: Page, fraction: number) {
  const slider = page.getByRole("slider", { name: "Video position" });
  const width = await slider.evaluate((element) => element.clientWidth);
  await slider.click({ position: { x: width * fraction, y: 24 } });
}
