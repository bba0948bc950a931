import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { expect, test, type Locator, type Page } from "@playwright/test";
import sharp from "sharp";
import type { Schemas } from "../../src/api/types";
import type { ApiControls } from "./createApiControls";

const QUESTION_BODY = "We finish the inter a metre apart. What should we look for on the video?";

export function getThreadRow(page: Page, subject: string, status: string): Locator {
  return page.getByRole("button", { name: `${subject}, ${status},` });
}

export async function fillQuestion(page: Page, subject: string, body = QUESTION_BODY): Promise<void> {
  await page.getByRole("textbox", { name: "Subject" }).fill(subject);
  await page.getByRole("textbox", { name: "Question" }).fill(body);
}

export function submitQuestion(page: Page): Promise<void> {
  return page.getByRole("button", { name: "Send question" }).click();
}

/** Starts and ends on the Ask tab. */
export async function askQuestion(page: Page, subject: string, { body = QUESTION_BODY, photo }: QuestionOptions = {}) {
  await page.getByRole("button", { name: "New question" }).click();
  await fillQuestion(page, subject, body);
  if (photo) {
    await pickPhoto(page, photo);
    await expect(page.getByRole("button", { name: "Remove photo" })).toBeVisible();
  }
  await submitQuestion(page);
}

interface QuestionOptions {
  body?: string;
  photo?: Buffer;
}

export function createPhoto(): Promise<Buffer> {
  return sharp("assets/icon.png").resize(800, 600).jpeg().toBuffer();
}

export async function pickPhoto(page: Page, buffer: Buffer): Promise<void> {
  // A path reaches the browser at once, whereas Playwright sends a buffer as Base64 through the page.
  const path = test.info().outputPath("photo.jpg");
  await writeFile(path, buffer);
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add a photo" }).click();
  await (await fileChooser).setFiles(path);
}

export async function sendFollowUp(page: Page, body: string): Promise<void> {
  await page.getByRole("textbox", { name: "Follow-up" }).fill(body);
  await page.getByRole("button", { name: "Send follow-up" }).click();
}

export async function listStoredQuestions(api: ApiControls, accessToken: string): Promise<Schemas["Question"][]> {
  const response = await fetch(`${api.url}/questions`, { headers: { Authorization: `Bearer ${accessToken}` } });
  return (await response.json()).questions;
}

/** Sends a question as the user's other phone would, and returns its id. */
export async function storeQuestion(api: ApiControls, accessToken: string, subject: string): Promise<string> {
  const id = randomUUID();
  const body = new FormData();
  for (const [name, value] of Object.entries({ id, subject, body: QUESTION_BODY })) body.append(name, value);
  const headers = { Authorization: `Bearer ${accessToken}` };
  expect((await fetch(`${api.url}/questions`, { method: "POST", headers, body })).ok).toBe(true);
  return id;
}
