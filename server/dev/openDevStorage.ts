import { randomBytes } from "node:crypto";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { ServerContext } from "../src/composition/ServerContext";
import { openDatabase } from "../src/db/openDatabase";
import { openDataDirectory } from "../src/db/openDataDirectory";

export interface DevStorage extends Pick<ServerContext, "database" | "dataDirectory" | "authSecret"> {
  close: () => void;
}

function generateSecret(): string {
  return randomBytes(32).toString("hex");
}

/** An in-memory database and a temporary data directory, which `close` deletes. */
export function openTemporaryStorage(): DevStorage {
  const database = openDatabase(":memory:");
  const dataDirectory = mkdtempSync(join(tmpdir(), "onlevel-dev-"));
  return {
    database,
    dataDirectory,
    authSecret: generateSecret(),
    close: () => {
      database.close();
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}

/** Keeps the secret beside the data, so that tokens and signed URLs survive a restart. */
export function openPersistentStorage(dataDirectory: string): DevStorage {
  const database = openDataDirectory(dataDirectory);
  const secretPath = join(dataDirectory, "auth-secret");
  if (!existsSync(secretPath)) writeFileSync(secretPath, generateSecret(), { mode: 0o600 });
  return { database, dataDirectory, authSecret: readFileSync(secretPath, "utf8"), close: () => void database.close() };
}
