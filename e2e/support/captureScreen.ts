import { mkdirSync } from "node:fs";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import sharp, { type OverlayOptions } from "sharp";
import { auditAccessibility } from "./auditAccessibility";

const OUTPUT_DIRECTORY = join(__dirname, "../../output/screenshots");
const GAP = 16;
const LAYOUT_DELAY_MS = 400;
const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/**
 * Saves the current screen at each size in both themes, side by side, as `output/screenshots/<name>.png`, and audits
 * both themes at the last size.
 */
export async function captureScreen(page: Page, name: string, sizes = PHONE_SIZES): Promise<void> {
  const panels: OverlayOptions[] = [];
  let left = GAP;
  for (const size of sizes) {
    await page.setViewportSize(size);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      panels.push({ input: await page.screenshot(), left, top: GAP });
      left += size.width + GAP;
      if (size === sizes.at(-1)) await auditAccessibility(page, `${name} (${colorScheme})`);
    }
  }

  const height = Math.max(...sizes.map((size) => size.height)) + 2 * GAP;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: left, height, channels: 3, background: "#64748b" } })
    .composite(panels)
    .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}
