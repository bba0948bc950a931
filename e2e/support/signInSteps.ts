import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import type { ApiControls } from "./createApiControls";

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function openEmailStep(page: Page): Promise<void> {
  await page.goto("/");
  await page.getByRole("button", { name: "Sign in with email" }).click();
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
}

export async function readLatestCode(api: ApiControls, email: string): Promise<string> {
  const code = (await api.listEmails(email)).at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent to ${email}`);
  return code;
}

/** Goes from a cold start to the code step, and returns the emailed code. */
export async function openCodeStep(page: Page, api: ApiControls, email = createEmail()): Promise<string> {
  await openEmailStep(page);
  await submitEmail(page, email);
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
  return readLatestCode(api, email);
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByLabel("Six-digit code").fill(code);
}

export async function enterWrongCode(page: Page, correctCode: string): Promise<void> {
  const response = page.waitForResponse("**/auth/verify");
  await enterCode(page, correctCode === "111111" ? "222222" : "111111");
  await response;
  await expect(page.getByLabel("Six-digit code")).toHaveValue("");
}
