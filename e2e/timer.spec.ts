import type { Page } from "@playwright/test";
import { createTestTimerSession } from "../src/features/timer/testing/createTestTimerSession";
import { savePostedDraw } from "./draw/drawSteps";
import { pressButton } from "./support/buttons";
import { expect, test } from "./support/fixtures";
import {
  createTouchscreen,
  getPointRows,
  getTapArea,
  listPointLabels,
  readSharedFile,
  readUnsavedTaps,
  storeSavedSessions,
} from "./timer/timerPage";

async function timeOnePoint(page: Page) {
  await pressButton(page, "Start timer");
  await (await createTouchscreen(page)).tapAt(0, 2000);
  await pressButton(page, "Finish");
  await expect(getPointRows(page)).toHaveCount(1);
}

test("Acceptance check 6: five taps on A, 13 give four labelled points with correct splits", async ({
  page,
  signIn,
}) => {
  await signIn({ path: "/tools" });
  await page.getByRole("button", { name: /^Dive timer/ }).click();
  await pressButton(page, "Random A");
  await pressButton(page, "Block 13");
  await pressButton(page, "Start timer");

  await (await createTouchscreen(page)).tapAt(0, 2410, 3930, 5640, 7280);
  await pressButton(page, "Finish");

  await expect
    .poll(() => listPointLabels(page))
    .toEqual([
      "Point 1, A, split 2.41 s, at 2.41 s",
      "Point 2, 13, split 1.52 s, at 3.93 s",
      "Point 3, A, split 1.71 s, at 5.64 s",
      "Point 4, 13, split 1.64 s, at 7.28 s",
    ]);
});

test("Acceptance check 7: taps after 35 s add no points", async ({ page, signIn }) => {
  await signIn({ path: "/timer" });
  await pressButton(page, "Start timer");
  for (let index = 0; index < 3; index++) await getTapArea(page).tap();

  await expect(page.getByText("TIME", { exact: true })).toBeVisible({ timeout: 60_000 });
  for (let index = 0; index < 3; index++) await getTapArea(page).tap();
  await pressButton(page, "See result");

  await expect(getPointRows(page)).toHaveCount(2);
});

test("with JavaScript stalled for 2 s, the logged times are the touch timestamps", async ({ page, signIn }) => {
  const { userId } = await signIn({ path: "/timer/run" });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tapAt(0);

  const stallStarted = page.waitForEvent("console", (message) => message.text() === "stall started");
  const stall = page.evaluate(() => {
    console.log("stall started");
    const endMs = performance.now() + 2000;
    while (performance.now() < endMs);
  });
  await stallStarted;
  await Promise.all([touchscreen.tapAt(531, 1062, 1593, 34_990, 35_000, 35_001), stall]);

  await expect(page.getByText("TIME", { exact: true })).toBeVisible();
  await expect.poll(() => readUnsavedTaps(page, userId)).toEqual([531, 1062, 1593, 34_990, 35_000]);
});

test("a second finger that lands before the first lifts is a second point", async ({ page, signIn }) => {
  const { userId } = await signIn({ path: "/timer/run" });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tapAt(0);

  await touchscreen.sendTouch("touchStart", 1, 1000);
  await touchscreen.sendTouch("touchStart", 2, 1150);
  await touchscreen.sendTouch("touchEnd", 0, 1200);

  await expect.poll(() => readUnsavedTaps(page, userId)).toEqual([1000, 1150]);
});

test("a run that the app was closed on is offered again as interrupted", async ({ page, signIn }) => {
  const { userId } = await signIn({ path: "/timer/run?codes=A-K" });
  await (await createTouchscreen(page)).tapAt(0, 2000, 3000);
  await expect.poll(() => readUnsavedTaps(page, userId)).toHaveLength(2);

  await page.goto("/timer");
  await pressButton(page, "Review");

  await expect(page.getByText("This run was interrupted.")).toBeVisible();
  await expect(getPointRows(page)).toHaveCount(2);
});

for (const [choice, expectedText] of [
  ["Discard", "No saved results yet"],
  ["Save and leave", "No sequence"],
]) {
  test(`leaving an unsaved result asks first: ${choice}`, async ({ page, signIn }) => {
    await signIn({ path: "/timer" });
    await timeOnePoint(page);

    await pressButton(page, "Back");
    await pressButton(page, choice);
    await pressButton(page, "History and trends");

    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  });
}

test("Time again saves the result and is ready for the next exit, offline", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/timer?discipline=4way&codes=A-13&title=Round 3" });
  await setNetwork("offline");
  await timeOnePoint(page);

  await pressButton(page, "Time again");

  await expect(page.getByText("Tap anywhere at the exit")).toBeVisible();
  await page.goto("/timer/history");
  await expect(page.getByRole("button", { name: /^Round 3, Score 1/ })).toBeVisible();
});

test("offline, a draw's round leads through its result and trends to the slow block", async ({
  page,
  signIn,
  setNetwork,
}) => {
  await signIn({ path: "/draws/paste" });
  await savePostedDraw(page, "Rd 1: B 21\nRd 2: 7 B 9");
  await setNetwork("offline");
  await pressButton(page, "Time Round 1");
  await pressButton(page, "Start timer");
  await (await createTouchscreen(page)).tapAt(0, 2000, 3000, 6000, 7000, 8000, 13_000);
  await pressButton(page, "Finish");
  await getPointRows(page).last().click();
  await page.getByRole("button", { name: /^Mark as bust/ }).click();
  await pressButton(page, "Save result");

  await pressButton(page, "See trends");
  await pressButton(page, "Block 21, 3.00 s");
  await pressButton(page, "Study 21");

  await expect(page).toHaveURL("/formation/4way/21");
});

test("a marked bust and a note reach the shared text", async ({ page, signIn }) => {
  await signIn({ path: "/timer?codes=A-13" });
  await timeOnePoint(page);

  await getPointRows(page).click();
  await page.getByRole("button", { name: /^Mark as bust/ }).click();
  await pressButton(page, "Add a note");
  await page.getByLabel("What to remember from this dive").fill("Late grip");
  await pressButton(page, "Done");

  expect(await readSharedFile(page, "Share as text")).toContain("1. A: 2.00 s (at 2.00) bust\n\nLate grip");
});

test.describe("with a saved result", () => {
  test.beforeEach(async ({ page, signIn }) => {
    const { userId } = await signIn();
    await storeSavedSessions(page, userId, [createTestTimerSession({ note: "=1+1" })]);
    await page.goto("/timer/history");
  });

  test("deleting it empties the history", async ({ page }) => {
    await page.getByRole("button", { name: /^A-13, 4 points/ }).click();
    await pressButton(page, "Delete result");
    await pressButton(page, "Delete");
    await expect(page.getByText("No saved results yet")).toBeVisible();
  });

  test("its slowest block makes a training draw", async ({ page }) => {
    await page.getByRole("radio", { name: "Trends" }).click();
    await expect(page.getByRole("button", { name: "13, median 3.25 s, best 3.00 · 2 times" })).toBeVisible();
    await expect(page.getByRole("img", { name: /^Diagram of block 13/ })).toBeVisible();

    await pressButton(page, "Make a training draw");

    await expect(page).toHaveURL(/\/draws\/[\w-]+$/);
  });

  test("the CSV keeps its note as text", async ({ page }) => {
    const lines = (await readSharedFile(page, "Export as CSV")).split("\r\n");
    expect(lines).toHaveLength(5);
    expect(lines[1]).toContain(`1,A,whole,2,2,scored,"'=1+1"`);
  });
});
