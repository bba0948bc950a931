import { captureScreen } from "../support/captureScreen";
import { expect } from "../support/fixtures";
import { test } from "../support/newsFixtures";

test("news", async ({ page, signIn }) => {
  await signIn({ path: "/news" });
  const row = page.getByRole("button", { name: "Places are open" });
  await expect(row).toBeVisible();
  await captureScreen(page, "news");
  await row.click();
  await captureScreen(page, "news-item");
});

test("calendar", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/calendar" });
  const row = page.getByRole("button", { name: "4-way block camp" });
  await expect(row).toBeVisible();
  await captureScreen(page, "calendar");
  await row.click();
  await setNetwork("offline");
  await captureScreen(page, "event-offline");
});

test("empty", async ({ page, signIn, clearNewsAndEvents }) => {
  await clearNewsAndEvents();
  await signIn({ path: "/calendar" });
  await expect(page.getByText("Nothing coming up")).toBeVisible();
  await captureScreen(page, "calendar-empty");
  await page.getByRole("button", { name: "Read the news" }).click();
  await expect(page.getByText("No news yet")).toBeVisible();
  await captureScreen(page, "news-empty");
});

test("calendar loading", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/events", kind: "hang" });
  await signIn({ path: "/calendar" });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "calendar-loading");
});

test("news loading and failed", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/news", kind: "hang" });
  await signIn({ path: "/news" });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "news-loading");
  await expect(page.getByText("Couldn't load the news", { exact: true })).toBeVisible();
  await captureScreen(page, "news-error");
});
