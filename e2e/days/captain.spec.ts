import { getVideoState, waitForPausedFrame } from "../player/fixtures";
import { pressButton } from "../support/buttons";
import { expectLocalPlayback, getDownloadRows } from "../support/downloadsPage";
import { expect, test } from "../support/fixtures";
import { createTouchscreen, getPointRows } from "../timer/timerPage";

const POSTED_DRAW = "Spring league\nRd 1: J-21-H-M\nRd 2: 7 B 9";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("a captain prepares at home and runs the meet without signal", async ({ page, signIn, setNetwork }) => {
  await test.step("paste the posted draw and download its videos", async () => {
    await signIn({ plan: "four_way" });
    await page.evaluate((text) => navigator.clipboard.writeText(text), POSTED_DRAW);
    await pressButton(page, "Paste a draw");
    await pressButton(page, "Paste from clipboard");
    await pressButton(page, "Save");
    await pressButton(page, "Get videos");
    await pressButton(page, /^Download all · /);
    await pressButton(page, /^Download \d+ videos$/);
    await expect(page.getByText("Saved. Ready to watch")).toBeVisible();
  });

  await test.step("start the app in airplane mode and step through a video", async () => {
    await setNetwork("offline");
    await page.goto("/");
    await pressButton(page, /^Downloads/);
    await getDownloadRows(page).first().click();
    await expectLocalPlayback(page);
    await pressButton(page, "Pause");
    await waitForPausedFrame(page);
    const { positionSec } = await getVideoState(page);
    await pressButton(page, "Next frame");
    await expect.poll(async () => (await getVideoState(page)).positionSec - positionSec).toBeCloseTo(1 / 30, 3);
    await pressButton(page, "Close player");
    await pressButton(page, "Back");
  });

  await test.step("rehearse round 1 and time it", async () => {
    await pressButton(page, "Rehearse");
    await pressButton(page, "I fly Point");
    await expect(page.getByRole("img", { name: "The dive from above, Point highlighted" })).toBeVisible();
    await pressButton(page, "Time it");
    await pressButton(page, "Start timer");
    await (await createTouchscreen(page)).tapAt(0, 3000, 5000, 9000, 11_000, 13_000);
    await pressButton(page, "Finish");
    await expect(getPointRows(page)).toHaveCount(5);
  });

  await test.step("mark a bust, and find the score after a restart", async () => {
    await getPointRows(page).last().click();
    await pressButton(page, /^Mark as bust/);
    await pressButton(page, "Save result");
    await expect(page.getByText("Result saved")).toBeVisible();
    await page.goto("/");
    await page.getByRole("tab", { name: "Tools" }).click();
    await pressButton(page, /^Dive timer/);
    await pressButton(page, "History and trends");
    await expect(page.getByRole("button", { name: /Round 1.*Score 4/ })).toBeVisible();
  });
});
