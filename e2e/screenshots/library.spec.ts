import type { Page } from "@playwright/test";
import type { Schemas } from "../../src/api/types";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getItemRows, getSearchField, selectFilter, waitForSavedCatalogue } from "../support/libraryPage";

async function omitItems(page: Page, isOmitted: (item: Schemas["ContentItem"]) => boolean): Promise<void> {
  await page.route("**/catalogue", async (route) => {
    const response = await route.fetch();
    const catalogue: Schemas["CatalogueResponse"] = await response.json();
    await route.fulfill({
      response,
      json: { ...catalogue, items: catalogue.items.filter((item) => !isOmitted(item)) },
    });
  });
}

test("browsing, searching and filtering", async ({ page, signIn }) => {
  await signIn();
  await expect(getItemRows(page).first()).toBeVisible();
  await captureScreen(page, "home");
  await page.getByRole("tab", { name: "Library" }).click();
  await captureScreen(page, "library");
  await page.getByRole("button", { name: "Filter by formation" }).click();
  await captureScreen(page, "library-formation-sheet");
  await page.getByRole("button", { name: "Close", exact: true }).click();
  await page.getByRole("button", { name: "Filter by type" }).click();
  await captureScreen(page, "library-type-sheet");
  await page.getByRole("button", { name: "Close", exact: true }).click();
  await getSearchField(page).fill("donut");
  await captureScreen(page, "library-search");
  await selectFilter(page, "type", "Exit chart");
  await captureScreen(page, "library-no-matches");
});

test("locked items", async ({ page, signIn }) => {
  await signIn({ path: "/library" });
  await page.getByRole("tab", { name: "Blocks" }).click();
  await captureScreen(page, "library-locked");
  await page
    .getByRole("button", { name: /Animation.*Locked$/ })
    .first()
    .click();
  await expect(page.getByText("Unlock the whole library")).toBeVisible();
  await captureScreen(page, "paywall");
});

test("a section with nothing published", async ({ page, signIn }) => {
  await omitItems(page, ({ section }) => section === "exits");
  await signIn({ path: "/library" });
  await page.getByRole("tab", { name: "Exits" }).click();
  await expect(page.getByText("No 4-way exits")).toBeVisible();
  await captureScreen(page, "library-no-exits");
});

for (const [screenName, path] of [
  ["home", "/"],
  ["library", "/library"],
]) {
  test(`${screenName} before its first sync`, async ({ page, signIn, api }) => {
    await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
    await signIn({ path });
    await expect(page.getByRole("progressbar").first()).toBeVisible();
    await captureScreen(page, `${screenName}-loading`);
    await expect(page.getByText(/Can't reach OnLevel/).first()).toBeVisible();
    await captureScreen(page, `${screenName}-error`);
  });

  test(`${screenName} with an empty catalogue`, async ({ page, signIn }) => {
    await omitItems(page, () => true);
    await signIn({ path });
    await waitForSavedCatalogue(page);
    await captureScreen(page, `${screenName}-empty`);
  });
}

test("saved content", async ({ page, signIn, api, setNetwork }) => {
  // A search hides the videos, so that the browser has no copy of the Blocks posters.
  await signIn({ path: "/library?query=slots", plan: "four_way" });
  await waitForSavedCatalogue(page);
  await api.addFault({ pathPrefix: "/catalogue", kind: "status", status: 500, code: "internal_error" });
  await page.goto("/library?query=slots");
  await expect(page.getByText("Couldn't check for new content.")).toBeVisible();
  await captureScreen(page, "library-sync-failed");
  await api.clearFaults();
  await setNetwork("offline");
  await page.goto("/library");
  await page.getByRole("tab", { name: "Blocks" }).click();
  await expect(page.getByText("Offline – showing saved content")).toBeVisible();
  await captureScreen(page, "library-offline");
});
