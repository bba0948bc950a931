import type { Page } from "@playwright/test";
import { expect } from "./support/fixtures";
import { test } from "./support/newsFixtures";

const EVENT = { title: "Spring meet", startDate: "2027-03-01", endDate: "2027-03-02", locationText: "Main hangar" };
const UTC_OFFSET_BY_TIME_ZONE = { "America/New_York": "-05:00", "Pacific/Auckland": "+13:00" };

/** Home stays mounted, hidden, under every other screen. */
const getVisibleText = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

for (const [timezoneId, utcOffset] of Object.entries(UTC_OFFSET_BY_TIME_ZONE)) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test.beforeEach(async ({ api, clearNewsAndEvents }) => {
      await clearNewsAndEvents();
      await api.send("POST", "/events", EVENT);
    });

    test("an event on 1 March is listed under March", async ({ page, signIn }) => {
      await page.clock.setFixedTime(`2027-02-20T12:00:00${utcOffset}`);
      await signIn({ path: "/calendar" });

      await expect(page.getByRole("heading", { name: "March 2027" })).toBeVisible();
      await page.getByRole("button", { name: "Spring meet, 1–2 March" }).click();
      await expect(page.getByText("Monday 1 March 2027")).toBeVisible();
    });

    test("an event is upcoming through its last local day", async ({ page, signIn }) => {
      await page.clock.setFixedTime(`2027-03-02T23:59:00${utcOffset}`);
      await signIn({ path: "/calendar" });
      await expect(page.getByRole("button", { name: "Spring meet" })).toBeVisible();

      await page.clock.setFixedTime(`2027-03-03T00:01:00${utcOffset}`);
      await page.reload();

      await expect(page.getByText("Nothing coming up")).toBeVisible();
    });
  });
}

test("news and events seen only on Home open after an offline restart", async ({ page, signIn, setNetwork }) => {
  await signIn();
  await expect(page.getByText("Take your videos to the dropzone")).toBeVisible();
  await expect(page.getByText("4-way scrambles")).toBeVisible();
  await setNetwork("offline");

  await page.goto("/news");
  await expect(getVisibleText(page, "Offline – showing saved content")).toBeVisible();
  await page.getByRole("button", { name: "Five minutes a day" }).click();
  await expect(page.getByRole("heading", { name: "Five minutes a day" })).toBeVisible();

  await page.goto("/calendar");
  await expect(getVisibleText(page, "Offline – showing saved content")).toBeVisible();
  await page.getByRole("button", { name: "Ten-round practice meet" }).click();
  await expect(page.getByText("Last day")).toBeVisible();
});

test("markup in news and events shows as text", async ({ page, api, signIn, clearNewsAndEvents }) => {
  await clearNewsAndEvents();
  const newsItem = await api.send("POST", "/news", { title: "<b>Title</b>", body: "<i>Body</i> **stars**" });
  const event = await api.send("POST", "/events", { ...EVENT, title: "<u>Meet</u>", locationText: "<br> &amp;" });

  await signIn({ path: `/news/${newsItem.id}` });
  for (const text of [newsItem.title, newsItem.body]) await expect(getVisibleText(page, text)).toBeVisible();

  await page.goto(`/events/${event.id}`);
  for (const text of [event.title, event.locationText]) await expect(getVisibleText(page, text)).toBeVisible();
});
