import { existsSync } from "node:fs";
import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { millisecondsInDay } from "date-fns/constants";
import type { ServerContext } from "../../composition/ServerContext";
import { getPhotoDirectory } from "../questions/photoFiles";
import { findPhotoOwnerId } from "../questions/questionQueries";
import { getMediaDirectory, isMediaKey } from "./mediaFiles";
import { isMediaKeyInUse } from "./queries";
import { getTemporaryRoot } from "./temporaryDirectories";

/** A younger file may belong to an import that another process is still running. */
const MIN_ORPHAN_AGE_MS = 2 * millisecondsInDay;

async function deleteOldEntries(
  context: ServerContext,
  directory: string,
  isOrphan: (name: string) => boolean,
): Promise<void> {
  if (!existsSync(directory)) return;
  for (const name of (await readdir(directory)).filter(isOrphan)) {
    const path = join(directory, name);
    const changedAtMs = (await stat(path).catch(() => undefined))?.ctimeMs ?? Infinity;
    if (context.getCurrentTime().getTime() - changedAtMs < MIN_ORPHAN_AGE_MS) continue;
    await rm(path, { recursive: true, force: true });
  }
}

/** Deletes what a killed process left behind: temporary directories, and files that no item or question uses. */
export async function deleteOrphanFiles(context: ServerContext): Promise<void> {
  await deleteOldEntries(context, getTemporaryRoot(context), () => true);
  await deleteOldEntries(
    context,
    getMediaDirectory(context),
    (name) => isMediaKey(name) && !isMediaKeyInUse(context, name),
  );
  await deleteOldEntries(
    context,
    getPhotoDirectory(context),
    (name) => isMediaKey(name) && !findPhotoOwnerId(context, name),
  );
}
