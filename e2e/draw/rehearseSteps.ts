import type { Page } from "@playwright/test";
import { pressButton } from "../support/buttons";
import { expect } from "../support/fixtures";

export function getScrubber(page: Page) {
  return page.getByRole("slider", { name: "Position in the round" });
}

/** Pauses on the completed point `score`, wherever the round had flown to. */
export async function stepToPoint(page: Page, score: number) {
  await getScrubber(page).click({ position: { x: 2, y: 24 } });
  await expect(page.getByRole("button", { name: "Play", exact: true })).toBeVisible();
  for (let index = 0; index < score; index++) await pressButton(page, "Next point");
  await expect(getScrubber(page)).toHaveAttribute("aria-valuenow", String(score));
}
