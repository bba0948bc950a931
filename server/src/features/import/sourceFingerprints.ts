import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import type { ImportPath } from "./resolveImportPath";

type SourceFingerprints = Record<string, string>;

async function hashFileAttributes(files: ImportPath[]): Promise<string> {
  const hash = createHash("sha256");
  for (const { path } of files) {
    const { size, mtimeNs, ctimeNs } = await stat(path, { bigint: true });
    hash.update(`${path}\0${size}\0${mtimeNs}\0${ctimeNs}\0`);
  }
  return hash.digest("hex");
}

async function hashFileContents(files: ImportPath[], signal?: AbortSignal): Promise<string> {
  const hash = createHash("sha256");
  for (const { path } of files) {
    const stream = createReadStream(path, { signal, highWaterMark: 1024 * 1024 });
    for await (const chunk of stream) hash.update(chunk);
    hash.update(`\0${stream.bytesRead}\0`);
  }
  return hash.digest("hex");
}

/**
 * `content` decides whether a source has changed, so a copied or renamed file is not processed again. `attributes`
 * (paths, sizes and times) saves reading gigabytes of video that nobody has touched.
 */
export async function calculateSourceFingerprints(
  files: ImportPath[],
  previous: SourceFingerprints = {},
  signal?: AbortSignal,
): Promise<SourceFingerprints> {
  const attributes = await hashFileAttributes(files);
  if (attributes === previous.attributes) return previous;
  return { attributes, content: await hashFileContents(files, signal) };
}

/** Creates no revision, because nothing that the app receives changes. */
export function updateSourceFingerprints(
  { database }: ServerContext,
  itemId: string,
  fingerprints: SourceFingerprints,
): void {
  getStatement(
    database,
    `UPDATE content_items SET source_fingerprints_json = @json
     WHERE id = @itemId AND source_fingerprints_json != @json`,
  ).run({ itemId, json: JSON.stringify(fingerprints) });
}
