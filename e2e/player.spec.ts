import type { Page } from "@playwright/test";
import { FREE_VIDEO_PATH, getVideoState, PAID_VIDEO_PATH, scrubTo, test, waitForPausedFrame } from "./player/fixtures";
import { readDisplayedFrameIndex } from "./player/readDisplayedFrameIndex";
import { pressButton } from "./support/buttons";
import { expect } from "./support/fixtures";

const PAST_URL_EXPIRY_MS = 7 * 3_600_000;

function expectDisplayedFrame(page: Page, frameIndex: number) {
  return expect.poll(() => readDisplayedFrameIndex(page), { intervals: [20] }).toBe(frameIndex);
}

test("Acceptance check 5: three frame steps advance a paused video by 0.1 s", async ({ page, signIn }) => {
  await signIn({ path: FREE_VIDEO_PATH });
  await expect.poll(async () => (await getVideoState(page)).positionSec).toBeGreaterThan(0.2);
  await pressButton(page, "Pause");
  await waitForPausedFrame(page);
  const before = await getVideoState(page);

  for (let stepCount = 0; stepCount < 3; stepCount++) await pressButton(page, "Next frame");

  const after = await getVideoState(page);
  expect(after.positionSec - before.positionSec).toBeCloseTo(0.1, 3);
  expect(after.isPaused).toBe(true);
});

for (const { name, frameRate, startIndex } of [
  { name: "29.97", frameRate: "30000/1001", startIndex: 30 },
  { name: "60", frameRate: "60", startIndex: 61 },
]) {
  test(`30 steps forward and 30 back each show the expected frame at ${name} fps`, async ({
    page,
    signIn,
    importNumberedClip,
  }) => {
    await signIn({ path: `/player/${await importNumberedClip(frameRate)}?startSec=1.017` });
    await expectDisplayedFrame(page, startIndex);

    for (let offset = 1; offset <= 30; offset++) {
      await pressButton(page, "Next frame");
      await expectDisplayedFrame(page, startIndex + offset);
    }
    for (let offset = 29; offset >= 0; offset--) {
      await pressButton(page, "Previous frame");
      await expectDisplayedFrame(page, startIndex + offset);
    }
    await expect(page.getByText(`Frame ${startIndex + 1} of 300`)).toBeVisible();
  });
}

test("holding a step button runs to the last frame", async ({ page, signIn, importNumberedClip }) => {
  await signIn({ path: `/player/${await importNumberedClip()}?startSec=9.7` });
  await expectDisplayedFrame(page, 291);

  await page.getByRole("button", { name: "Next frame" }).hover();
  await page.mouse.down();

  await expectDisplayedFrame(page, 299);
});

test("Mirror flips the picture", async ({ page, signIn, importNumberedClip }) => {
  await signIn({ path: `/player/${await importNumberedClip()}?startSec=0.1` });
  await expectDisplayedFrame(page, 0b0000000011);

  await page.getByRole("switch", { name: "Mirror" }).click();

  await expectDisplayedFrame(page, 0b1100000000);
});

test("a loop repeats between its marks at the chosen speed", async ({ page, signIn }) => {
  await signIn({ path: `${FREE_VIDEO_PATH}?startSec=1` });
  await waitForPausedFrame(page);
  await pressButton(page, "Set loop start");
  await scrubTo(page, 0.35);
  await pressButton(page, "Set loop end");
  await page.getByRole("radio", { name: "0.75×" }).click();
  await pressButton(page, "Play");

  const seekTargetsSec = await page.locator("video").evaluate(async (video: HTMLVideoElement) => {
    const waitForSeek = () =>
      new Promise<number>((resolve) =>
        video.addEventListener("seeking", () => resolve(video.currentTime), { once: true }),
      );
    return [await waitForSeek(), await waitForSeek(), await waitForSeek()];
  });

  expect(seekTargetsSec.map((targetSec) => Math.floor(targetSec * 30))).toEqual([30, 30, 30]);
  expect(await getVideoState(page)).toMatchObject({ isPaused: false, speed: 0.75 });
});

test("rotating keeps the paused frame", async ({ page, signIn }) => {
  await signIn({ path: `${FREE_VIDEO_PATH}?startSec=2` });
  await waitForPausedFrame(page);
  const before = await getVideoState(page);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole("button", { name: "Exit full screen" })).toBeVisible();
  expect(await getVideoState(page)).toEqual(before);
});

test("a step after the URL has expired continues in place on a new URL", async ({
  page,
  api,
  signIn,
  importNumberedClip,
}) => {
  await signIn({ path: `/player/${await importNumberedClip()}?startSec=2` });
  await expectDisplayedFrame(page, 60);
  const expiredUrl = (await getVideoState(page)).url;
  await api.setClockOffset(PAST_URL_EXPIRY_MS);
  await page.clock.setFixedTime(Date.now() + PAST_URL_EXPIRY_MS);
  expect((await fetch(expiredUrl)).status).toBe(403);

  await pressButton(page, "Next frame");

  await expect.poll(async () => (await getVideoState(page)).url).not.toBe(expiredUrl);
  await waitForPausedFrame(page);
  await expectDisplayedFrame(page, 61);
});

test("a URL that the server refuses is replaced with no error and no paywall", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/files/media", kind: "status", status: 403, code: "expired_signature", count: 1 });

  await signIn({ plan: "four_way", path: `${PAID_VIDEO_PATH}?startSec=2` });

  await expect.poll(async () => (await getVideoState(page)).positionSec).toBeCloseTo(2, 1);
  expect((await api.listRequests()).filter(({ path }) => path.startsWith("/media/"))).toHaveLength(2);
});

test("Retry plays after the video's connection was dropped", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/files/media", kind: "drop" });
  await signIn({ path: FREE_VIDEO_PATH });
  await expect(page.getByText("Couldn't play this video")).toBeVisible({ timeout: 60_000 });

  await api.clearFaults();
  // URLs signed within one second are equal, and Chromium does not request a failed one again.
  await api.setClockOffset(60_000);
  await pressButton(page, "Retry");

  await expect.poll(async () => (await getVideoState(page)).positionSec).toBeGreaterThan(0.2);
});

test("a video opened offline loads when the network returns", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: `${FREE_VIDEO_PATH}?startSec=2` });
  await waitForPausedFrame(page);
  await setNetwork("offline");
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();

  await setNetwork("wifi");

  await expect.poll(async () => (await getVideoState(page)).positionSec).toBeCloseTo(2, 1);
});

test("a link to a locked video opens the Paywall and requests no media", async ({ page, api, signIn }) => {
  await signIn({ path: PAID_VIDEO_PATH });

  await expect(page).toHaveURL(/\/paywall\?itemId=4way-block-21/);
  expect((await api.listRequests()).filter(({ path }) => path.includes("/media/"))).toEqual([]);
});
