import { expect, test } from "./support/fixtures";
import { enterCode, openCodeStep } from "./support/signInSteps";

test("Acceptance check 1: a first sign-in shows Home with no downloads and no saved draws", async ({ page, api }) => {
  await enterCode(page, await openCodeStep(page, api));
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();

  await page.getByRole("button", { name: "Downloads, No videos yet" }).click();
  await expect(page.getByText("Nothing saved for the dropzone yet")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: "Saved draws, No draws yet" }).click();
  await expect(page.getByText("No saved draws")).toBeVisible();
});

test("a new user goes from Home to the first Basics article, and on to the second", async ({ page, signIn }) => {
  await signIn();

  await page.getByRole("button", { name: "Read the Basics" }).click();
  await expect(page.getByRole("tab", { name: "Basics" })).toHaveAttribute("aria-selected", "true");
  await page.getByRole("button", { name: "Getting started in 4-way" }).click();
  await page.getByRole("button", { name: "The four slots" }).click();

  await expect(page.getByRole("heading", { name: "Choosing a slot" })).toBeVisible();
});

test("a pasted draw takes the place of the first steps", async ({ page, signIn }) => {
  await signIn();
  await expect(page.getByText("Learn the pool")).toBeVisible();
  await page.getByRole("button", { name: "Paste a draw" }).click();
  await page.getByRole("textbox", { name: "Draw", exact: true }).fill("H-J-21-P");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page).not.toHaveURL(/paste/);

  await page.goto("/");

  await expect(page.getByText("Current draw")).toBeVisible();
  await expect(page.getByRole("button", { name: "Saved draws, 1 draw" })).toBeVisible();
  await expect(page.getByText("Learn the pool")).toBeHidden();
});

test("one failing section leaves the others, and loads on Retry", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/news", kind: "status", status: 500 });
  await signIn();
  await expect(page.getByText("Couldn't load the news.")).toBeVisible();
  await expect(page.getByText("4-way scrambles")).toBeVisible();

  await api.clearFaults();
  await page.getByRole("button", { name: "Retry", exact: true }).click();

  await expect(page.getByText("Take your videos to the dropzone")).toBeVisible();
});
