import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { getSlots } from "../src/core/formations/slots";
import { excludeAllBlocks, savePostedDraw } from "./draw/drawSteps";
import { pressButton } from "./support/buttons";
import { expect, test } from "./support/fixtures";

const POSTED_DRAW = "Spring league\nRd 1: A-21-H-J\nRd 2: 7 B 9";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

/** The browser's stand-in for the share sheet saves what was shared as a download. */
async function pressAndReadShared(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") };
}

/** Prints `html` offline, as the phone's web view does, and returns the PDF with the text of each page. */
async function printPdf(page: Page, html: string) {
  const printPage = await page.context().newPage();
  await printPage.context().setOffline(true);
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true, printBackground: false });
  const text = execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8" });
  return { pdf, pages: text.split("\f").slice(0, -1) };
}

/** The `#rrggbb` colours on the second page, which has diagrams but no legend. */
async function listDiagramColors(pdf: Buffer) {
  const png = execFileSync("pdftoppm", ["-png", "-r", "150", "-f", "2", "-l", "2"], { input: pdf, maxBuffer: 2 ** 25 });
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  return new Set(
    pixels
      .toString("hex")
      .match(/.{6}/g)
      ?.map((color) => `#${color}`),
  );
}

const isBlock = (code: string) => /^\d/.test(code);

test("Acceptance check 8: with firstIsBlock every round begins with a block and totals at least 5 points", async ({
  page,
  signIn,
}) => {
  await signIn({ path: "/draws/new" });
  await page.getByRole("switch", { name: "First point must be a block" }).click();
  await pressButton(page, "Generate");
  await pressButton(page, "Options for Practice draw");
  const { text } = await pressAndReadShared(page, "Share as text");

  const rounds = [...text.matchAll(/^R\d+: (.+)$/gm)].map(([, codes = ""]) => codes.split("-"));
  expect(rounds).toHaveLength(10);
  for (const codes of rounds) {
    expect(codes[0]).toMatch(/^\d+$/);
    expect(codes.length + codes.filter(isBlock).length).toBeGreaterThanOrEqual(5);
  }
  await expect(page.getByRole("group", { name: "Round 1", exact: true })).toContainText(
    `points · ${rounds[0]?.join("-")}`,
  );
});

test("Acceptance check 9: excluding all blocks with firstIsBlock disables Generate and shows the reason", async ({
  page,
  signIn,
}) => {
  await signIn({ path: "/draws/new" });
  await page.getByRole("switch", { name: "First point must be a block" }).click();
  await excludeAllBlocks(page);

  await expect(page.getByRole("button", { name: "Generate", exact: true })).toBeDisabled();
  await expect(page.getByText("The first point must be a block, but every block is excluded.")).toBeVisible();
});

test("Acceptance check 10: Export opens a PDF of the colour-coded diagrams in the share sheet", async ({
  page,
  signIn,
  setNetwork,
}) => {
  await signIn({ path: "/draws/new" });
  await page.getByRole("radio", { name: "8-way" }).click();
  await pressButton(page, "Generate");
  await pressButton(page, "Options for Practice draw");
  await pressButton(page, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("<b>A & B</b>");
  await pressButton(page, "Save");
  await setNetwork("offline");

  const { fileName, text: html } = await pressAndReadShared(page, "Export PDF");
  const { pdf, pages } = await printPdf(page, html);

  expect(fileName).toBe("b A & B b.pdf.html");
  expect(pages[0]).toMatch(/^\s*<b>A & B<\/b>.*Outside Front/s);
  expect(pages.at(-1)).toMatch(/Codes only.*Round 1 .*Round 10 /s);
  const colors = await listDiagramColors(pdf);
  expect(getSlots("8way").filter(({ color }) => !colors.has(color))).toEqual([]);
  expect(pdf.includes("/Subtype /Image")).toBe(false);

  const diagramPages = pages.slice(0, -1);
  expect(diagramPages.join("").match(/Round \d+/g)).toHaveLength(10);
  for (const pageText of diagramPages.slice(1)) expect(pageText).toMatch(/^\s*Round \d+/);
});

test("one round's diagrams are shared as a one-page PDF", async ({ page, signIn }) => {
  await signIn({ path: "/draws/paste" });
  await savePostedDraw(page, POSTED_DRAW);
  await pressButton(page, "Options for Round 2");

  const { pages } = await printPdf(page, (await pressAndReadShared(page, "Share diagrams")).text);

  expect(pages).toEqual([expect.stringMatching(/Round 2\s+7 ?- ?B ?- ?9/)]);
});

test("three taps lead a new user from a copied message to round 1 with their slot lit", async ({ page, signIn }) => {
  await signIn();
  await page.evaluate((text) => navigator.clipboard.writeText(text), POSTED_DRAW);

  await pressButton(page, "Paste a draw");
  await pressButton(page, "Paste from clipboard");
  await pressButton(page, "Save and rehearse round 1 as Inside Center");

  await expect(page.getByRole("img", { name: "The dive from above, Inside Center highlighted" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Score [1-9]/ })).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("heading", { name: "Spring league", exact: true })).toBeVisible();
});

test("a draw is renamed, and deleting it returns to the empty history", async ({ page, signIn }) => {
  await signIn({ path: "/draws" });
  await pressButton(page, "Paste a draw");
  await savePostedDraw(page, POSTED_DRAW);

  await pressButton(page, "Options for Spring league");
  await pressButton(page, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("Nationals");
  await pressButton(page, "Save");
  await pressButton(page, "Options for Nationals");
  await pressButton(page, "Delete");
  await pressButton(page, "Delete draw");

  await expect(page.getByText("No saved draws")).toBeVisible();
});

test("a saved draw opens with its diagrams after a cold start offline", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/draws/paste" });
  await savePostedDraw(page, POSTED_DRAW);

  await setNetwork("offline");
  await page.reload();

  await expect(page.getByRole("button", { name: /^Offline – showing saved content/ })).toBeVisible();
  await expect(page.getByRole("img", { name: "Diagram of block 21, inter" })).toBeVisible();
});

test("a ten-round 8-way draw renders its last round only when it is scrolled to", async ({ page, signIn }) => {
  await signIn({ path: "/draws/new" });
  await page.getByRole("radio", { name: "8-way" }).click();
  await pressButton(page, "Generate");
  const lastRound = page.getByRole("heading", { name: "Round 10" });
  await page.getByRole("heading", { name: "Round 1", exact: true }).hover();
  await expect(lastRound).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(lastRound).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
