import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("unknown link", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/unknown" });
  await expect(page.getByText("This is no longer here")).toBeVisible();
  await captureScreen(page, "not-found");
  await page.getByRole("button", { name: "Go back" }).click();
  await setNetwork("offline");
  await expect(page.getByText("Offline – showing saved content")).toBeVisible();
  await captureScreen(page, "home-offline");
});

test("rendering error", async ({ page, signIn }) => {
  await page.route("**/events", async (route) => route.fulfill({ response: await route.fetch(), json: { events: 0 } }));
  await signIn();
  await expect(page.getByRole("button", { name: "Reopen OnLevel" })).toBeVisible();
  await captureScreen(page, "crash");
});
