import { DEFAULT_CACHE_DIRECTORY } from "../cache/getCachedFile";
import { loadCachedDivePool } from "../cache/loadCachedDivePool";
import type { DivePool } from "../formations/buildDivePool";

/** The real pool, from the build's cache, so that each test file does not solve it again. */
export function loadTestPool(): Promise<DivePool> {
  return loadCachedDivePool(DEFAULT_CACHE_DIRECTORY);
}
