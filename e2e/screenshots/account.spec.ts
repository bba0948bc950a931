import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

const DAY_MS = 86_400_000;

test("settings and dialogs", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/account" });
  await expect(page.getByText("Free account")).toBeVisible();
  await captureScreen(page, "account-free", [
    { width: 320, height: 1200 },
    { width: 390, height: 1200 },
  ]);

  await page.getByRole("button", { name: /^Display name/ }).click();
  await page.getByRole("textbox", { name: "Display name" }).fill("Outside Center ".repeat(5));
  await captureScreen(page, "account-display-name");
  await page.getByRole("button", { name: "Cancel" }).click();

  await page.getByRole("button", { name: "Delete account" }).click();
  await captureScreen(page, "account-delete");
  await setNetwork("offline");
  await page.getByRole("dialog").getByRole("button", { name: "Delete account" }).click();
  await expect(page.getByText("Deleting needs a connection")).toBeVisible();
  await captureScreen(page, "account-delete-offline");
});

test("subscription states", async ({ page, signIn, api, setNetwork }) => {
  await signIn({ path: "/account", plan: "eight_way", days: 1 });
  await expect(page.getByText("Active", { exact: true })).toBeVisible();
  await captureScreen(page, "account-active");

  await setNetwork("offline");
  for (const [dayCount, badge] of [
    [2, "Unconfirmed"],
    [5, "Locked"],
  ] as const) {
    await page.clock.setSystemTime(Date.now() + dayCount * DAY_MS);
    await page.reload();
    await expect(page.getByText(badge, { exact: true })).toBeVisible();
    await captureScreen(page, `account-${badge.toLowerCase()}`);
  }

  await api.setClockOffset(5 * DAY_MS);
  await setNetwork("wifi");
  await expect(page.getByText("Expired", { exact: true })).toBeVisible();
  await captureScreen(page, "account-expired");
});

test("a subscription that is not known yet", async ({ page, signIn, api }) => {
  await api.addFault({ pathPrefix: "/entitlement", kind: "hang" });
  await signIn({ path: "/account" });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "account-loading");
  await expect(page.getByText("Couldn't check your subscription")).toBeVisible();
  await captureScreen(page, "account-unknown");
});
