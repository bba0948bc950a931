import BetterSqlite3, { type Database } from "better-sqlite3";
import { applyMigrations } from "./applyMigrations";

export const DATABASE_FILE_NAME = "onlevel.sqlite";

/** Opens `path` (a file or `:memory:`) and applies pending migrations. */
export function openDatabase(path: string): Database {
  const database = new BetterSqlite3(path);
  // WAL lets the CLI write while the server reads; FULL makes an acknowledged write survive a power loss.
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  database.pragma("secure_delete = ON");
  applyMigrations(database);
  return database;
}
