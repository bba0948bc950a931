import type { Page } from "@playwright/test";
import type { Schemas } from "../../src/api/types";

type Catalogue = Schemas["CatalogueResponse"];

/** Replaces the items of the first, complete sync. Call it before the app opens. */
export async function editCatalogue(page: Page, getItems: (catalogue: Catalogue) => Catalogue["items"]): Promise<void> {
  await page.route("**/catalogue", async (route) => {
    const response = await route.fetch();
    const catalogue: Catalogue = await response.json();
    await route.fulfill({ response, json: { ...catalogue, items: getItems(catalogue) } });
  });
}
