import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Express } from "express";
import { pino } from "pino";
import { onTestFinished } from "vitest";
import { createRejectingPurchaseVerifier } from "../adapters/createRejectingPurchaseVerifier";
import type { ServerContext } from "../composition/ServerContext";
import { openDatabase } from "../db/openDatabase";
import { createAccessToken } from "../features/auth/accessTokens";
import type { User } from "../features/auth/schemas";
import { findOrCreateUser } from "../features/auth/userQueries";
import { createApp } from "../http/createApp";
import type { Email } from "../ports/SendEmail";

export interface TestServer {
  app: Express;
  context: ServerContext;
  sentEmails: Email[];
  advanceClock: (durationMs: number) => void;
  /** Returns the user and the headers of a request by that user at the current clock time. */
  signIn: (email?: string) => Promise<{ user: User; headers: { Authorization: string } }>;
}

/** The real app on an in-memory database, a temporary data directory and an adjustable clock. Call it inside a test. */
export function createTestServer(overrides: Partial<ServerContext> = {}): TestServer {
  const sentEmails: Email[] = [];
  const dataDirectory = mkdtempSync(join(tmpdir(), "onlevel-test-"));
  let currentTimeMs = Date.parse("2027-03-01T12:00:00Z");
  onTestFinished(() => rmSync(dataDirectory, { recursive: true, force: true }));

  const context: ServerContext = {
    database: openDatabase(":memory:"),
    dataDirectory,
    authSecret: "test-secret-with-at-least-32-characters",
    publicUrl: null,
    trustedProxyCount: 0,
    sendEmail: async (email) => void sentEmails.push(email),
    purchaseVerifier: createRejectingPurchaseVerifier(),
    getCurrentTime: () => new Date(currentTimeMs),
    logger: pino({ enabled: false }),
    ...overrides,
  };

  return {
    app: createApp(context),
    context,
    sentEmails,
    advanceClock: (durationMs) => void (currentTimeMs += durationMs),
    signIn: async (email = "athlete@example.com") => {
      const user = findOrCreateUser(context, email);
      return { user, headers: { Authorization: `Bearer ${await createAccessToken(context, user.id)}` } };
    },
  };
}
