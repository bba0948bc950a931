import { getButton } from "../support/buttons";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { chooseOption } from "../support/formationPages";

const getDeckPath = (discipline: string, codes: string) =>
  `/flash-cards/deck?discipline=${discipline}&codes=${codes}&title=Spring%20league`;

test("decks", async ({ page, signIn }) => {
  await signIn({ path: "/flash-cards" });
  await getButton(page, /^4-way randoms/).click();
  await getButton(page, "Again").click();
  await getButton(page, "Again").click();
  await captureScreen(page, "flash-card-front");
  for (let index = 0; index < 16; index++) await getButton(page, "Known").click();
  await captureScreen(page, "flash-cards-summary");
  await getButton(page, "Done").click();
  await chooseOption(page, /^4-way class/, "Rookie");
  await captureScreen(page, "flash-cards");
  await getButton(page, "Reset 4-way randoms").click();
  await captureScreen(page, "flash-cards-reset");
  await getButton(page, "Cancel").click();
  await getButton(page, /^4-way randoms/).click();
  await captureScreen(page, "flash-cards-caught-up");
  await page.goto("/flash-cards/deck?deckId=4way-blocks");
  await expect(page.getByText("No cards in your class")).toBeVisible();
  await captureScreen(page, "flash-cards-empty-deck");
});

test("card faces", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/flash-cards" });
  await chooseOption(page, /^My 4-way slot/, "Inside Center");
  await page.getByRole("radio", { name: "Picture first" }).click();
  for (const [name, discipline, code] of [
    ["random", "4way", "P"],
    ["block", "4way", "17"],
    ["8way", "8way", "13"],
  ]) {
    if (name === "8way") await setNetwork("offline");
    await page.goto(getDeckPath(discipline, code));
    await expect(getButton(page, "Show answer")).toBeVisible();
    if (name === "block") await captureScreen(page, "flash-card-picture");
    await getButton(page, "Show answer").click();
    await captureScreen(page, `flash-card-${name}-back`);
  }
});

test("a deck before its first sync", async ({ page, signIn, api }) => {
  await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
  await signIn({ path: "/flash-cards/deck?deckId=4way-randoms" });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "flash-card-loading");
});
