import { writeFileSync } from "node:fs";
import { join } from "node:path";
import BetterSqlite3 from "better-sqlite3";
import { expect, it } from "vitest";
import { createTemporaryDirectory } from "../testing/createTemporaryDirectory";
import { applyMigrations } from "./applyMigrations";

const CREATE_TABLE = "CREATE TABLE jumps (altitude INTEGER);";

function createMigrator() {
  const database = new BetterSqlite3(":memory:");
  const directory = createTemporaryDirectory();
  return {
    database,
    migrate: (files: Record<string, string>) => {
      for (const [name, sql] of Object.entries(files)) writeFileSync(join(directory, name), sql);
      applyMigrations(database, directory);
    },
    listAltitudes: () => database.prepare("SELECT altitude FROM jumps").pluck().all(),
  };
}

it("applies migrations in name order", () => {
  const { migrate, listAltitudes } = createMigrator();
  migrate({ "002_row.sql": "INSERT INTO jumps VALUES (3200);", "001_table.sql": CREATE_TABLE });
  expect(listAltitudes()).toEqual([3200]);
});

it("applies only new migrations on a second run", () => {
  const { migrate, listAltitudes } = createMigrator();
  migrate({ "001_table.sql": `${CREATE_TABLE} INSERT INTO jumps VALUES (3200);` });
  migrate({ "002_row.sql": "INSERT INTO jumps VALUES (4000);" });
  expect(listAltitudes()).toEqual([3200, 4000]);
});

it("rolls back a failed migration and names it", () => {
  const { migrate, listAltitudes } = createMigrator();
  const files = { "001_table.sql": CREATE_TABLE, "002_broken.sql": "INSERT INTO jumps VALUES (3200); NOT SQL;" };
  expect(() => migrate(files)).toThrow("Migration 002_broken.sql failed");
  expect(listAltitudes()).toEqual([]);
});

it("refuses a migration that changed after it was applied", () => {
  const { migrate } = createMigrator();
  migrate({ "001_table.sql": CREATE_TABLE });
  expect(() => migrate({ "001_table.sql": "CREATE TABLE exits (name TEXT);" })).toThrow("001_table.sql changed");
});

it("refuses a database that a newer version has migrated", () => {
  const { migrate, database } = createMigrator();
  migrate({ "001_table.sql": CREATE_TABLE });
  expect(() => applyMigrations(database, createTemporaryDirectory())).toThrow("001_table.sql is from a newer version");
});
