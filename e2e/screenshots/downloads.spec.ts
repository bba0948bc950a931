import type { Page } from "@playwright/test";
import type { ContentItem, Schemas } from "../../src/api/types";
import { captureScreen } from "../support/captureScreen";
import {
  expectLocalPlayback,
  FREE_VIDEO_ID,
  getDownloadRows,
  PAID_VIDEO_ID,
  requestDownload,
  saveDownload,
} from "../support/downloadsPage";
import { expect, test } from "../support/fixtures";

const ROUND_PATH = "/videos?discipline=4way&codes=J-21-M&title=Round%203%20videos";
const DAY_MS = 86_400_000;

function pressLastButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).last().click();
}

async function editCatalogue(page: Page, editItems: (items: ContentItem[]) => ContentItem[]) {
  await page.route("**/catalogue*", async (route) => {
    const response = await route.fetch({ url: route.request().url().split("?")[0] });
    const catalogue: Schemas["CatalogueResponse"] = await response.json();
    await route.fulfill({ response, json: { ...catalogue, items: editItems(catalogue.items) } });
  });
}

/** Until the next reload, every video stops arriving after 60% of its bytes. */
function stallTransfers(page: Page) {
  return page.evaluate(() => {
    const { fetch } = window;
    window.fetch = async (url, options) => {
      const response = await fetch(url, options);
      if (!String(url).includes("/files/")) return response;
      const bytes = new Uint8Array(await response.arrayBuffer());
      return new Response(
        new ReadableStream({ start: (stream) => stream.enqueue(bytes.slice(0, bytes.length * 0.6)) }),
      );
    };
  });
}

test("empty and unreadable", async ({ page, signIn, setNetwork }) => {
  const { userId } = await signIn({ path: "/downloads" });
  await setNetwork("offline");
  await captureScreen(page, "downloads-empty");
  await pressLastButton(page, "Download settings");
  await captureScreen(page, "downloads-settings");
  await page.evaluate((key) => localStorage.setItem(key, "{"), `user/${userId}/data/downloads`);
  await page.reload();
  await expect(page.getByText("Couldn't open your downloads")).toBeVisible();
  await captureScreen(page, "downloads-error");
  await pressLastButton(page, "Start again");
  await captureScreen(page, "downloads-start-again");
});

test("a round's videos, from the sheet to the queue", async ({ page, signIn }) => {
  await signIn({ plan: "four_way" });
  await saveDownload(page, FREE_VIDEO_ID);
  await captureScreen(page, "video-downloaded");
  // The in-memory server has no training dive, so the block's clip is listed again as one, in two qualities.
  await editCatalogue(page, (items) => [
    ...items,
    ...items
      .filter((item) => item.id === PAID_VIDEO_ID)
      .map((item) => ({
        ...item,
        id: "dive",
        section: "training" as const,
        title: "Training dive: 21-J-M",
        renditions: item.renditions.flatMap((standard) => [standard, { ...standard, quality: "high" as const }]),
      })),
  ]);
  await page.goto(ROUND_PATH);
  await page.getByRole("switch", { name: "Include training dives" }).check();
  await captureScreen(page, "videos");
  await stallTransfers(page);
  await page.evaluate(() => localStorage.setItem("dev/freeBytes", "52000000"));
  await pressLastButton(page, /^Download \d/);
  await captureScreen(page, "download-all");
  await pressLastButton(page, /^Download \d/);
  await captureScreen(page, "download-all-no-storage");
  await page.evaluate(() => localStorage.removeItem("dev/freeBytes"));
  await pressLastButton(page, /^Download \d/);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("status")).toBeHidden();
  await captureScreen(page, "videos-downloading");
  await pressLastButton(page, "Open Downloads");
  await captureScreen(page, "downloads-downloading");
});

test("locked and absent videos", async ({ page, signIn }) => {
  await signIn({ path: ROUND_PATH });
  await pressLastButton(page, /^Download \d/);
  await captureScreen(page, "download-all-locked");
  await page.goto("/videos?discipline=8way&codes=Q&title=Videos%20of%20Q");
  await expect(page.getByRole("heading", { name: "No videos yet" })).toBeVisible();
  await captureScreen(page, "videos-empty");
});

test("failed and waiting", async ({ page, signIn, api, setNetwork }) => {
  await signIn({ plan: "four_way" });
  await api.addFault({ pathPrefix: "/files", kind: "captive_portal" });
  await requestDownload(page, FREE_VIDEO_ID);
  await expect(page.getByText("Download failed")).toBeVisible();
  await captureScreen(page, "video-download-failed");
  await setNetwork("offline");
  await requestDownload(page, PAID_VIDEO_ID);
  await expect(page.getByText("Waiting for signal")).toBeVisible();
  await page.goto("/downloads");
  await expect(getDownloadRows(page)).toHaveCount(2);
  await captureScreen(page, "downloads-failed-waiting");
});

test("saved, playing, replaced and expired", async ({ page, signIn, api, setNetwork }) => {
  await signIn({ plan: "four_way", days: 1 });
  await saveDownload(page, FREE_VIDEO_ID);
  await saveDownload(page, PAID_VIDEO_ID);
  await page.goto(ROUND_PATH);
  await expect(page.getByText("Saved. Ready to watch with no signal.")).toBeVisible();
  await captureScreen(page, "videos-saved");
  await page.goto("/library?query=donut");
  await page.getByRole("button", { name: "Download all" }).waitFor();
  await captureScreen(page, "library-downloads");
  await page.goto("/downloads");
  await pressLastButton(page, /^Delete all/);
  await captureScreen(page, "downloads-delete-all");
  await pressLastButton(page, "Keep");
  await getDownloadRows(page).first().click();
  await expectLocalPlayback(page);
  await captureScreen(page, "player-local");

  const renditions = [{ quality: "standard" as const, mediaKey: "new.mp4", sizeBytes: 2_400_000 }];
  await editCatalogue(page, (items) =>
    items.map((item) => (item.id === FREE_VIDEO_ID ? { ...item, renditions } : item)),
  );
  await page.goto("/downloads");
  await expect(page.getByText("1 video has a new version.")).toBeVisible();
  await captureScreen(page, "downloads-replaced");
  await page.unrouteAll();
  await setNetwork("offline");
  await page.clock.setSystemTime(Date.now() + 5 * DAY_MS);
  await page.reload();
  await expect(page.getByRole("button", { name: /Locked$/ })).toBeVisible();
  await captureScreen(page, "downloads-expired-offline");
  await api.setClockOffset(5 * DAY_MS);
  await setNetwork("wifi");
  await expect(page.getByText("Renew to unlock")).toBeVisible();
  await captureScreen(page, "downloads-expired");
});

test("loading", async ({ page, signIn }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    // AsyncStorage resolves with this value, so the read of the index never finishes.
    Object.assign(Storage.prototype, {
      getItem: (key: string) => (key.endsWith("/downloads") ? new Promise(() => {}) : getItem.call(localStorage, key)),
    });
  });
  await signIn({ path: "/downloads" });
  await expect(page.getByRole("progressbar", { name: "Loading" }).last()).toBeVisible();
  await captureScreen(page, "downloads-loading");
});

test("withdrawn and waiting for Wi-Fi", async ({ page, signIn, setNetwork }) => {
  await signIn({ plan: "four_way" });
  await saveDownload(page, FREE_VIDEO_ID);
  await editCatalogue(page, (items) => items.filter(({ id }) => id !== FREE_VIDEO_ID));
  await page.goto("/downloads");
  await expect(page.getByText("Withdrawn by the coaches")).toBeVisible();
  await pressLastButton(page, "Download settings");
  await page.getByRole("switch", { name: "Download on Wi-Fi only" }).check();
  await setNetwork("cellular");
  await requestDownload(page, PAID_VIDEO_ID);
  await expect(page.getByText("Waiting for Wi-Fi")).toBeVisible();
  await page.goto("/downloads");
  await expect(getDownloadRows(page)).toHaveCount(2);
  await captureScreen(page, "downloads-withdrawn-waiting-for-wifi");
});

test("videos without a catalogue", async ({ page, signIn, api }) => {
  await api.addFault({ pathPrefix: "/catalogue", kind: "drop" });
  await signIn({ path: ROUND_PATH });
  await expect(page.getByText("Couldn't load the videos")).toBeVisible();
  await captureScreen(page, "videos-error");
});
