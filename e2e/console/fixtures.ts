import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import { promisify } from "node:util";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { pressButton } from "../support/buttons";
import type { ApiControls } from "../support/createApiControls";
import { test as baseTest, expect } from "../support/fixtures";
import { readLatestCode, submitEmail } from "../support/signInSteps";
import { startApiServer } from "../support/startServers";

export const COACH_EMAIL = "coach@example.com";
export const PROCESSING_TIMEOUT = { timeout: 100_000 };

interface Fixtures {
  /** A laptop's browser, signed in to the console. The test fails on a script error or a blocked resource. */
  coachPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  // Overriding a worker fixture gives these tests a worker and a server of their own, so others see none of their edits.
  apiServer: [
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],

  coachPage: async ({ browser, api }, provide) => {
    const viewport = { width: 1280, height: 800 };
    const context = await browser.newContext({
      baseURL: api.url,
      viewport,
      hasTouch: false,
      timezoneId: "Europe/Berlin",
    });
    const page = await context.newPage();
    const errors: string[] = [];
    page.on("pageerror", ({ message }) => errors.push(message));
    page.on("console", (message) => message.text().includes("Content Security Policy") && errors.push(message.text()));

    await page.goto("/admin");
    await submitEmail(page, COACH_EMAIL);
    await expect(page.getByLabel("Six-digit code")).toBeVisible();
    await page.getByLabel("Six-digit code").fill(await readLatestCode(api, COACH_EMAIL));
    await pressButton(page, "Sign in");
    await expect(page.getByRole("heading", { name: "Inbox" })).toBeVisible();
    await provide(page);
    await context.close();
    expect(errors).toEqual([]);
  },
});

/** Writes one second of video as an iPhone records it: upright 10-bit HLG HEVC at 59.94 fps, with sound. */
export async function createPhoneVideo(path: string): Promise<string> {
  const options = [
    "-v error -f lavfi -i testsrc2=size=360x640:rate=60000/1001 -f lavfi -i sine -t 1",
    "-c:v libx265 -preset ultrafast -x265-params log-level=error -pix_fmt yuv420p10le -tag:v hvc1",
    "-color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc -c:a aac",
  ];
  await mkdir(dirname(path), { recursive: true });
  await promisify(execFile)("ffmpeg", [...options.join(" ").split(" "), path]);
  return path;
}

export async function createPictureFile(background: string) {
  const buffer = await sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: `${background}.jpg`, mimeType: "image/jpeg", buffer };
}

/** Sends a question through the API and returns its id. */
export async function sendQuestion(api: ApiControls, accessToken: string, fields: Record<string, string | Blob>) {
  const id = randomUUID();
  const body = new FormData();
  for (const [name, value] of Object.entries({ id, ...fields })) body.append(name, value);
  const headers = { Authorization: `Bearer ${accessToken}` };
  expect((await fetch(`${api.url}/questions`, { method: "POST", headers, body })).status).toBe(200);
  return id;
}

export { expect };
