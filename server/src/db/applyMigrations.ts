import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Database } from "better-sqlite3";

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, "../../migrations");

/** An older server would misread what a newer one has stored. */
function assertNoUnknownMigration(database: Database, knownNames: string[]): void {
  const appliedNames = database.prepare<[], string>("SELECT name FROM schema_migrations").pluck().all();
  const unknownName = appliedNames.find((name) => !knownNames.includes(name));
  if (unknownName === undefined) return;
  throw new Error(`Migration ${unknownName} is from a newer version; run that version, or restore an earlier backup`);
}

/** Applies each new `.sql` file of `directory` in name order, each in its own transaction. */
export function applyMigrations(database: Database, directory: string = MIGRATIONS_DIRECTORY): void {
  database.exec("CREATE TABLE IF NOT EXISTS schema_migrations (name TEXT PRIMARY KEY, checksum TEXT NOT NULL) STRICT");
  const selectChecksum = database.prepare<[string], string>("SELECT checksum FROM schema_migrations WHERE name = ?");

  const applyMigration = database.transaction((name: string) => {
    const sql = readFileSync(join(directory, name), "utf8");
    const checksum = createHash("sha256").update(sql).digest("hex");
    const storedChecksum = selectChecksum.pluck().get(name);
    if (storedChecksum === checksum) return;
    if (storedChecksum !== undefined) {
      throw new Error(`Migration ${name} changed after it was applied; restore it and add a new migration`);
    }
    try {
      database.exec(sql);
    } catch (cause) {
      throw new Error(`Migration ${name} failed: ${(cause as Error).message}`, { cause });
    }
    database.prepare("INSERT INTO schema_migrations (name, checksum) VALUES (?, ?)").run(name, checksum);
  });

  const names = readdirSync(directory).filter((name) => name.endsWith(".sql"));
  assertNoUnknownMigration(database, names);
  for (const name of names.sort()) applyMigration.immediate(name);
}
