import BetterSqlite3, { type Database } from "better-sqlite3";
import express from "express";
import { onTestFinished } from "vitest";
import { createFaultInjector, faultSchema, type Fault } from "../dev/createFaultInjector";
import type { ServerContext } from "../src/composition/ServerContext";
import { openDataDirectory } from "../src/db/openDataDirectory";
import { createApp } from "../src/http/createApp";
import { startHttpServer, type HttpServer } from "../src/http/startHttpServer";
import type { Email } from "../src/ports/SendEmail";
import { createTemporaryDirectory } from "../src/testing/createTemporaryDirectory";
import { createTestServer } from "../src/testing/createTestServer";

export interface RestartableServer {
  getContext: () => ServerContext;
  sentEmails: Email[];
  advanceClock: (durationMs: number) => void;
  /** Sends a request to the current port, whichever port `url` names. */
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  failNextRequest: (kind: Fault["kind"], status?: number) => void;
  /** Writes beyond `remainingWriteCount` rows fail with `SQLITE_FULL`. */
  disk: { remainingWriteCount: number; failedWriteCount: number };
  /** Closes the port and the database, and opens both again with no state but the files. */
  restart: () => Promise<void>;
}

/** `PRAGMA max_page_count` would fail only the writes that need a new page, so triggers raise the error instead. */
function limitWrites(database: Database, disk: RestartableServer["disk"]): void {
  database.function("reserve_disk_space", () => {
    if (disk.remainingWriteCount-- > 0) return null;
    disk.failedWriteCount += 1;
    throw new BetterSqlite3.SqliteError("database or disk is full", "SQLITE_FULL");
  });
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'";
  for (const tableName of database.prepare(sql).pluck().all()) {
    for (const operation of ["insert", "update", "delete"]) {
      database.exec(`CREATE TEMP TRIGGER ${tableName}_${operation} BEFORE ${operation} ON ${tableName}
        BEGIN SELECT reserve_disk_space(); END`);
    }
  }
}

/** The real app on a database file and a loopback port. Call it inside a test. */
export async function startRestartableServer(): Promise<RestartableServer> {
  const dataDirectory = createTemporaryDirectory();
  const { context: baseContext, sentEmails, advanceClock } = createTestServer({ dataDirectory });
  const faultInjector = createFaultInjector();
  const disk = { remainingWriteCount: Infinity, failedWriteCount: 0 };
  let context: ServerContext;
  let httpServer: HttpServer;

  async function start(): Promise<void> {
    context = { ...baseContext, database: openDataDirectory(dataDirectory) };
    limitWrites(context.database, disk);
    const app = express().use((_request, response, next) => {
      // A reused connection would make the outcome of a request depend on the fault of the one before.
      response.set("Connection", "close");
      next();
    });
    app.use(faultInjector.middleware, createApp(context));
    httpServer = await startHttpServer(app, { host: "127.0.0.1", port: 0 });
  }

  async function stop(): Promise<void> {
    await httpServer.close(0);
    context.database.close();
  }

  await start();
  onTestFinished(stop);
  return {
    getContext: () => context,
    sentEmails,
    advanceClock,
    disk,
    fetch: (url, options) => {
      const { pathname, search } = new URL(url);
      return fetch(`http://127.0.0.1:${httpServer.port}${pathname}${search}`, options);
    },
    failNextRequest: (kind, status) =>
      faultInjector.addFault(faultSchema.parse({ pathPrefix: "/", kind, status, count: 1 })),
    restart: async () => {
      await stop();
      await start();
    },
  };
}
