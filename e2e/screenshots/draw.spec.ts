import { excludeAllBlocks, savePostedDraw } from "../draw/drawSteps";
import { pressButton } from "../support/buttons";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

const FOUR_WAY_DRAW = "Spring league\nR1: E-14-3\nR2: K-F-22-17\nR3: J-M-A-D-L\nTB: O-7-5";
const EIGHT_WAY_DRAW = "8-way regional championships, second weekend\nR1: B-G-3-P\nR2: 6-K-1";

test("generator", async ({ page, signIn }) => {
  await signIn({ path: "/draws/new" });
  await expect(page.getByText("Constraints")).toBeVisible();
  await captureScreen(page, "draw-generator");
  await pressButton(page, /^Class/);
  await captureScreen(page, "draw-generator-class");
  await pressButton(page, "Close");
  await pressButton(page, /^Include a block/);
  await captureScreen(page, "draw-generator-include");
  await pressButton(page, "Block 21");
  await excludeAllBlocks(page);
  await captureScreen(page, "draw-generator-conflict");
  await pressButton(page, /^Exclude codes/);
  await captureScreen(page, "draw-generator-exclude");
});

test("paste", async ({ page, signIn }) => {
  await signIn({ path: "/draws/paste" });
  await expect(page.getByText("Paste from clipboard")).toBeVisible();
  await captureScreen(page, "draw-paste-empty");
  await page.getByRole("textbox").fill(FOUR_WAY_DRAW);
  await captureScreen(page, "draw-paste-preview");
  await page.getByRole("textbox").fill("8-way cup\nB-G-22-P\t1\n6-K-18\t2\n19-N-4\t3");
  await captureScreen(page, "draw-paste-number-column");
  await pressButton(page, "Round numbers");
  await captureScreen(page, "draw-paste-8way");
  await page.getByRole("textbox").fill("1 E 121 K\n2 A B A 7\n3 H J");
  await captureScreen(page, "draw-paste-problems");
  await pressButton(page, "Enter rounds with the keypad");
  for (const key of ["Random C", "Block 21"]) await pressButton(page, key);
  await captureScreen(page, "draw-paste-keypad");
});

test("4-way draw", async ({ page, signIn }) => {
  await signIn({ path: "/draws/paste" });
  await savePostedDraw(page, FOUR_WAY_DRAW);
  await captureScreen(page, "draw-4way");
  await pressButton(page, "Options for Round 1");
  await captureScreen(page, "draw-round-menu");
  await pressButton(page, "Edit formations");
  await captureScreen(page, "draw-round-edit");
  await pressButton(page, "Save round");
  await pressButton(page, "Options for Round 1");
  await pressButton(page, "Redraw");
  await captureScreen(page, "draw-round-redraw");
});

test("8-way draw and history", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/draws" });
  await expect(page.getByText("No saved draws")).toBeVisible();
  await captureScreen(page, "draw-history-empty");
  await pressButton(page, "Paste a draw");
  await savePostedDraw(page, EIGHT_WAY_DRAW);
  await captureScreen(page, "draw-8way");
  await pressButton(page, "Back");
  await pressButton(page, "Paste a draw");
  await savePostedDraw(page, FOUR_WAY_DRAW);
  await pressButton(page, "Back");
  await setNetwork("offline");
  await captureScreen(page, "draw-history-offline");
  await pressButton(page, "Options for Spring league");
  await captureScreen(page, "draw-menu");
  await pressButton(page, "Rename");
  await captureScreen(page, "draw-rename");
  await pressButton(page, "Cancel");
  await pressButton(page, "Options for Spring league");
  await pressButton(page, "Delete");
  await captureScreen(page, "draw-delete");
});

test("current draw on Home", async ({ page, signIn }) => {
  await signIn();
  await expect(page.getByText("Start with a draw")).toBeVisible();
  await captureScreen(page, "draw-home-empty");
  await pressButton(page, "Paste a draw");
  await savePostedDraw(page, FOUR_WAY_DRAW);
  await pressButton(page, "Back");
  await pressButton(page, "Next round");
  await captureScreen(page, "draw-home");
});

test("no pool yet", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
  await signIn({ path: "/draws/new" });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "draw-pool-loading");
  await expect(page.getByText("Couldn't load the dive pool")).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, "draw-pool-error");
});

test("missing and unreadable draws", async ({ page, signIn }) => {
  const { userId } = await signIn({ path: "/draws/unknown" });
  await expect(page.getByText("This draw isn't saved on this phone.")).toBeVisible();
  await captureScreen(page, "draw-missing");
  await page.evaluate((key) => localStorage.setItem(key, "{"), `user/${userId}/data/draws`);
  await page.goto("/draws");
  await expect(page.getByText("Couldn't open your draws")).toBeVisible();
  await captureScreen(page, "draw-history-error");
});

test("failed export", async ({ page, signIn }) => {
  await signIn({ path: "/draws/paste" });
  await savePostedDraw(page, FOUR_WAY_DRAW);
  // The browser's share sheet saves through an object URL.
  await page.evaluate(() => Object.assign(URL, { createObjectURL: undefined }));
  await pressButton(page, "Export PDF");
  await expect(page.getByText(/^Couldn't make the PDF/)).toBeVisible();
  await captureScreen(page, "draw-export-failed", [{ width: 320, height: 568 }]);
});
