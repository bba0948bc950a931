import { randomBytes } from "node:crypto";
import { mkdir, open, rename, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import type { ServerContext } from "../../composition/ServerContext";

/** The subdirectory of the data directory that holds the library's files. */
export const MEDIA_DIRECTORY_NAME = "media";

/** The source of a regular expression that matches one media key. */
export const MEDIA_KEY_PATTERN = "[0-9a-f]{32}\\.[a-z0-9]{2,5}";
const MEDIA_KEY_EXPRESSION = new RegExp(`^${MEDIA_KEY_PATTERN}$`);

export interface StoredMediaFile {
  mediaKey: string;
  sizeBytes: number;
}

export function isMediaKey(text: string): boolean {
  return MEDIA_KEY_EXPRESSION.test(text);
}

export function getMediaDirectory({ dataDirectory }: ServerContext): string {
  return join(dataDirectory, MEDIA_DIRECTORY_NAME);
}

function assertMediaKey(mediaKey: string): void {
  if (!isMediaKey(mediaKey)) throw new Error(`mediaKey must match ${MEDIA_KEY_PATTERN}; received "${mediaKey}"`);
}

export function getMediaPath(context: ServerContext, mediaKey: string): string {
  assertMediaKey(mediaKey);
  return join(getMediaDirectory(context), mediaKey);
}

export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path, "r");
  await handle.sync().finally(() => handle.close());
}

/**
 * Moves a finished file from a temporary directory into `outputDirectory` under a new random key. The file is on
 * disk when this returns, so an item saved afterwards cannot outlive its bytes in a power loss.
 * `extension` may have a leading dot.
 */
export async function storeMediaFile(
  context: ServerContext,
  temporaryPath: string,
  extension: string,
  outputDirectory: string = getMediaDirectory(context),
): Promise<StoredMediaFile> {
  const mediaKey = `${randomBytes(16).toString("hex")}.${extension.replace(/^\./, "").toLowerCase()}`;
  assertMediaKey(mediaKey);
  const mediaPath = join(outputDirectory, mediaKey);
  await mkdir(outputDirectory, { recursive: true });
  await flushToDisk(temporaryPath);
  await rename(temporaryPath, mediaPath);
  await flushToDisk(outputDirectory);
  return { mediaKey, sizeBytes: (await stat(mediaPath)).size };
}

/** Logs a failure instead of throwing: the file is already unreachable, and `deleteOrphanFiles` tries again. */
export async function deleteMediaFiles(context: ServerContext, mediaKeys: string[]): Promise<void> {
  for (const mediaKey of mediaKeys) {
    await rm(getMediaPath(context, mediaKey), { force: true }).catch((error: unknown) =>
      context.logger.warn({ err: error }, "Failed to delete an unused media file"),
    );
  }
}
