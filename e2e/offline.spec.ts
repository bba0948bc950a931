import type { Page } from "@playwright/test";
import type { Entitlement } from "../src/api/types";
import { expectLocalPlayback, getDownloadRows, PAID_VIDEO_ID, saveDownload } from "./support/downloadsPage";
import { expect, test } from "./support/fixtures";
import { getItemRows, waitForSavedCatalogue } from "./support/libraryPage";

const OFFLINE_BANNER = "Offline – showing saved content";
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Keeps the app's 10-second request timeout from firing, so that a screen that awaits a request never loads. */
function disableRequestTimeout(page: Page): Promise<unknown> {
  return page.addInitScript(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs = 0) => (delayMs >= 10_000 ? 0 : setTimeout(handler, delayMs)),
    });
  });
}

test("a cold start with an expired access token and a server that never answers shows Home and plays a download", async ({
  page,
  signIn,
  api,
}) => {
  await signIn({ plan: "four_way" });
  await saveDownload(page, PAID_VIDEO_ID);
  await api.addFault({ pathPrefix: "/", kind: "hang" });
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await disableRequestTimeout(page);
  await api.clearRequests();

  await page.goto("/");
  await expect(page.getByText("New in the library")).toBeVisible();
  await page.getByRole("button", { name: /^Downloads/ }).click();
  await getDownloadRows(page).click();

  await expectLocalPlayback(page);
  expect((await api.listRequests()).map(({ path }) => path)).toContain("/auth/refresh");
  await expect(page.getByText(OFFLINE_BANNER)).toHaveCount(0);
});

test("a download plays until three days after expiry, locks, and plays after renewal with no new download", async ({
  page,
  signIn,
  api,
  setNetwork,
}) => {
  const { email, accessToken } = await signIn({ plan: "four_way", days: 1 });
  const response = await fetch(`${api.url}/entitlement`, { headers: { Authorization: `Bearer ${accessToken}` } });
  const { expiresAt } = (await response.json()) as Entitlement;
  const graceEndMs = Date.parse(expiresAt ?? "") + 3 * DAY_MS;
  await saveDownload(page, PAID_VIDEO_ID);
  await setNetwork("offline");
  await api.clearRequests();

  await page.clock.setSystemTime(graceEndMs - MINUTE_MS);
  await page.goto("/downloads");
  await getDownloadRows(page).click();
  await expectLocalPlayback(page);

  await page.clock.setSystemTime(graceEndMs + MINUTE_MS);
  await page.goto("/downloads");
  await expect(getDownloadRows(page)).toHaveAccessibleName(/Locked$/);
  await page.goto(`/player/${PAID_VIDEO_ID}`);
  await expect(page).toHaveURL(/\/paywall/);
  await expect(page.locator("video")).toHaveCount(0);

  await page.goto("/downloads");
  await api.setClockOffset(graceEndMs + MINUTE_MS - Date.now());
  await api.send("POST", "/sessions", { email, plan: "four_way" });
  await setNetwork("wifi");
  await expect(getDownloadRows(page)).not.toHaveAccessibleName(/Locked$/);
  await getDownloadRows(page).click();
  await expectLocalPlayback(page);
  expect((await api.listRequests()).filter(({ path }) => path.startsWith("/files"))).toEqual([]);
});

test("every cached screen opens while the server never answers", async ({ page, signIn, api }) => {
  test.slow();
  await signIn({ plan: "four_way" });
  await waitForSavedCatalogue(page);
  await page.waitForFunction(() =>
    ["news", "events"].every((name) => Object.keys(localStorage).some((key) => key.endsWith(`/cache/${name}`))),
  );
  await api.addFault({ pathPrefix: "/", kind: "hang" });
  await disableRequestTimeout(page);

  for (const [path, expectedText] of [
    ["/library?query=donut", "J · Donut"],
    ["/item/4way-slots", "Choosing a slot"],
    ["/item/4way-block-6-plan", "Stay linked to Point"],
    ["/item/4way-exit-chart", "Next exit"],
    ["/item/4way-exit-mock-up", "from inside the door"],
    ["/item/4way-random-j", "Study frame by frame"],
    ["/formation/4way/J", "Donut"],
    ["/pool", "Donut"],
    ["/videos?discipline=4way&codes=J", "J · Donut"],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(expectedText).filter({ visible: true }).first(), path).toBeVisible();
  }
  for (const [path, heading] of [
    ["/news", "News"],
    ["/calendar", "Calendar"],
  ] as const) {
    await page.goto(path);
    await expect(page.getByRole("heading", { name: heading }).first(), path).toBeVisible();
    await expect(page.getByRole("progressbar"), path).toHaveCount(0);
  }
});

test("a server that never answers brings the banner, and Retry clears it", async ({ page, signIn, api }) => {
  await signIn({ path: "/downloads" });
  await waitForSavedCatalogue(page);
  await api.addFault({ pathPrefix: "/", kind: "hang" });
  await page.reload();
  const banner = page.getByRole("button", { name: OFFLINE_BANNER });
  await expect(banner).toBeVisible();

  await banner.click();
  await api.clearFaults();

  await expect(banner).toBeHidden();
});

test("an unreadable cache keeps downloads playable, and is rebuilt on reconnect", async ({
  page,
  signIn,
  setNetwork,
}) => {
  await signIn({ plan: "four_way" });
  await saveDownload(page, PAID_VIDEO_ID);
  await setNetwork("offline");
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.includes("/cache/")) localStorage.setItem(key, "{");
  });

  await page.goto("/downloads");
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  await getDownloadRows(page).click();
  await expectLocalPlayback(page);

  await page.goto("/library");
  await setNetwork("wifi");
  await expect(getItemRows(page).first()).toBeVisible();
});
