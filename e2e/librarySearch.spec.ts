import { expect, test } from "./support/fixtures";
import { getItemRows, getSearchField } from "./support/libraryPage";

test("a search typed while the first rows are being measured throws no error", async ({ page, signIn }) => {
  await signIn({ path: "/library" });
  await getItemRows(page).first().waitFor();

  for (const query of ["stardian", "", "zig zag vertical", "d", "no such formation"]) {
    await getSearchField(page).fill(query);
  }

  await expect(page.getByText("No content matches")).toBeVisible();
});
