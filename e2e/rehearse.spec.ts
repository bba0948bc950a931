import type { Page } from "@playwright/test";
import { getSlot } from "../src/core/formations/slots";
import { savePostedDraw } from "./draw/drawSteps";
import { getScrubber, stepToPoint } from "./draw/rehearseSteps";
import { pressButton } from "./support/buttons";
import { expect, test as baseTest } from "./support/fixtures";

// Block 3 switches Point and Outside Center.
const test = baseTest.extend<{ roundPage: Page }>({
  roundPage: async ({ page, signIn }, provide) => {
    await signIn({ path: "/rehearse?discipline=4way&codes=H-3-J" });
    await pressButton(page, "I fly Point");
    await provide(page);
  },
});

/** The path data of Point's suit, in the diagram's coordinates. */
function readPointSuit(page: Page) {
  const selector = `path[fill="${getSlot("4way", 0).color}"]:not([fill-opacity])`;
  return page
    .getByRole("img", { name: /^The dive from/ })
    .locator(selector)
    .first()
    .getAttribute("d");
}

test("stepping moves one point forward or back and tells my next move", async ({ roundPage: page }) => {
  await stepToPoint(page, 2);
  await pressButton(page, "Previous point");
  await expect(getScrubber(page)).toHaveAttribute("aria-valuenow", "1");
  await expect(page.getByRole("note")).toContainText(
    /Next: 3 · .*(Turn \d+° (left|right)|Hold your heading).*You take/,
  );
});

test("scrubbing to the end of the working time pauses on the target score", async ({ roundPage: page }) => {
  await getScrubber(page).hover({ position: { x: 20, y: 24 } });
  await page.mouse.down();
  await page.mouse.move(385, 600, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByText("35 / 35 s")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Score 12 of 12/ })).toBeVisible();
  await expect(page.getByRole("button", { name: "Play", exact: true })).toBeVisible();
});

test("the round starts again after the working time", async ({ roundPage: page }) => {
  await stepToPoint(page, 12);
  await pressButton(page, "Play");
  await expect(getScrubber(page)).toHaveAttribute("aria-valuenow", "1");
});

test("my flyer moves in the team view and stays still in my view", async ({ roundPage: page }) => {
  await stepToPoint(page, 1);
  const teamViewSuit = await readPointSuit(page);
  await stepToPoint(page, 2);
  expect(await readPointSuit(page)).not.toBe(teamViewSuit);

  await page.getByRole("switch", { name: "My view" }).click();
  await stepToPoint(page, 1);
  const myViewSuit = await readPointSuit(page);
  await stepToPoint(page, 2);
  expect(await readPointSuit(page)).toBe(myViewSuit);
});

test("codes only hides the flyers and my cue", async ({ roundPage: page }) => {
  await page.getByRole("switch", { name: "Codes" }).click();
  await stepToPoint(page, 3);

  await expect(page.getByText("Inter and close")).toBeVisible();
  await expect(page.getByRole("img", { name: /^The dive from/ })).toHaveCount(0);
  await expect(page.getByRole("note")).toHaveCount(0);
});

test("after a slot-switching block I fly the other slot until the block comes round again", async ({
  roundPage: page,
}) => {
  await stepToPoint(page, 4);
  await expect(page.getByText("In Outside Center's slot")).toBeVisible();
  await expect(page.getByRole("note")).toContainText(/Next: H · Bow.*Tail takes your/);

  await stepToPoint(page, 8);
  await expect(page.getByText("In Outside Center's slot")).toHaveCount(0);
});

test("my target score and the round survive a cold start offline", async ({ roundPage: page, setNetwork }) => {
  await pressButton(page, /^Score/);
  await pressButton(page, "More points");
  await expect(page.getByText("2.7 s a point")).toBeVisible();

  await setNetwork("offline");
  await page.reload();

  await expect(page.getByRole("button", { name: /^Score [1-9]\d* of 13/ })).toBeVisible();
});

test("a draw's round leads to the next round and to the timer", async ({ page, signIn }) => {
  await signIn({ path: "/draws/paste" });
  await savePostedDraw(page, "Spring league\nRd 1: A-21-H-J\nRd 2: 7 B 9");
  await pressButton(page, "Rehearse Round 1");

  await pressButton(page, "Next: Round 2");
  await expect(page.getByLabel(/^7, B, 9\. Now on/)).toBeVisible();
  await pressButton(page, "Time it");

  await expect(page).toHaveURL(/\/timer\?.*codes=7-B-9/);
});
