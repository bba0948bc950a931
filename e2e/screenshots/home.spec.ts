import type { Page } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

const FULL_LENGTH_SIZES = [
  { width: 320, height: 1500 },
  { width: 390, height: 1500 },
];

const waitForNews = (page: Page) => expect(page.getByText("Take your videos to the dropzone")).toBeVisible();

test("first run, then with a draw", async ({ page, api, signIn }) => {
  const { userId } = await signIn({ plan: "four_way" });
  await waitForNews(page);
  await captureScreen(page, "home-first-run");

  await api.send("POST", `/users/${userId}/sample-threads`);
  await page.getByRole("button", { name: "Paste a draw" }).click();
  await page.getByRole("textbox", { name: "Draw", exact: true }).fill("Spring league\nH-J-21-P\nA-13-K-5");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page).not.toHaveURL(/paste/);
  await page.goto("/");
  await waitForNews(page);
  await captureScreen(page, "home", FULL_LENGTH_SIZES);
});

test("loading and failed", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/", kind: "hang" });
  await signIn();
  await expect(page.getByText("Latest news")).toBeVisible();
  await captureScreen(page, "home-loading", FULL_LENGTH_SIZES);

  await expect(page.getByText("Couldn't load the news.")).toBeVisible();
  await captureScreen(page, "home-error", FULL_LENGTH_SIZES);
});
