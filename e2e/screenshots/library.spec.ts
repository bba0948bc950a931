import { listVideos } from "../../content/videos/listVideos";
import type { Schemas } from "../../src/api/types";
import { createTestVideo } from "../../src/testing/createTestItem";
import { captureScreen } from "../support/captureScreen";
import { editCatalogue } from "../support/editCatalogue";
import { expect, test } from "../support/fixtures";
import { getItemRows, getSearchField, selectFilter, waitForSavedCatalogue } from "../support/libraryPage";

/** Lists all the starter library's videos without rendering them. They have no posters, so their formations show. */
function listItemsWithAllVideos({ items, formations, classes }: Schemas["CatalogueResponse"]) {
  const videos = listVideos({ formations, classes })
    .filter(({ item }) => !items.some(({ id }) => id === item.id))
    .map(({ item }) => createTestVideo(item));
  return [...items, ...videos];
}

test("browsing, searching and filtering", async ({ page, signIn }) => {
  await signIn({ path: "/library" });
  await expect(getItemRows(page).first()).toBeVisible();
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
  await editCatalogue(page, listItemsWithAllVideos);
  await signIn({ path: "/library" });
  await page.getByRole("tab", { name: "Blocks" }).click();
  await captureScreen(page, "library-locked");
  await page.getByRole("tab", { name: "Randoms" }).click();
  await captureScreen(page, "library-randoms");
  await page
    .getByRole("button", { name: /Animation.*Locked$/ })
    .first()
    .click();
  await expect(page.getByText("Unlock the whole library")).toBeVisible();
  await captureScreen(page, "paywall");
});

test("8-way", async ({ page, signIn }) => {
  await signIn({ path: "/library?discipline=8way&section=basics" });
  await expect(page.getByText("From 4-way to 8-way")).toBeVisible();
  await captureScreen(page, "library-8way");
});

test("a section with nothing published", async ({ page, signIn }) => {
  await editCatalogue(page, ({ items }) => items.filter(({ section }) => section !== "exits"));
  await signIn({ path: "/library" });
  await page.getByRole("tab", { name: "Exits" }).click();
  await expect(page.getByText("No 4-way exits")).toBeVisible();
  await captureScreen(page, "library-no-exits");
});

test("before its first sync", async ({ page, signIn, api }) => {
  await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
  await signIn({ path: "/library" });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "library-loading");
  await expect(page.getByText("The library didn't load")).toBeVisible();
  await captureScreen(page, "library-error");
});

test("with an empty catalogue", async ({ page, signIn }) => {
  await editCatalogue(page, () => []);
  await signIn({ path: "/library" });
  await expect(page.getByText("No 4-way content")).toBeVisible();
  await captureScreen(page, "library-empty");
});

test("saved content", async ({ page, signIn, api, setNetwork }) => {
  // A search hides the videos, so that the browser has no copy of the Blocks posters.
  await signIn({ path: "/library?query=slots", plan: "four_way" });
  await waitForSavedCatalogue(page);
  await api.addFault({ pathPrefix: "/catalogue", kind: "status", status: 500, code: "internal_error" });
  await page.goto("/library?query=slots");
  await expect(page.getByText("Couldn't check for updates.")).toBeVisible();
  await captureScreen(page, "library-sync-failed");
  await api.clearFaults();
  await setNetwork("offline");
  await page.goto("/library");
  await page.getByRole("tab", { name: "Blocks" }).click();
  await expect(page.getByText("Offline – showing saved content")).toBeVisible();
  await captureScreen(page, "library-offline");
});
