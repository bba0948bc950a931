import type { ApiControls } from "./support/createApiControls";
import {
  expectLocalPlayback,
  FREE_VIDEO_ID,
  getDownloadRows,
  listSavedFiles,
  PAID_VIDEO_ID,
  requestDownload,
  saveDownload,
} from "./support/downloadsPage";
import { expect, test } from "./support/fixtures";
import { waitForSavedCatalogue } from "./support/libraryPage";

async function listMediaRequests(api: ApiControls) {
  return (await api.listRequests()).filter(({ path }) => /^\/(media|files)\//.test(path));
}

test("Acceptance check 4: a download plays from the local file in airplane mode", async ({
  page,
  signIn,
  api,
  setNetwork,
}) => {
  await signIn({ plan: "four_way" });
  await saveDownload(page, PAID_VIDEO_ID);

  await setNetwork("offline");
  await api.clearRequests();
  await page.goto("/downloads");
  await getDownloadRows(page).click();

  await expectLocalPlayback(page);
  expect(await listMediaRequests(api)).toEqual([]);
});

test("a free user downloads a free video from its Library row", async ({ page, signIn }) => {
  await signIn({ path: "/library?query=donut" });
  await page.getByRole("button", { name: "Download J · Donut", exact: true }).click();
  await expect(page.getByRole("button", { name: "Downloaded. Delete J · Donut" })).toBeVisible();
});

test("Download all saves the videos of a round and no others", async ({ page, signIn }) => {
  await signIn({ plan: "four_way", path: "/videos?discipline=4way&codes=J-21&title=Round%201" });
  await page.getByRole("button", { name: /^Download all · / }).click();
  await page.getByRole("button", { name: "Download 2 videos" }).click();
  // Rows that change group on screen are recycled, after which the DOM order is not the visible order.
  await expect(page.getByText("Saved. Ready to watch with no signal.")).toBeVisible();
  await page.getByRole("button", { name: "Open Downloads" }).last().click();

  await expect(page.getByText(/^2 videos · [\d.]+ GB free$/)).toBeVisible();
  await expect(getDownloadRows(page)).toHaveText([/Donut/, /21/]);
});

test("Download all in the Library saves the current filter", async ({ page, signIn }) => {
  await signIn({ plan: "four_way", path: "/library?formationCode=21" });
  await page.getByRole("button", { name: "Download all" }).click();
  await page.getByRole("button", { name: "Download 1 video" }).click();
  await expect(page.getByRole("button", { name: /^Downloaded\. Delete .*21/ })).toBeVisible();
});

test("Delete all removes every file", async ({ page, signIn }) => {
  await signIn({ plan: "four_way" });
  await saveDownload(page, FREE_VIDEO_ID);
  await saveDownload(page, PAID_VIDEO_ID);
  await page.goto("/downloads");

  await page.getByRole("button", { name: /^Delete all/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("Nothing saved for the dropzone yet")).toBeVisible();
  expect(await listSavedFiles(page)).toEqual([]);
});

for (const kind of ["truncate", "captive_portal"] as const) {
  test(`a ${kind} answer ends as failed with no file, and Retry works`, async ({ page, signIn, api }) => {
    await signIn();
    await api.addFault({ pathPrefix: "/files", kind });
    await requestDownload(page, FREE_VIDEO_ID);

    const retryButton = page.getByRole("button", { name: "Retry download, Download failed" });
    await expect(retryButton).toBeVisible();
    await expect.poll(() => listSavedFiles(page)).toEqual([]);

    await api.clearFaults();
    await retryButton.click();
    await expect(page.getByRole("button", { name: /^Downloaded, / })).toBeVisible();
  });
}

test("a download that a restart interrupted continues", async ({ page, signIn, api }) => {
  await signIn();
  await api.addFault({ pathPrefix: "/files", kind: "hang", count: 1 });
  await requestDownload(page, FREE_VIDEO_ID);
  await expect.poll(() => listMediaRequests(api)).toHaveLength(2);

  await page.reload();

  await expect(page.getByRole("button", { name: /^Downloaded, / })).toBeVisible();
});

test("a phone with 100 MB free has not enough storage", async ({ page, signIn, api }) => {
  await signIn();
  await page.evaluate(() => localStorage.setItem("dev/freeBytes", "100000000"));
  await requestDownload(page, FREE_VIDEO_ID);

  await expect(page.getByRole("status")).toContainText("Not enough storage");
  expect(await listMediaRequests(api)).toEqual([]);
});

test("Wi-Fi only holds a download on mobile data until Wi-Fi returns", async ({ page, signIn, api, setNetwork }) => {
  await signIn({ path: "/downloads" });
  await page.getByRole("button", { name: "Download settings" }).click();
  await page.getByRole("switch", { name: "Download on Wi-Fi only" }).check();
  await setNetwork("cellular");

  await requestDownload(page, FREE_VIDEO_ID);
  await expect(page.getByText("Waiting for Wi-Fi")).toBeVisible();
  expect(await listMediaRequests(api)).toEqual([]);

  await setNetwork("wifi");
  await expect(page.getByRole("button", { name: /^Downloaded, / })).toBeVisible();
});

test("a second user sees none of the first user's downloads, which are kept", async ({ page, signIn }) => {
  const { email } = await signIn({ plan: "four_way" });
  await saveDownload(page, PAID_VIDEO_ID);

  await signIn({ plan: "four_way", path: "/downloads" });
  await waitForSavedCatalogue(page);
  await expect(page.getByText("Nothing saved for the dropzone yet")).toBeVisible();

  await signIn({ email, path: "/downloads" });
  await getDownloadRows(page).click();
  await expectLocalPlayback(page);
});
