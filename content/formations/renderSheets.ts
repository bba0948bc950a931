// Usage: npx tsx content/formations/renderSheets.ts [4way/21 8way ...]
import { mkdirSync } from "node:fs";
import path from "node:path";
import type { Sharp } from "sharp";
import { DISCIPLINES } from "../../src/core/disciplines";
import { registerFonts } from "../rasterizeSvg";
import { listFormationKeys, loadFormation } from "./loadPool";
import { createBlockSheet, createOverviewSheet } from "./review/createSheet";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../output/sheets");
const BLOCKS_PER_OVERVIEW = 8;

async function writeSheet(name: string, sheet: Sharp): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await sheet.toFile(filePath);
  console.log(filePath);
}

async function renderSheets(selectors: readonly string[]): Promise<void> {
  await registerFonts();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const formations = listFormationKeys(selectors).map(loadFormation);
  for (const discipline of DISCIPLINES) {
    const selected = formations.filter((formation) => formation.discipline === discipline);
    const randoms = selected.filter((formation) => formation.kind === "random");
    const blocks = selected.filter((formation) => formation.kind === "block");
    if (randoms.length > 0) {
      await writeSheet(`${discipline}-randoms`, createOverviewSheet(randoms, randoms.length > 6 ? 4 : 3));
    }
    for (const block of blocks) await writeSheet(`${discipline}-${block.code}`, createBlockSheet(block));
    for (let start = 0; blocks.length > 1 && start < blocks.length; start += BLOCKS_PER_OVERVIEW) {
      const sheet = createOverviewSheet(blocks.slice(start, start + BLOCKS_PER_OVERVIEW), 6);
      await writeSheet(`${discipline}-blocks-${start / BLOCKS_PER_OVERVIEW + 1}`, sheet);
    }
  }
}

void renderSheets(process.argv.slice(2));
