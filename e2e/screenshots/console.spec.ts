import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { COACH_EMAIL, expect, PROCESSING_TIMEOUT, sendQuestion, test } from "../console/fixtures";
import { pressButton } from "../support/buttons";
import { captureScreen } from "../support/captureScreen";
import { submitEmail } from "../support/signInSteps";

const CLIP_DIRECTORY = join(__dirname, "../../server/dev/clips");

/** The narrowest phone and a laptop. A taller window shows the whole of a long page. */
function capturePage(page: Page, name: string, height = 800) {
  return captureScreen(
    page,
    `console-${name}`,
    [320, 1200].map((width) => ({ width, height })),
  );
}

async function capturePaths(page: Page, entries: [name: string, path: string, height?: number][]) {
  for (const [name, path, height] of entries) {
    await page.goto(`/admin/${path}`);
    await capturePage(page, name, height);
  }
}

test("sign-in", async ({ page, api }) => {
  await page.goto(`${api.url}/admin`);
  await capturePage(page, "sign-in", 568);
  await submitEmail(page, COACH_EMAIL);
  await page.getByLabel("Six-digit code").fill("12345");
  await pressButton(page, "Sign in");
  await capturePage(page, "sign-in-code-error", 568);
});

test("inbox", async ({ coachPage, api }) => {
  const { accessToken } = await api.send("POST", "/sessions", { email: "athlete@example.com" });
  const questionId = await sendQuestion(api, accessToken, {
    subject: "Is this the right picture halfway through 21?",
    body: "We stop here in the walk, but in the air we are much further apart.\nWhich piece should wait?",
    photo: new Blob([await readFile(join(CLIP_DIRECTORY, "4way-block-21.jpg"))]),
    ...{ itemId: "4way-block-21", videoTimeSec: "2.4", discipline: "4way", formationCode: "21" },
  });
  await capturePaths(coachPage, [
    ["inbox", "inbox"],
    ["thread", `inbox/${questionId}`, 1400],
  ]);
  await coachPage.getByLabel("Your reply").fill("Neither. Start the turn on the spot, and the distance stays.");
  await pressButton(coachPage, "Send and close");
  await capturePage(coachPage, "thread-close");
  await pressButton(coachPage.getByRole("dialog"), "Send and close");
  await expect(coachPage.getByRole("status")).toContainText("Reply sent");
  await capturePaths(coachPage, [["thread-closed", `inbox/${questionId}`, 1400]]);
});

test("news, events and members", async ({ coachPage, api }) => {
  await capturePaths(coachPage, [
    ["news", "news"],
    ["news-form", "news/new", 900],
    ["events", "events"],
    ["not-found", "unknown", 568],
    ["members", "members", 568],
  ]);
  await coachPage.getByRole("link", { name: "subscriber@example.com" }).click();
  await capturePage(coachPage, "member", 900);
  await capturePaths(coachPage, [["members-unknown", "members?query=new@example.com", 568]]);
  await coachPage.goto("/admin/events/new");
  await coachPage.getByLabel("Title").fill("Tunnel camp");
  await pressButton(coachPage, "Publish");
  await capturePage(coachPage, "event-form-error", 900);
  await api.send("DELETE", "/news");
  await capturePaths(coachPage, [["news-empty", "news", 568]]);
});

test("library", async ({ coachPage }) => {
  await capturePaths(coachPage, [
    ["library", "library"],
    ["library-empty", "library?query=wingsuit"],
    ["item-types", "library/new"],
    ["item-new", "library/new/chart", 1300],
    ["item-video", "library/items/4way-block-21", 1400],
    ["item-article", "library/items/4way-first-donut", 1700],
    ["item-gallery", "library/items/4way-exit-mock-up", 1700],
    ["item-chart", "library/items/4way-exit-chart", 1700],
    ["item-plan", "library/items/4way-block-6-plan", 1300],
  ]);
  // The form's height differs at each width, so no scroll position shows the preview in all of them.
  await coachPage.locator("form.columns").evaluate((form: HTMLElement) => (form.hidden = true));
  await capturePage(coachPage, "item-plan-preview", 1300);
});

test("uploads", async ({ coachPage, api }) => {
  const buffer = await readFile(join(CLIP_DIRECTORY, "4way-block-21.mp4"));
  const createFile = (name: string, content = buffer) => ({ name, mimeType: "video/mp4", buffer: content });
  await capturePaths(coachPage, [["uploads-empty", "uploads"]]);
  const fileInput = coachPage.getByLabel("Choose videos");
  await fileInput.setInputFiles([
    createFile("IMG_0012.mp4"),
    createFile("block_21_tunnel.mp4"),
    createFile("Round 3 M-H-P.mp4"),
    createFile("GX010042.MP4", buffer.subarray(0, 1000)),
  ]);
  await expect(coachPage.getByText("Could not be processed")).toBeVisible(PROCESSING_TIMEOUT);

  await coachPage.getByRole("link", { name: "Review" }).first().click();
  await pressButton(coachPage, "Publish now");
  await capturePage(coachPage, "upload-review", 1500);
  await pressButton(coachPage, "Delete");
  await capturePage(coachPage, "item-delete", 568);

  await coachPage.goto("/admin/uploads");
  await api.addFault({ method: "PUT", pathPrefix: "/admin/uploads", kind: "hang" });
  await fileInput.setInputFiles([createFile("Block 6.mp4"), createFile("Block 7.mp4")]);
  await capturePage(coachPage, "uploads", 1700);
});
