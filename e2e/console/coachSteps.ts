import type { Locator, Page } from "@playwright/test";
import { pressButton } from "../support/buttons";
import { expect } from "./fixtures";

export function getJobRow(page: Page, text: string): Locator {
  return page.getByRole("listitem").filter({ hasText: text });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("navigation", { name: "Main" }).getByRole("link", { name }).click();
}

export function openLink(page: Page, name: string): Promise<void> {
  return page.getByRole("main").getByRole("link", { name }).first().click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) await page.getByLabel(label, { exact: true }).fill(text);
}

export async function pressAndConfirm(page: Page, name: string): Promise<void> {
  await pressButton(page, name);
  await pressButton(page.getByRole("dialog"), name);
}

export function expectNotice(page: Page, text: string): Promise<void> {
  return expect(page.getByRole("status").first()).toContainText(text);
}

/** Returns the id of the item whose editor is open. */
export function readItemId(page: Page): string {
  return String(new URL(page.url()).pathname.split("/").at(-1));
}
