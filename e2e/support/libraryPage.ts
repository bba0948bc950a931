import type { Locator, Page } from "@playwright/test";

/** Every item row of the Library. A row's label is its title, type and level, then its duration and lock, if any. */
export function getItemRows(page: Page): Locator {
  return page.getByRole("button", { name: /, (Beginner|Advanced|All levels)/ });
}

export function getItemRow(page: Page, title: string): Locator {
  return getItemRows(page).filter({ has: page.getByText(title, { exact: true }) });
}

export function getSearchField(page: Page): Locator {
  return page.getByRole("searchbox", { name: "Search the library" });
}

export async function selectFilter(page: Page, chipName: "type" | "level", optionLabel: string): Promise<void> {
  await page.getByRole("button", { name: `Filter by ${chipName}` }).click();
  await page.getByRole("radio", { name: optionLabel }).click();
}

/** Resolves once the catalogue's manifest, which is written last, is in storage. */
export async function waitForSavedCatalogue(page: Page): Promise<void> {
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith("/cache/catalogue")));
}
