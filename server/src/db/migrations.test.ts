import { copyFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import BetterSqlite3, { type Database } from "better-sqlite3";
import { expect, it } from "vitest";
import { saveRefreshToken } from "../features/auth/refreshTokenQueries";
import { refreshSession } from "../features/auth/sessions";
import { toContentItem } from "../features/catalogue/itemRecord";
import { findItemRecord } from "../features/catalogue/itemStore";
import { createRevision } from "../features/catalogue/revisions";
import { createItemRecord } from "../testing/contentFixtures";
import { createTemporaryDirectory } from "../testing/createTemporaryDirectory";
import { createTestServer } from "../testing/createTestServer";
import { applyMigrations } from "./applyMigrations";

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, "../../migrations");

function openDatabaseBefore(migrationNumber: string): Database {
  const directory = createTemporaryDirectory();
  for (const name of readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name < migrationNumber)) {
    copyFileSync(join(MIGRATIONS_DIRECTORY, name), join(directory, name));
  }
  const database = new BetterSqlite3(":memory:");
  applyMigrations(database, directory);
  return database;
}

it("009 keeps a stored item", () => {
  const { context } = createTestServer({ database: openDatabaseBefore("009") });
  const record = createItemRecord();
  context.database
    .prepare("INSERT INTO content_items VALUES (?, ?, 'published', ?, 1, 0, '{}', ?)")
    .run(record.id, createRevision(context), record.publishedAt, JSON.stringify(toContentItem(record)));

  applyMigrations(context.database);

  expect(findItemRecord(context, record.id)).toEqual(record);
});

it("010 keeps a stored session's two newest tokens valid, and no older one", async () => {
  const { context, signIn } = createTestServer({ database: openDatabaseBefore("010") });
  const { user } = await signIn();
  // Newest first, because saving a token deletes older generations.
  for (const generation of [2, 1, 0]) {
    saveRefreshToken(context, `token-${generation}`, { sessionId: "session", generation, userId: user.id });
  }

  applyMigrations(context.database);

  await expect(refreshSession(context, "token-0")).rejects.toMatchObject({ code: "invalid_refresh_token" });
  await expect(refreshSession(context, "token-1")).resolves.toHaveProperty("accessToken");
  await expect(refreshSession(context, "token-2")).resolves.toHaveProperty("accessToken");
});
