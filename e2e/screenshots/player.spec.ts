import { FREE_VIDEO_PATH, PAID_VIDEO_PATH, scrubTo, test, waitForPausedFrame } from "../player/fixtures";
import { pressButton } from "../support/buttons";
import { captureScreen } from "../support/captureScreen";
import { expect } from "../support/fixtures";

const LANDSCAPE_SIZES = [
  { width: 568, height: 320 },
  { width: 844, height: 390 },
];

test("player", async ({ page, signIn }) => {
  await signIn({ plan: "four_way", path: `${PAID_VIDEO_PATH}?startSec=1.5` });
  await waitForPausedFrame(page);
  await captureScreen(page, "player");

  await pressButton(page, "Set loop start");
  await scrubTo(page, 0.75);
  await pressButton(page, "Set loop end");
  await scrubTo(page, 0.55);
  await page.getByRole("radio", { name: "0.5×" }).click();
  await page.getByRole("switch", { name: "Mirror" }).click();
  await pressButton(page, "Mute");
  await captureScreen(page, "player-loop");
  await page.getByRole("switch", { name: "Mirror" }).click();
  await captureScreen(page, "player-landscape", LANDSCAPE_SIZES);
});

test("player while buffering", async ({ page, signIn }) => {
  await signIn({ path: `${FREE_VIDEO_PATH}?startSec=1` });
  await waitForPausedFrame(page);
  await pressButton(page, "Play");
  // A sample clip arrives in one response and never stalls, so the element is made to report a stall.
  await page.locator("video").evaluate((video: HTMLVideoElement) => {
    video.playbackRate = 0;
    video.dispatchEvent(new Event("waiting"));
  });
  await expect(page.getByText("Buffering…")).toBeVisible();
  await captureScreen(page, "player-buffering");
});

test("player before the catalogue arrives", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
  await signIn({ path: FREE_VIDEO_PATH });
  await expect(page.getByRole("button", { name: "Close player" })).toBeVisible();
  await captureScreen(page, "player-skeleton");
});

test("player while loading", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/files/media", kind: "hang" });
  await signIn({ path: FREE_VIDEO_PATH });
  await expect(page.getByLabel("Loading video")).toBeVisible();
  await captureScreen(page, "player-loading");
});

test("player offline", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/media", kind: "drop" });
  await signIn({ path: FREE_VIDEO_PATH });
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, "player-offline");
});

test("player after an error", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/files/media", kind: "status", status: 403, code: "invalid_signature" });
  await signIn({ path: FREE_VIDEO_PATH });
  await expect(page.getByText("Couldn't play this video")).toBeVisible();
  await captureScreen(page, "player-error");
  await captureScreen(page, "player-error-landscape", LANDSCAPE_SIZES);
});

test("player of a withdrawn video", async ({ page, signIn }) => {
  await signIn({ path: "/player/withdrawn" });
  await expect(page.getByText("This video is no longer available")).toBeVisible();
  await captureScreen(page, "player-withdrawn");
});
