import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { getItemRow, getItemRows, getSearchField, selectFilter, waitForSavedCatalogue } from "./support/libraryPage";

const OFFLINE_BANNER = "Offline – showing saved content";
const FREE_ARTICLE = "Building your first Donut";
const PAID_ARTICLE = "Donuts in an Open dive";
const ADVANCED_PLAN = "Block 21 vertical plan: Zig Zag - Marquis";
const DAY_MS = 24 * 60 * 60 * 1000;

/** FlashList reuses rows, so their order in the document is not their order on screen. */
async function listRowLabels(page: Page): Promise<string[]> {
  const labels = await getItemRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ""));
  return labels.sort();
}

function getSavedText(page: Page): Promise<string> {
  return page.evaluate(() => Object.values(localStorage).join());
}

test("Acceptance check 2: a free user who opens a locked block video gets the Paywall and no playback", async ({
  page,
  signIn,
  api,
}) => {
  await signIn({ path: "/library" });
  await page.getByRole("tab", { name: "Blocks" }).click();
  await selectFilter(page, "type", "Video");

  await page
    .getByRole("button", { name: /, Locked$/ })
    .first()
    .click();

  await expect(page.getByRole("heading", { name: "Unlock the whole library" })).toBeVisible();
  await expect(page.locator("video")).toHaveCount(0);
  expect((await api.listRequests()).filter(({ path }) => path.startsWith("/media"))).toEqual([]);
});

test("Acceptance check 12: donut with the advanced filter lists only advanced matches, and clearing restores the list", async ({
  page,
  signIn,
}) => {
  // Tall enough to render every row.
  await page.setViewportSize({ width: 390, height: 12_000 });
  await signIn({ path: "/library" });
  await expect(getItemRow(page, FREE_ARTICLE)).toBeVisible();
  const itemCounts = await page.getByText(/^\d+ items?$/).allTextContents();
  await expect(getItemRows(page)).toHaveCount(itemCounts.reduce((sum, text) => sum + parseInt(text), 0));
  await expect(getItemRow(page, ADVANCED_PLAN)).toContainText("Advanced");
  const allLabels = await listRowLabels(page);

  await getSearchField(page).fill("donut");
  await expect(getItemRow(page, ADVANCED_PLAN)).toHaveCount(0);
  await expect(getItemRow(page, FREE_ARTICLE)).toContainText("Beginner");
  await selectFilter(page, "level", "Advanced");

  await expect(getItemRow(page, PAID_ARTICLE)).toBeVisible();
  await expect(getItemRows(page).filter({ hasNotText: "Advanced" })).toHaveCount(0);
  await expect(getItemRow(page, ADVANCED_PLAN)).toHaveCount(0);

  await page.getByRole("button", { name: "Clear filters" }).click();

  await expect(getSearchField(page)).toHaveValue("");
  await expect.poll(() => listRowLabels(page)).toEqual(allLabels);
});

test("search works after a cold start offline", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/library" });
  await waitForSavedCatalogue(page);
  await setNetwork("offline");
  await page.reload();

  await getSearchField(page).fill("first donut");

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getItemRows(page)).toHaveText([new RegExp(FREE_ARTICLE)]);
});

test("saved content shows before a request to a silent server times out, and stays after it", async ({
  page,
  signIn,
  api,
}) => {
  await signIn({ path: "/library" });
  await waitForSavedCatalogue(page);
  await api.addFault({ pathPrefix: "/", kind: "hang" });

  await page.reload();

  await expect(getItemRow(page, FREE_ARTICLE)).toBeVisible();
  expect(await page.getByText(OFFLINE_BANNER).count()).toBe(0);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getItemRow(page, FREE_ARTICLE)).toBeVisible();
});

test("a failing server leaves saved content in place, and Retry recovers", async ({ page, signIn, api }) => {
  await signIn({ path: "/library" });
  await waitForSavedCatalogue(page);
  await api.addFault({ pathPrefix: "/catalogue", kind: "status", status: 500, code: "internal_error" });
  await page.reload();
  await expect(page.getByText("Couldn't check for updates.")).toBeVisible();
  await expect(getItemRow(page, FREE_ARTICLE)).toBeVisible();
  await api.clearFaults();

  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByText("Couldn't check for updates.")).toBeHidden();
});

test("an expired plan locks paid items and removes their text from the phone", async ({ page, signIn, api }) => {
  await signIn({ path: "/library?query=open+dive", plan: "eight_way", days: 1 });
  await waitForSavedCatalogue(page);
  await expect(getItemRow(page, PAID_ARTICLE)).not.toHaveAccessibleName(/Locked/);
  const paidBodyPattern = new RegExp(`"title":"${PAID_ARTICLE}"[^{}]*"free":false,"body":"`);
  expect(await getSavedText(page)).toMatch(paidBodyPattern);
  await api.setClockOffset(2 * DAY_MS);

  await page.goto("/library?query=open+dive");

  await expect(getItemRow(page, PAID_ARTICLE)).toHaveAccessibleName(/Locked/);
  await expect.poll(() => getSavedText(page)).not.toMatch(paidBodyPattern);
});

test("a plan granted by staff leads from the Paywall to the item", async ({ page, signIn, api }) => {
  const { email } = await signIn({ path: "/library?query=open+dive" });
  await expect(getItemRow(page, PAID_ARTICLE)).toHaveAccessibleName(/Locked/);
  await api.send("POST", "/sessions", { email, plan: "four_way" });

  await getItemRow(page, PAID_ARTICLE).click();

  await expect(page).toHaveURL(/\/item\/4way-open-donuts$/);
});

test("Home's search shortcut opens an empty, focused search every time", async ({ page, signIn }) => {
  await signIn();
  await page.getByRole("button", { name: "Search", exact: true }).click();
  await expect(getSearchField(page)).toBeFocused();
  await page.keyboard.type("donut");
  await page.getByRole("tab", { name: "Home" }).click();

  await page.getByRole("button", { name: "Search", exact: true }).click();

  await expect(getSearchField(page)).toBeFocused();
  await expect(getSearchField(page)).toHaveValue("");
});
