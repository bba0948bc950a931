import type { Locator, Page } from "@playwright/test";
import { getButton } from "./support/buttons";
import { expect, test } from "./support/fixtures";
import { chooseOption, startDrag } from "./support/formationPages";
import { getItemRows, waitForSavedCatalogue } from "./support/libraryPage";

const getAnimation = (page: Page) => page.getByRole("img", { name: /^Animation of/ });

async function expectMovement(animation: Locator): Promise<void> {
  const markup = await animation.innerHTML();
  await expect.poll(() => animation.innerHTML()).not.toBe(markup);
}

test("a free user opens a formation from the pool after a cold start offline", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/tools" });
  await waitForSavedCatalogue(page);
  await setNetwork("offline");
  await page.reload();
  await getButton(page, "Dive pool").click();
  await getButton(page, "Random H, Bow").click();
  await expect(getButton(page, "Enlarge: diagram of H, Bow")).toBeVisible();
  await expect(page.getByText("Rookie")).toBeVisible();
});

test("the slot chosen in the pool is described on a formation's page", async ({ page, signIn }) => {
  await signIn({ path: "/pool" });
  await chooseOption(page, /^My slot/, "Tail");
  await getButton(page, "Random H, Bow").click();
  await expect(page.getByText("You take Outside Center's right leg and Inside Center's left leg.")).toBeVisible();
});

test("a block plays by itself", async ({ page, signIn }) => {
  await signIn({ path: "/formation/4way/21" });
  await expectMovement(getAnimation(page));
});

test("scrubbing pauses a block at the dragged position", async ({ page, signIn }) => {
  await signIn({ path: "/formation/4way/21" });
  await startDrag(page.getByRole("slider"), 160);
  await page.mouse.up();
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuetext", "100%");
  await expect(getButton(page, "Play")).toBeVisible();
});

test("under reduced motion a block waits for Play", async ({ page, signIn }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await signIn({ path: "/formation/4way/21" });
  await getButton(page, "Play").click();
  await expectMovement(getAnimation(page));
});

test("Next steps through the pool in code order", async ({ page, signIn }) => {
  await signIn({ path: "/formation/8way/Q" });
  await getButton(page, "Next formation").click();
  await expect(page.getByRole("heading", { name: "Block 1", exact: true })).toBeVisible();
});

test("a formation leads to its video, which links back to the formation", async ({ page, signIn }) => {
  await signIn({ path: "/formation/4way/21", plan: "four_way" });
  await getItemRows(page).filter({ hasText: "Animation" }).first().click();
  await getButton(page, /^21 · .*, Block$/).click();
  await expect(page).toHaveURL(/\/formation\/4way\/21$/);
});

test("the Welcome formation moves without a catalogue", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Sign in with email")).toBeVisible();
  await expectMovement(page.locator('[role="img"]').last());
});
