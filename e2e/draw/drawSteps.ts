import type { Page } from "@playwright/test";
import { pressButton } from "../support/buttons";
import { expect } from "../support/fixtures";

/** Starts on the paste screen and ends on the saved draw. */
export async function savePostedDraw(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Draw" }).fill(text);
  await pressButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Round 1", exact: true })).toBeVisible();
}

export async function excludeAllBlocks(page: Page) {
  await pressButton(page, /^Exclude codes/);
  await pressButton(page, "All blocks");
  await pressButton(page, "Done");
}
