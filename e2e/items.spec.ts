import type { Locator, Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";

const OFFLINE_BANNER = "Offline – showing saved content";

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error("Expected a visible element; its bounding box is null");
  return box;
}

/** `getFingerXs` returns each finger's x coordinate at a progress from 0 to 1. */
async function dragFingers(page: Page, getFingerXs: (progress: number) => number[]) {
  const stepCount = 20;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = getFingerXs(step / stepCount).map((x, id) => ({ x, y: 400, id }));
    await session.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function openViewer(page: Page) {
  await page.getByRole("button", { name: "Enlarge: Picture 1 of 2" }).click();
  const picture = page.getByTestId("picture-pages").getByRole("img", { name: /from inside the door/ });
  await expect(picture).toBeVisible();
  return page.getByTestId("zoom-content").first();
}

test("an article shows its headings, table and lists", async ({ page, signIn }) => {
  await signIn({ path: "/item/4way-slots" });
  await expect(page.getByRole("heading", { name: "Choosing a slot" })).toBeVisible();
  await expect(page.getByRole("cell", { name: "Yellow" })).toBeVisible();
  await expect(page.getByText("Try each slot for a few dives")).toBeVisible();
});

test("a video's poster opens the player", async ({ page, signIn }) => {
  await signIn({ path: "/item/4way-random-j" });
  await page.getByRole("button", { name: "Play", exact: true }).click();
  await expect(page).toHaveURL("/player/4way-random-j");
});

test("a link to a locked item leads to the paywall", async ({ page, signIn }) => {
  await signIn({ path: "/item/4way-open-donuts" });
  await expect(page).toHaveURL("/paywall?itemId=4way-open-donuts");
});

test("a link to a paid item opens it for a subscriber", async ({ page, signIn }) => {
  await signIn({ plan: "eight_way", path: "/item/4way-open-donuts" });
  await expect(page.getByText(/min read/)).toBeVisible();
});

test("a link to an unknown item shows that it is gone", async ({ page, signIn }) => {
  await signIn({ path: "/item/unknown" });
  await expect(page.getByText("This is no longer here")).toBeVisible();
});

test("a swipe in the viewer shows the next picture and its caption", async ({ page, signIn }) => {
  await signIn({ path: "/item/4way-exit-mock-up" });
  await (await openViewer(page)).hover();
  await page.mouse.wheel(390, 0);
  await expect(page.getByText("2 of 2")).toBeVisible();
  await expect(page.getByRole("dialog").getByText(/from outside the door/)).toBeVisible();
});

test("a double tap zooms a picture, and a drag stops at its edge", async ({ page, signIn }) => {
  await signIn({ path: "/item/4way-exit-mock-up" });
  const content = await openViewer(page);
  await content.dblclick({ delay: 30 });
  await expect.poll(async () => (await getBox(content)).width).toBeCloseTo(390 * 2.5);

  await dragFingers(page, (progress) => [10 + 375 * progress]);

  await expect.poll(async () => (await getBox(content)).x).toBeCloseTo(0);
});

test("a pinch zooms a picture", async ({ page, signIn }) => {
  await signIn({ path: "/item/4way-exit-mock-up" });
  const content = await openViewer(page);

  await dragFingers(page, (progress) => [165 - 120 * progress, 225 + 120 * progress]);

  await expect.poll(async () => (await getBox(content)).width).toBeGreaterThan(390 * 2);
});

test("a picture that failed loads on Retry", async ({ page, signIn, api }) => {
  await api.addFault({ pathPrefix: "/files", kind: "drop" });
  await signIn({ path: "/item/4way-exit-mock-up" });
  const retryButtons = page.getByRole("button", { name: "Couldn't load this picture. Retry" });
  await expect(retryButtons).toHaveCount(2);
  await api.clearFaults();

  await retryButtons.first().click();

  await expect(page.getByRole("img", { name: "Picture 1 of 2" })).not.toHaveJSProperty("naturalWidth", 0);
});

test("a continuity plan keeps the chosen slot first after a restart", async ({ page, signIn }) => {
  await signIn({ path: "/item/4way-block-6-plan" });
  await page.getByRole("button", { name: "Choose my slot: Slots" }).click();
  await page.getByRole("radio", { name: "Tail" }).click();
  await expect(page.getByText("You", { exact: true })).toBeVisible();

  await page.reload();

  await expect(page.getByTestId("slot-table").first()).toContainText("T · Tail");
});

test("the chart's headings stay pinned while it scrolls both ways", async ({ page, signIn }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await signIn({ path: "/item/4way-exit-chart" });
  const lastHeadings = page.getByText("P · Sidebody", { exact: true });
  const lastCell = page.getByLabel(/^P · Sidebody to P · Sidebody/);
  await expect(lastHeadings).toHaveCount(2);
  await expect(lastCell).not.toBeInViewport();

  await page.getByTestId("chart-rows").evaluate((element) => (element.scrollTop = element.scrollHeight));
  await page.getByTestId("chart-columns").evaluate((element) => (element.scrollLeft = element.scrollWidth));

  for (const locator of [lastCell, lastHeadings.first(), lastHeadings.last()]) await expect(locator).toBeInViewport();
});

for (const [type, itemId, expectedText] of [
  ["an article", "4way-slots", "Choosing a slot"],
  ["a video's page", "4way-random-j", "Study frame by frame"],
  ["a gallery's caption", "4way-exit-mock-up", "from inside the door"],
  ["a continuity plan", "4way-block-6-plan", "Stay linked to Point. Get ready"],
  ["an exit chart", "4way-exit-chart", "Next exit"],
] as const) {
  test(`${type} opens after a cold start offline`, async ({ page, signIn, setNetwork }) => {
    await signIn({ path: `/item/${itemId}` });
    await expect(page.getByText(expectedText)).toBeVisible();

    await setNetwork("offline");
    await page.reload();

    await expect(page.getByRole("button", { name: OFFLINE_BANNER })).toBeVisible();
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
