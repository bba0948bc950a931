import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import type { TimerSession } from "../../src/features/timer/core/TimerSession";
import { waitForPausedFrame } from "../player/fixtures";
import { pressButton } from "../support/buttons";
import { expect } from "../support/fixtures";

const TAP_POINT = { x: 160, y: 420 };

export function getTapArea(page: Page) {
  return page.getByRole("button", { name: "Log the exit or a point" });
}

export function getPointRows(page: Page) {
  return page.getByRole("button", { name: /^Point \d/ });
}

export function listPointLabels(page: Page) {
  return getPointRows(page).evaluateAll((rows) => rows.map((row) => row.getAttribute("aria-label")));
}

/** Sends real touches whose timestamps are given in milliseconds from the creation of the returned object. */
export async function createTouchscreen(page: Page) {
  await expect(getTapArea(page)).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const originSec = Date.now() / 1000;
  const sendTouch = (type: "touchStart" | "touchEnd", fingerCount: number, timestampMs: number) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: Array.from({ length: fingerCount }, (_, id) => ({ id, x: TAP_POINT.x + 60 * id, y: TAP_POINT.y })),
      timestamp: originSec + timestampMs / 1000,
    });

  return {
    sendTouch,
    /** Sends all taps at once, without waiting for the page to handle each. */
    tapAt: (...timestampsMs: number[]) =>
      Promise.all(timestampsMs.flatMap((ms) => [sendTouch("touchStart", 1, ms), sendTouch("touchEnd", 0, ms + 0.1)])),
  };
}

export function readUnsavedTaps(page: Page, userId: string): Promise<number[] | undefined> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? "null")?.value[0]?.taps,
    `user/${userId}/data/timerResults/unsaved`,
  );
}

export async function storeSavedSessions(page: Page, userId: string, sessions: TimerSession[] | "damaged") {
  const text = sessions === "damaged" ? "{" : JSON.stringify({ version: 1, value: sessions });
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    `user/${userId}/data/timerResults/batch/test`,
    text,
  ] as const);
}

export async function readSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, buttonName)]);
  return readFile(await download.path(), "utf8");
}

export async function pickClip(page: Page, clipPath: string) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, "Choose a clip")]);
  await fileChooser.setFiles(clipPath);
  await expect(page.getByRole("button", { name: "Mark exit" })).toBeVisible();
  await waitForPausedFrame(page);
}
