import type { Locator, Page } from "@playwright/test";
import { expect } from "./fixtures";

export const FREE_VIDEO_ID = "4way-random-j";
export const PAID_VIDEO_ID = "4way-block-21";

/** Every row of the Downloads screen. A row's label is its title, discipline and state. */
export function getDownloadRows(page: Page): Locator {
  return page.getByRole("button", { name: /, [48]-way, / });
}

/** Presses Download on the video's own screen. */
export async function requestDownload(page: Page, itemId: string): Promise<void> {
  await page.goto(`/item/${itemId}`);
  await page.getByRole("button", { name: /^Download, / }).click();
}

export async function saveDownload(page: Page, itemId: string): Promise<void> {
  await requestDownload(page, itemId);
  await expect(page.getByRole("button", { name: /^Downloaded, / })).toBeVisible();
}

export function listSavedFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => (await (await caches.open("files")).keys()).map(({ url }) => url));
}

export async function expectLocalPlayback(page: Page): Promise<void> {
  await expect(page.getByText("Playing from this phone")).toBeVisible();
  await page.waitForFunction(() => {
    const video = document.querySelector("video");
    return video?.currentSrc.startsWith("blob:") && video.currentTime > 0.2;
  });
}
