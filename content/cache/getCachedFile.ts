import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";

export const DEFAULT_CACHE_DIRECTORY = path.join(__dirname, "../../output/content-cache");

export interface CacheEntry {
  fileName: string;
  /** A hash of everything that the file's content depends on. */
  fingerprint: string;
  writeFile: (outputPath: string) => Promise<void>;
}

async function deleteOtherVersions(cachedPath: string): Promise<void> {
  const { dir: directory, base, ext } = path.parse(cachedPath);
  const staleNames = (await readdir(directory)).filter((name) => name.endsWith(ext) && name !== base);
  await Promise.all(staleNames.map((name) => rm(path.join(directory, name), { force: true })));
}

/**
 * Returns the path of the entry's file, which is written only if the cache lacks this fingerprint. The file appears by
 * an atomic rename, so neither a concurrent nor an interrupted build leaves a partial one.
 */
export async function getCachedFile(cacheDirectory: string, entry: CacheEntry): Promise<string> {
  const entryDirectory = path.join(cacheDirectory, entry.fileName);
  const cachedPath = path.join(entryDirectory, entry.fingerprint + path.extname(entry.fileName));
  if (existsSync(cachedPath)) return cachedPath;

  await mkdir(entryDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(path.join(entryDirectory, "partial-"));
  try {
    const temporaryPath = path.join(temporaryDirectory, entry.fileName);
    await entry.writeFile(temporaryPath);
    await rename(temporaryPath, cachedPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
  await deleteOtherVersions(cachedPath);
  return cachedPath;
}
