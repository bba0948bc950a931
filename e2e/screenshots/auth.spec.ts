import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createEmail, enterCode, enterWrongCode, openCodeStep, submitEmail } from "../support/signInSteps";

/** The area that each phone size has left above its keyboard. */
const SIZES_ABOVE_KEYBOARD = [
  { width: 320, height: 288 },
  { width: 375, height: 387 },
];

test("welcome and email step", async ({ page, api }) => {
  await page.goto("/");
  const signInButton = page.getByRole("button", { name: "Sign in with email" });
  await expect(signInButton).toBeVisible();
  await captureScreen(page, "welcome");

  await signInButton.click();
  await captureScreen(page, "sign-in-email");
  await submitEmail(page, "sam@example");
  await captureScreen(page, "sign-in-email-invalid");

  await api.addFault({ method: "POST", pathPrefix: "/auth/request-code", kind: "status", status: 429, count: 1 });
  await submitEmail(page, createEmail());
  await expect(page.getByText("Too many tries")).toBeVisible();
  await captureScreen(page, "sign-in-email-rate-limited");

  await api.addFault({ method: "POST", pathPrefix: "/auth/request-code", kind: "hang" });
  await page.getByRole("button", { name: "Retry" }).click();
  await captureScreen(page, "sign-in-email-sending");
  await expect(page.getByText("Can't reach OnLevel")).toBeVisible();
  await captureScreen(page, "sign-in-email-unreachable");
});

test("code step", async ({ page, api }) => {
  const code = await openCodeStep(page, api);
  await enterCode(page, "004");
  await captureScreen(page, "sign-in-code");

  await enterWrongCode(page, code);
  await captureScreen(page, "sign-in-code-wrong");
  await captureScreen(page, "sign-in-code-above-keyboard", SIZES_ABOVE_KEYBOARD);
  for (let attempt = 1; attempt < 5; attempt++) await enterWrongCode(page, code);
  await captureScreen(page, "sign-in-code-too-many-attempts");

  await page.getByRole("button", { name: "Resend code" }).click();
  await expect(page.getByText("New code sent")).toBeVisible();
  await captureScreen(page, "sign-in-code-resent");

  await api.addFault({ method: "POST", pathPrefix: "/auth/verify", kind: "hang" });
  await enterCode(page, code);
  await captureScreen(page, "sign-in-code-checking");
  await expect(page.getByText("Can't reach OnLevel")).toBeVisible();
  await captureScreen(page, "sign-in-code-unreachable");
});

test("account and sign-out", async ({ page, signIn }) => {
  await signIn({ email: "outside.center.with.a.long.address@example.com", path: "/account" });
  await expect(page.getByText("Signed in as")).toBeVisible();
  await captureScreen(page, "account-long-address");

  await page.getByRole("button", { name: "Sign out" }).click();
  await captureScreen(page, "sign-out-dialog");

  await page.evaluate(() => {
    Storage.prototype.removeItem = () => {
      throw new Error("The token store is unavailable");
    };
  });
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByText("Couldn't sign you out")).toBeVisible();
  await captureScreen(page, "sign-out-failed");
});
