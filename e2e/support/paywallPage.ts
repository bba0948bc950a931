import type { Locator, Page } from "@playwright/test";
import { expect } from "./fixtures";

export function getBuyButton(page: Page): Locator {
  return page.getByRole("button", { name: /^Buy / });
}

/** Presses Buy, and answers the fake store's payment sheet. */
export async function buyPlan(
  page: Page,
  choice: "Pay" | "Leave pending" | "Decline" | "Fail" | "Cancel" = "Pay",
): Promise<void> {
  await getBuyButton(page).click();
  await page.getByRole("button", { name: new RegExp(`^${choice},`) }).click();
}

/** Starts on the Paywall of no item, and ends on its confirmation. */
export async function subscribe(page: Page): Promise<void> {
  await buyPlan(page);
  await expect(page.getByRole("heading", { name: "The library is yours" })).toBeVisible();
}

/** Changes the subscription in the fake store, and ends on Account. */
export async function applyStoreAction(page: Page, action: "Approve" | "Renew" | "Expire" | "Refund"): Promise<void> {
  await page.goto("/account");
  await page.getByRole("button", { name: "Manage subscription" }).click();
  await page.getByRole("dialog").getByRole("button", { name: action }).click();
}

export async function confirmAccountDeletion(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete account" }).click();
}
