import type { Page } from "@playwright/test";
import { createNumberedClip } from "./player/createNumberedClip";
import { getVideoState, scrubTo, test, waitForPausedFrame } from "./player/fixtures";
import { readDisplayedFrameIndex } from "./player/readDisplayedFrameIndex";
import { pressButton } from "./support/buttons";
import { expect } from "./support/fixtures";
import { createVariableRateClip } from "./timer/createVariableRateClip";
import { getPointRows, pickClip, readUnsavedTaps } from "./timer/timerPage";

const FRAME_SEC = 1 / 30;

async function openClip(page: Page) {
  const clipPath = test.info().outputPath("jump.mp4");
  await createNumberedClip(clipPath, "30", 1000);
  await pickClip(page, clipPath);
}

/**
 * Taps the pad when the playing video reaches `targetSec`. A busy machine can notice that late; the video is then moved
 * back first, so that the test measures the app's clock and not its own reaction time.
 */
function tapAtPosition(page: Page, targetSec: number) {
  return page.evaluate(
    async ([positionSec, toleranceSec]) => {
      const video = document.querySelector("video") as HTMLVideoElement;
      while (video.currentTime < positionSec) await new Promise((resolve) => setTimeout(resolve, 2));
      if (video.currentTime > positionSec + toleranceSec) video.currentTime = positionSec;
      const pad = document.querySelector('[aria-label^="Log "]') as HTMLElement;
      for (const type of ["mousedown", "mouseup"]) pad.dispatchEvent(new MouseEvent(type, { bubbles: true }));
    },
    [targetSec, FRAME_SEC / 3] as const,
  );
}

async function timeAtSpeed(page: Page, userId: string, speedLabel: string) {
  await waitForPausedFrame(page);
  await pressButton(page, "Mark exit");
  await page.getByRole("radio", { name: speedLabel, exact: true }).click();
  await pressButton(page, "Play");
  for (const targetSec of [1, 1.8, 3]) await tapAtPosition(page, targetSec);
  await expect.poll(() => readUnsavedTaps(page, userId)).toHaveLength(3);
  const taps = (await readUnsavedTaps(page, userId)) ?? [];
  await pressButton(page, "Finish");
  return taps.map((tapMs, index) => tapMs - (taps[index - 1] ?? 0));
}

test("the same clip at 1× and 0.25× gives the same splits within one frame", async ({ page, signIn }) => {
  const { userId } = await signIn({ path: "/timer/video" });
  await openClip(page);

  const fullSpeedSplits = await timeAtSpeed(page, userId, "1×");
  await pressButton(page, "Time again");
  await expect(page.getByRole("button", { name: "Mark exit" })).toBeVisible();
  const quarterSpeedSplits = await timeAtSpeed(page, userId, "0.25×");

  [1000, 800, 1200].forEach((expectedMs, index) => {
    expect(Math.abs(fullSpeedSplits[index] - expectedMs)).toBeLessThan(FRAME_SEC * 1000);
    expect(Math.abs(fullSpeedSplits[index] - quarterSpeedSplits[index])).toBeLessThan(FRAME_SEC * 1000);
  });
});

test("with JavaScript stalled for 2 s, a point is logged where the video was at the touch", async ({
  page,
  signIn,
}) => {
  const { userId } = await signIn({ path: "/timer/video" });
  await openClip(page);
  await pressButton(page, "Mark exit");
  await pressButton(page, "Play");
  await expect.poll(async () => (await getVideoState(page)).positionSec).toBeGreaterThan(0.5);

  const { touchPositionSec, deliveryPositionSec } = await page.evaluate(async () => {
    const video = document.querySelector("video") as HTMLVideoElement;
    // An event is stamped when it is created.
    const events = ["mousedown", "mouseup"].map((type) => new MouseEvent(type, { bubbles: true }));
    const touchPositionSec = video.currentTime;
    const endMs = performance.now() + 2000;
    while (performance.now() < endMs);
    await new Promise((resolve) => setTimeout(resolve, 0));
    events.forEach((event) => document.querySelector('[aria-label^="Log "]')?.dispatchEvent(event));
    return { touchPositionSec, deliveryPositionSec: video.currentTime };
  });

  await expect.poll(() => readUnsavedTaps(page, userId)).toHaveLength(1);
  const [tapMs] = (await readUnsavedTaps(page, userId)) ?? [];
  expect(Math.abs(tapMs / 1000 - touchPositionSec)).toBeLessThan((deliveryPositionSec - touchPositionSec) / 4);
});

test("a clip with a variable frame rate gives the times of the marked frames", async ({ page, signIn }) => {
  const { userId } = await signIn({ path: "/timer/video" });
  const clipPath = test.info().outputPath("jump.mp4");
  await createVariableRateClip(clipPath);
  await pickClip(page, clipPath);
  await pressButton(page, "Mark exit");

  const frameTimesMs: number[] = [];
  for (const fraction of [0.15, 0.6]) {
    await scrubTo(page, fraction);
    await waitForPausedFrame(page);
    await pressButton(page, "Log point");
    frameTimesMs.push(((await readDisplayedFrameIndex(page)) / 60) * 1000);
  }

  const taps = (await readUnsavedTaps(page, userId)) ?? [];
  expect(Math.abs(taps[0] - frameTimesMs[0])).toBeLessThan(1000 / 15);
  expect(Math.abs(taps[1] - frameTimesMs[1])).toBeLessThan(FRAME_SEC * 1000);
});

test("a library video freezes on the last frame of working time", async ({ page, signIn, importNumberedClip }) => {
  await signIn({ path: `/timer/video?itemId=${await importNumberedClip()}` });
  await page.getByRole("radio", { name: "Custom" }).click();
  await page.getByLabel("Seconds").fill("5");
  await pressButton(page, "Time this video");
  await waitForPausedFrame(page);
  await pressButton(page, "Next frame");
  await pressButton(page, "Mark exit");

  await pressButton(page, "Play");

  await expect(page.getByText("End of working time")).toBeVisible();
  await expect.poll(() => getVideoState(page)).toMatchObject({ isPaused: true });
  await expect.poll(() => readDisplayedFrameIndex(page)).toBe(151);
});

test.describe("a clip timed while stepping", () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn({ path: "/timer/video" });
    await openClip(page);
    for (const padLabel of ["Mark exit", "Log point", "Log point"]) {
      for (let index = 0; index < 3; index++) await pressButton(page, "Next frame");
      await pressButton(page, padLabel);
    }
    await pressButton(page, "Finish");
    await expect(getPointRows(page)).toHaveCount(2);
  });

  test("has rows that seek to their frames", async ({ page }) => {
    await page.getByRole("button", { name: "Point 2, split 0.10 s, at 0.20 s" }).click();
    await expect.poll(() => readDisplayedFrameIndex(page)).toBe(9);
  });

  test("keeps its saved result when the clip is gone", async ({ page }) => {
    await pressButton(page, "Save result");
    await expect(page.getByText("Result saved")).toBeVisible();

    // A reload ends the browser's object URL, as deleting the clip would on a phone.
    await page.reload();

    await expect(page.getByText("This clip can't be played.")).toBeVisible();
    await expect(getPointRows(page)).toHaveCount(2);
  });
});
