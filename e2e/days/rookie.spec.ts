import { askQuestion, getThreadRow } from "../support/askSteps";
import { pressButton } from "../support/buttons";
import { expect, test } from "../support/fixtures";
import { chooseOption } from "../support/formationPages";
import { enterCode, openCodeStep } from "../support/signInSteps";

test("a rookie's first evening needs no link and meets no dead end", async ({ page, api }) => {
  await test.step("sign in and read the first article", async () => {
    await enterCode(page, await openCodeStep(page, api));
    await pressButton(page, /Read the Basics/);
    await pressButton(page, /^Getting started in 4-way/);
    await expect(page.getByText("Up next")).toBeVisible();
    await pressButton(page, "Back");
  });

  await test.step("meet a locked video and return to the same list", async () => {
    await page.getByRole("tab", { name: "Blocks" }).click();
    await pressButton(page, /^21 · .*Locked$/);
    await expect(page.getByRole("heading", { name: "Unlock the whole library" })).toBeVisible();
    await pressButton(page, /^(Back|Close)$/);
    await expect(page.getByRole("tab", { name: "Blocks" })).toHaveAttribute("aria-selected", "true");
  });

  await test.step("choose a slot and see its grips in a formation", async () => {
    await page.getByRole("tab", { name: "Tools" }).click();
    await pressButton(page, /^Dive pool/);
    await chooseOption(page, /^My slot/, "Tail");
    await pressButton(page, "Random H, Bow");
    await expect(page.getByText("You take Outside Center's right leg and Inside Center's left leg.")).toBeVisible();
    await pressButton(page, "Back");
    await pressButton(page, "Back");
  });

  await test.step("learn three cards", async () => {
    await pressButton(page, /^Flash cards/);
    await pressButton(page, /^4-way randoms/);
    for (const cardNumber of [1, 2, 3]) {
      await expect(page.getByText(`${cardNumber} of 16`, { exact: true })).toBeVisible();
      await pressButton(page, "Known");
    }
    await expect(page.getByText("4 of 16", { exact: true })).toBeVisible();
    await pressButton(page, "Back");
    await expect(page.getByRole("button", { name: /^4-way randoms, 3 of 16 known/ })).toBeVisible();
    await pressButton(page, "Back");
  });

  await test.step("ask the coaches", async () => {
    await page.getByRole("tab", { name: "Ask" }).click();
    await askQuestion(page, "Where do I look in a Bow?");
    await expect(getThreadRow(page, "Where do I look in a Bow?", "Sent")).toBeVisible();
  });
});
