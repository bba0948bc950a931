import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import {
  createEmail,
  enterCode,
  enterWrongCode,
  openCodeStep,
  openEmailStep,
  readLatestCode,
  submitEmail,
} from "./support/signInSteps";

const UNREACHABLE_MESSAGE = "Can't reach OnLevel";
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 288 };

const getHomeHeading = (page: Page) => page.getByRole("heading", { name: "Home", exact: true });
const getSignInButton = (page: Page) => page.getByRole("button", { name: "Sign in with email" });

test("the emailed code leads to Home, and the session survives a restart", async ({ page, api }) => {
  const code = await openCodeStep(page, api);
  await page.keyboard.type(code);
  await expect(getHomeHeading(page)).toBeVisible();

  await page.reload();

  await expect(getHomeHeading(page)).toBeVisible();
});

test("a capitalised address opens the existing account", async ({ page, api }) => {
  const email = createEmail();
  const { user } = await api.send("POST", "/sessions", { email });

  const code = await openCodeStep(page, api, `${email.toUpperCase()} `);
  const response = page.waitForResponse("**/auth/verify");
  await enterCode(page, code);

  expect((await (await response).json()).user.id).toBe(user.id);
  await expect(getHomeHeading(page)).toBeVisible();
});

test("a wrong code is shown inline, and the right one pasted with a space then works", async ({ page, api }) => {
  const code = await openCodeStep(page, api);
  await enterWrongCode(page, code);
  await expect(page.getByText("That code isn't right")).toBeVisible();

  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getHomeHeading(page)).toBeVisible();
});

test("five wrong codes end the code, and a new one works", async ({ page, api }) => {
  const email = createEmail();
  const code = await openCodeStep(page, api, email);
  for (let attempt = 0; attempt < 5; attempt++) await enterWrongCode(page, code);
  await expect(page.getByText("Too many wrong codes")).toBeVisible();

  await page.getByRole("button", { name: "Resend code" }).click();
  await expect(page.getByText("New code sent")).toBeVisible();
  await enterCode(page, await readLatestCode(api, email));

  await expect(getHomeHeading(page)).toBeVisible();
});

test("a 429 on the email step says how long to wait", async ({ page, api }) => {
  await api.addFault({ pathPrefix: "/auth/request-code", kind: "status", status: 429 });
  await openEmailStep(page);

  await submitEmail(page, createEmail());

  await expect(page.getByText("Too many tries. Try again in 1 min.")).toBeVisible();
});

test("an unreachable server offers Retry, which continues once it is back", async ({ page, api, setNetwork }) => {
  await openEmailStep(page);
  await setNetwork("offline");
  await submitEmail(page, createEmail());
  await expect(page.getByText(UNREACHABLE_MESSAGE)).toBeVisible();

  await api.clearFaults();
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByLabel("Six-digit code")).toBeVisible();
});

test("a slow server times out, and Retry sends the same code", async ({ page, api }) => {
  const code = await openCodeStep(page, api);
  await api.addFault({ method: "POST", pathPrefix: "/auth/verify", kind: "hang", count: 1 });
  await enterCode(page, code);
  await expect(page.getByText(UNREACHABLE_MESSAGE)).toBeVisible();

  await page.getByRole("button", { name: "Retry" }).click();

  await expect(getHomeHeading(page)).toBeVisible();
});

test("Cancel stays on Welcome when the verify answer arrives afterwards", async ({ page, api }) => {
  const code = await openCodeStep(page, api);
  await api.addFault({ method: "POST", pathPrefix: "/auth/verify", kind: "hang" });
  await enterCode(page, code);
  await expect.poll(api.listRequests).toContainEqual({ method: "POST", path: "/auth/verify" });

  await page.getByRole("button", { name: "Cancel" }).click();
  await api.clearFaults();

  await expect.poll(api.listRequests).toContainEqual({ method: "POST", path: "/auth/sign-out" });
  await expect(getSignInButton(page)).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await page.reload();
  await expect(getSignInButton(page)).toBeVisible();
});

test("both steps fit above the keyboard of a 320x568 phone", async ({ page }) => {
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  await openEmailStep(page);
  await expect(page.getByRole("button", { name: "Send code" })).toBeInViewport({ ratio: 1 });

  await submitEmail(page, createEmail());

  await expect(page.getByLabel("Six-digit code")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: /^Resend/ })).toBeInViewport({ ratio: 1 });
});

test("the chosen theme lasts through a restart", async ({ page, signIn }) => {
  await signIn({ path: "/account" });
  await page.getByRole("radio", { name: "Dark" }).click();

  await page.reload();

  await expect(page.getByRole("heading", { name: "Account" })).toHaveCSS("color", "rgb(255, 255, 255)");
});

test("signing out revokes the refresh token and lasts through a restart", async ({ page, api, signIn }) => {
  await signIn({ path: "/account" });
  const revocation = page.waitForResponse("**/auth/sign-out");

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(getSignInButton(page)).toBeVisible();
  const data: unknown = (await revocation).request().postDataJSON();
  expect((await page.request.post(`${api.url}/auth/refresh`, { data })).status()).toBe(401);
  await page.reload();
  await expect(getSignInButton(page)).toBeVisible();
});
