import { mkdirSync } from "node:fs";
import { join } from "node:path";
import type { Database } from "better-sqlite3";
import { DATABASE_FILE_NAME, openDatabase } from "./openDatabase";

/** Opens the database in `dataDirectory`. A missing directory is created, readable only by its owner. */
export function openDataDirectory(dataDirectory: string): Database {
  try {
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
    return openDatabase(join(dataDirectory, DATABASE_FILE_NAME));
  } catch (cause) {
    throw new Error(`Cannot open DATA_DIRECTORY ${dataDirectory}: ${(cause as Error).message}`, { cause });
  }
}
