import { readFile, writeFile } from "node:fs/promises";
import { buildDivePool, type DivePool } from "../formations/buildDivePool";
import { calculateSourceFingerprint } from "./fingerprints";
import { getCachedFile } from "./getCachedFile";

const SOURCE_PATHS = [
  "content/formations",
  "src/core/formations",
  "src/core/disciplines.ts",
  "src/core/formationCodes.ts",
];

/** Solves the pool only when a formation source, the solver or the engine has changed. */
export async function loadCachedDivePool(cacheDirectory: string): Promise<DivePool> {
  const cachedPath = await getCachedFile(cacheDirectory, {
    fileName: "formations.json",
    fingerprint: calculateSourceFingerprint(SOURCE_PATHS),
    writeFile: (outputPath) => writeFile(outputPath, JSON.stringify(buildDivePool())),
  });
  return JSON.parse(await readFile(cachedPath, "utf8")) as DivePool;
}
