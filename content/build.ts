import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { buildDivePool } from "./formations/buildDivePool";

const { positionals } = parseArgs({ allowPositionals: true, options: { "skip-videos": { type: "boolean" } } });
const [outputDirectory] = positionals;
if (outputDirectory === undefined || positionals.length > 1) {
  console.error("Usage: npm run content:build -- <outputDirectory> [--skip-videos]");
  process.exit(2);
}

const divePool = buildDivePool();
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, "formations.json"), JSON.stringify(divePool));
console.log(
  `Wrote ${divePool.formations.length} formations and ${divePool.classes.length} classes to ${outputDirectory}`,
);
