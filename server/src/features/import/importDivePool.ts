import { existsSync } from "node:fs";
import { join } from "node:path";
import type { ServerContext } from "../../composition/ServerContext";
import { parseInput } from "../../http/parseInput";
import { saveDivePool } from "../formations/divePoolStore";
import { divePoolSchema } from "../formations/schemas";
import { MEBIBYTE } from "../transcoding/assertSizeWithinLimit";
import type { ImportOutcome } from "./importItem";
import { readJsonFile } from "./readJsonFile";
import { resolveImportFile } from "./resolveImportPath";

export const DIVE_POOL_FILE_NAME = "formations.json";
const MAX_SIZE_BYTES = 10 * MEBIBYTE;

/** Returns null when the directory has no `formations.json`; the stored pool then stays. */
export async function importDivePool(context: ServerContext, rootDirectory: string): Promise<ImportOutcome | null> {
  if (!existsSync(join(rootDirectory, DIVE_POOL_FILE_NAME))) return null;
  const { path } = await resolveImportFile(rootDirectory, DIVE_POOL_FILE_NAME);
  const divePool = parseInput(divePoolSchema, await readJsonFile(path, MAX_SIZE_BYTES), "divePool");
  return { status: saveDivePool(context, divePool) ? "updated" : "unchanged" };
}
