import { pressButton, savePostedDraw } from "../draw/drawSteps";
import { stepToPoint } from "../draw/rehearseSteps";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("4-way rehearsal", async ({ page, signIn }) => {
  await signIn({ path: "/draws/paste" });
  await savePostedDraw(page, "Spring league\nR1: H-3-21\nR2: K-F-22-17");
  await pressButton(page, "Rehearse Round 1");
  await stepToPoint(page, 1);
  await captureScreen(page, "rehearse-choose-slot");
  await pressButton(page, "I fly Point");
  await stepToPoint(page, 4);
  await captureScreen(page, "rehearse-slot-switch");
  await page.getByRole("switch", { name: "My view" }).click();
  await stepToPoint(page, 1);
  await captureScreen(page, "rehearse-my-view");
  await page.getByRole("switch", { name: "Codes" }).click();
  await stepToPoint(page, 5);
  await captureScreen(page, "rehearse-codes-only");
  await pressButton(page, "Rehearsal settings");
  await captureScreen(page, "rehearse-settings");
});

test("8-way rehearsal", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/rehearse?discipline=8way&codes=B-G-C-P-21" });
  await stepToPoint(page, 1);
  await captureScreen(page, "rehearse-8way-choose-slot");
  await pressButton(page, "I fly Inside Rear");
  await pressButton(page, "Play");
  await captureScreen(page, "rehearse-8way-flying");
  await setNetwork("offline");
  await stepToPoint(page, 12);
  await captureScreen(page, "rehearse-8way-time-offline");
});

test("rounds that cannot be rehearsed", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
  await signIn({ path: "/rehearse?discipline=4way&codes=A-13-K" });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "rehearse-loading");
  await expect(page.getByText("Couldn't load the dive pool")).toBeVisible();
  await captureScreen(page, "rehearse-pool-error");
  await page.goto("/rehearse?discipline=4way&codes=A-99");
  await expect(page.getByText("This round can't be read")).toBeVisible();
  await captureScreen(page, "rehearse-invalid");
});
