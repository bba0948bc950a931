import { savePostedDraw } from "../draw/drawSteps";
import { stepToPoint } from "../draw/rehearseSteps";
import { pressButton } from "../support/buttons";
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
  await page.goto("/rehearse?discipline=4way&codes=A-99");
  await expect(page.getByText("This round can't be read")).toBeVisible();
  await captureScreen(page, "rehearse-invalid");
});

test("a round that is still being planned", async ({ page, signIn }) => {
  await signIn({ path: "/draws/paste" });
  await savePostedDraw(page, "8-way regional championships, second weekend\nR1: B-G-3-P\nR2: 6-K-1");
  // Planning yields through `setTimeout(resolve, 0)`, so it never resumes once the app's zero delays are dropped.
  await page.evaluate(() => {
    const { setTimeout } = window;
    const isFromApp = () => new Error().stack?.includes("/_expo/");
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === 0 && isFromApp() ? 0 : setTimeout(callback, delayMs),
    });
  });
  await pressButton(page, "Rehearse Round 1");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "rehearse-planning");
});

test("a round with a withdrawn formation", async ({ page, signIn }) => {
  await page.route("**/catalogue*", async (route) => {
    const response = await route.fetch();
    const catalogue: { formations: { code: string }[] } = await response.json();
    const formations = catalogue.formations.filter(({ code }) => code !== "Q");
    await route.fulfill({ response, json: { ...catalogue, formations } });
  });
  await signIn({ path: "/draws/paste" });
  await savePostedDraw(page, "Spring league\nR1: Q-4-21");
  await captureScreen(page, "draw-withdrawn");
  await pressButton(page, "Rehearse Round 1");
  await expect(page.getByText("Q isn't in the dive pool")).toBeVisible();
  await captureScreen(page, "rehearse-withdrawn");
});
