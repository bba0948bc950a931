import type { Page } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
import { editCatalogue } from "../support/editCatalogue";
import { expect } from "../support/fixtures";
import { test } from "../support/newsFixtures";

/** Home's states differ below the fold, so each capture is as tall as its content. */
const createSizes = (height: number) => [320, 390].map((width) => ({ width, height }));

const waitForNews = (page: Page) => expect(page.getByText("Take your videos to the dropzone")).toBeVisible();

test("first run", async ({ page, signIn }) => {
  await signIn();
  await waitForNews(page);
  await captureScreen(page, "home-first-run");
});

test("with a draw", async ({ page, api, signIn }) => {
  const { userId } = await signIn({ plan: "four_way" });
  await api.send("POST", `/users/${userId}/sample-threads`);
  await page.getByRole("button", { name: "Paste a draw" }).click();
  await page.getByRole("textbox", { name: "Draw", exact: true }).fill("Spring league\nH-J-21-P\nA-13-K-5");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page).not.toHaveURL(/paste/);
  await page.goto("/");
  await waitForNews(page);
  await captureScreen(page, "home", createSizes(1500));
});

test("with nothing published", async ({ page, signIn, clearNewsAndEvents }) => {
  await clearNewsAndEvents();
  await editCatalogue(page, () => []);
  await signIn();
  await expect(page.getByText(/^New videos and articles appear here/)).toBeVisible();
  await expect(page.getByText(/^Team and app news appears here/)).toBeVisible();
  await captureScreen(page, "home-empty", createSizes(1000));
});

test("loading and failed", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/", kind: "hang" });
  await signIn();
  await expect(page.getByText("Latest news")).toBeVisible();
  await captureScreen(page, "home-loading", createSizes(1300));

  await expect(page.getByText("Couldn't load the news.")).toBeVisible();
  await captureScreen(page, "home-error", createSizes(1000));
});
