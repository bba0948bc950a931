import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { DEFAULT_CACHE_DIRECTORY } from "./cache/getCachedFile";
import { loadCachedDivePool } from "./cache/loadCachedDivePool";

const { positionals } = parseArgs({ allowPositionals: true, options: { "skip-videos": { type: "boolean" } } });
const [outputDirectory] = positionals;
if (outputDirectory === undefined || positionals.length > 1) {
  console.error("Usage: npm run content:build -- <outputDirectory> [--skip-videos]");
  process.exit(2);
}

void loadCachedDivePool(DEFAULT_CACHE_DIRECTORY).then((divePool) => {
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, "formations.json"), JSON.stringify(divePool));
  console.log(
    `Wrote ${divePool.formations.length} formations and ${divePool.classes.length} classes to ${outputDirectory}`,
  );
});
