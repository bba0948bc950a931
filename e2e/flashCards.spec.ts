import type { Page } from "@playwright/test";
import { getButton } from "./support/buttons";
import { expect, test } from "./support/fixtures";
import { chooseOption, startDrag } from "./support/formationPages";
import { waitForSavedCatalogue } from "./support/libraryPage";

const BOW_DECK_PATH = "/flash-cards/deck?discipline=4way&codes=H&title=Round%201";
const getCard = (page: Page) => page.getByTestId("flash-card");

test("a tap flips the card from its code to its diagram", async ({ page, signIn }) => {
  await signIn({ path: BOW_DECK_PATH });
  await expect(getCard(page)).toHaveAccessibleName("Random H. What does it look like?");
  await expect(page.getByRole("img", { name: "Diagram of H, Bow" })).toHaveCount(0);
  await getCard(page).click();
  await expect(page.getByRole("img", { name: "Diagram of H, Bow" })).toBeVisible();
});

for (const reducedMotion of ["no-preference", "reduce"] as const) {
  test(`swiping left repeats a card and right retires it (motion: ${reducedMotion})`, async ({ page, signIn }) => {
    await page.emulateMedia({ reducedMotion });
    await signIn({ path: BOW_DECK_PATH });
    await startDrag(getCard(page), -150);
    await page.mouse.up();
    await expect(getButton(page, "Undo last answer")).toBeVisible();
    await startDrag(getCard(page), 150);
    await page.mouse.up();
    await expect(page.getByLabel("Missed: 1")).toBeVisible();
  });
}

test("a deck is completed offline, and its progress survives a restart", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/tools" });
  await waitForSavedCatalogue(page);
  await setNetwork("offline");
  await page.reload();
  await getButton(page, "Flash cards").click();
  await getButton(page, /^4-way randoms, 0 of 16 known/).click();
  for (let cardNumber = 1; cardNumber <= 16; cardNumber++) {
    await expect(page.getByText(`${cardNumber} of 16`, { exact: true })).toBeVisible();
    await getButton(page, "Known").click();
  }
  await getButton(page, "Done").click();
  await page.reload();
  await expect(getButton(page, "4-way randoms, 16 of 16 known, Next review tomorrow")).toBeVisible();
});

test("the class filter and picture-first setting apply to the deck", async ({ page, signIn }) => {
  await signIn({ path: "/flash-cards" });
  await page.getByRole("radio", { name: "Picture first" }).click();
  await chooseOption(page, /^4-way class/, "Beginner");
  await getButton(page, /^4-way blocks/).click();
  await expect(page.getByText("1 of 8", { exact: true })).toBeVisible();
  await expect(getCard(page)).toHaveAccessibleName(/^Which formation is this\?/);
});
