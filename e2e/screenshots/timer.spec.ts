import { createTestTimerSession } from "../../src/features/timer/testing/createTestTimerSession";
import { createTimerHistory } from "../../src/features/timer/testing/createTimerHistory";
import { scrubTo, test, waitForPausedFrame } from "../player/fixtures";
import { pressButton } from "../support/buttons";
import { captureScreen } from "../support/captureScreen";
import { expect } from "../support/fixtures";
import { createTouchscreen, getPointRows, storeSavedSessions } from "../timer/timerPage";

const ROUND_QUERY = "discipline=4way&codes=H-21-J-P&title=Round 3 · Spring league";
const TAPS = [0, 2410, 3930, 6640, 8280, 11_300, 12_880, 14_480, 17_100, 18_420, 19_900];

test("timer setup", async ({ page, signIn }) => {
  await signIn({ path: "/timer" });
  await expect(page.getByLabel("Sequence")).toBeVisible();
  await captureScreen(page, "timer-setup");

  await page.goto(`/timer?${ROUND_QUERY}`);
  await expect(page.getByRole("img").first()).toBeVisible();
  await captureScreen(page, "timer-setup-round");

  await page.getByRole("radio", { name: "Custom" }).click();
  await page.getByLabel("Seconds").fill("2");
  await page.getByLabel(/^Sequence/).fill("A 23");
  await captureScreen(page, "timer-setup-errors");
});

test("timer run and result", async ({ page, signIn }) => {
  await signIn({ path: `/timer?${ROUND_QUERY}` });
  await pressButton(page, "Start timer");
  await expect(page.getByText("Bow")).toBeVisible();
  await captureScreen(page, "timer-ready");
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tapAt(...TAPS.slice(0, 8));
  await captureScreen(page, "timer-running");
  await touchscreen.tapAt(...TAPS.slice(8), 36_000);
  await expect(page.getByText("See result")).toBeVisible();
  await captureScreen(page, "timer-time");

  await pressButton(page, "See result");
  await getPointRows(page).nth(4).click();
  await captureScreen(page, "timer-result-menu");
  await page.getByRole("button", { name: /^Mark as bust/ }).click();
  await getPointRows(page).nth(5).click();
  await page.getByRole("button", { name: /^Mark an omission/ }).click();
  await pressButton(page, "Add a note");
  await page.getByLabel("What to remember from this dive").fill("Late key out of the Donut.");
  await captureScreen(page, "timer-result-note");
  await pressButton(page, "Done");
  await pressButton(page, "Back");
  await captureScreen(page, "timer-result-leave");
  await pressButton(page, "Cancel");
  await page.getByText("Median split").scrollIntoViewIfNeeded();
  await captureScreen(page, "timer-result");

  await getPointRows(page).last().click();
  await page.getByRole("button", { name: /^Delete tap/ }).click();
  await captureScreen(page, "timer-result-undo");
  await pressButton(page, "Undo");
  await pressButton(page, "Save result");
  await pressButton(page, "Show only 21");
  await page.getByText("Median build").scrollIntoViewIfNeeded();
  await captureScreen(page, "timer-result-saved-filtered");
});

test("timer interrupted with no pool", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/", kind: "drop" });
  await signIn({ path: `/timer/run?${ROUND_QUERY}` });
  await (await createTouchscreen(page)).tapAt(...TAPS.slice(0, 4));
  await captureScreen(page, "timer-running-no-pool");
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await captureScreen(page, "timer-interrupted");
  await page.goto("/timer");
  await expect(page.getByText("Review")).toBeVisible();
  await captureScreen(page, "timer-setup-unsaved");
});

test("timer history", async ({ page, signIn }) => {
  const { userId } = await signIn({ path: "/timer/history" });
  await expect(page.getByText("No saved results yet")).toBeVisible();
  await captureScreen(page, "timer-history-empty");

  const video = { kind: "phone", uri: "blob:deleted", exitSec: 2 } as const;
  const clipSession = createTestTimerSession({ venue: "tunnel", video, createdAt: "2026-12-01T12:00:00.000Z" });
  const [latestSession, ...earlierSessions] = createTimerHistory(48);
  const roundSession = { ...latestSession, title: "Round 3 · Spring league" };
  await storeSavedSessions(page, userId, [roundSession, ...earlierSessions, clipSession]);
  await page.reload();
  await expect(page.getByRole("radio", { name: "Trends" })).toBeVisible();
  await captureScreen(page, "timer-history");
  await page.getByRole("radio", { name: "Trends" }).click();
  await captureScreen(page, "timer-trends");
  await page.getByRole("button", { name: /^13, median/ }).click();
  await captureScreen(page, "timer-trends-formation");

  await page.goto(`/timer/result/${clipSession.id}`);
  await expect(page.getByText("Choose clip")).toBeVisible();
  await captureScreen(page, "timer-result-clip-deleted");
  await pressButton(page, "Delete result");
  await captureScreen(page, "timer-result-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Time again");
  await expect(page.getByRole("button", { name: "Finish" })).toBeVisible();
  await expect(page.getByText("Choose clip")).toBeVisible();
  await captureScreen(page, "timer-video-error");

  await storeSavedSessions(page, userId, "damaged");
  await page.goto("/timer/history");
  await expect(page.getByText("Couldn't load your results")).toBeVisible();
  await captureScreen(page, "timer-history-error");
});

test("timer on a video", async ({ page, signIn, importNumberedClip }) => {
  await importNumberedClip();
  await signIn({ plan: "four_way", path: "/timer/video" });
  await expect(page.getByText("Choose a clip")).toBeVisible();
  await captureScreen(page, "timer-video-setup");
  await pressButton(page, "Library video");
  await expect(page.getByRole("button", { name: /^Numbered frames/ })).toBeVisible();
  await captureScreen(page, "timer-video-library");

  await page.goto("/timer/video?itemId=4way-block-21");
  await pressButton(page, "Time this video");
  await waitForPausedFrame(page);
  await captureScreen(page, "timer-video-exit");
  await pressButton(page, "Mark exit");
  for (const fraction of [0.3, 0.7, 0.85]) {
    await scrubTo(page, fraction);
    await page.getByRole("button", { name: /^Log / }).click();
  }
  await captureScreen(page, "timer-video-points");
  await pressButton(page, "Finish");
  await getPointRows(page).nth(1).click();
  await captureScreen(page, "timer-video-result");
});

test("timer loading", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
  await signIn({ path: "/timer/video?itemId=4way-block-21" });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "timer-loading");
});

test("timer with only a locked library video's result", async ({ page, signIn }) => {
  const { userId } = await signIn({ path: "/timer/history" });
  const session = createTestTimerSession({ video: { kind: "library", itemId: "4way-block-21", exitSec: 0 } });
  await storeSavedSessions(page, userId, [session]);
  await page.reload();
  await page.getByRole("radio", { name: "Trends" }).click();
  await expect(page.getByText("No trends yet")).toBeVisible();
  await captureScreen(page, "timer-trends-empty");

  await page.goto(`/timer/result/${session.id}`);
  await expect(page.getByText("See plans")).toBeVisible();
  await captureScreen(page, "timer-result-locked");
  await pressButton(page, "Time again");
  await expect(page.getByText("This video is locked", { exact: true })).toBeVisible();
  await captureScreen(page, "timer-video-locked");
});

test("timer on a video frozen at time", async ({ page, signIn }) => {
  await signIn({ plan: "four_way", path: "/timer/video?itemId=4way-block-21" });
  await page.getByRole("radio", { name: "Custom" }).click();
  await page.getByLabel("Seconds").fill("5");
  await pressButton(page, "Time this video");
  await waitForPausedFrame(page);
  await pressButton(page, "Mark exit");
  await scrubTo(page, 0.3);
  await page.getByRole("button", { name: /^Log / }).click();
  await pressButton(page, "Play");
  await expect(page.getByText("End of working time")).toBeVisible();
  await waitForPausedFrame(page);
  await captureScreen(page, "timer-video-time");
});

test("a formation's times", async ({ page, signIn }) => {
  const { userId } = await signIn({ path: "/formation/4way/13" });
  await storeSavedSessions(page, userId, createTimerHistory(48));
  await page.reload();
  await page.getByRole("slider").click();
  await page.getByRole("heading", { name: "Your times" }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, "formation-times");
});
