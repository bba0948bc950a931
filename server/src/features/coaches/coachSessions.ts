import { createHmac, randomBytes } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { deriveKey } from "../../deriveKey";

/** A session ends after this long without use. */
export const SESSION_LIFETIME_MS = 14 * millisecondsInDay;
const RENEWAL_INTERVAL_MS = millisecondsInDay;

export function generateSessionToken(): string {
  return randomBytes(32).toString("base64url");
}

function hashToken({ authSecret }: ServerContext, token: string): Buffer {
  return createHmac("sha256", deriveKey(authSecret, "console-session")).update(token).digest();
}

function saveSession(context: ServerContext, token: string, coachEmail: string): void {
  const expiresAt = new Date(context.getCurrentTime().getTime() + SESSION_LIFETIME_MS).toISOString();
  const sql = "REPLACE INTO coach_sessions (token_hash, coach_email, expires_at) VALUES (?, ?, ?)";
  getStatement(context.database, sql).run(hashToken(context, token), coachEmail, expiresAt);
}

/** Returns the new session's token. */
export function createCoachSession(context: ServerContext, coachEmail: string): string {
  const currentTime = context.getCurrentTime().toISOString();
  getStatement(context.database, "DELETE FROM coach_sessions WHERE expires_at <= ?").run(currentTime);
  const token = generateSessionToken();
  saveSession(context, token, coachEmail);
  return token;
}

/** Returns the email of the session's coach and extends the session, or undefined for an unknown or expired token. */
export function authenticateCoach(context: ServerContext, token: string): string | undefined {
  const currentTime = context.getCurrentTime();
  const session = getStatement<{ coachEmail: string; expiresAt: string }>(
    context.database,
    "SELECT coach_email AS coachEmail, expires_at AS expiresAt FROM coach_sessions WHERE token_hash = ? AND expires_at > ?",
  ).get(hashToken(context, token), currentTime.toISOString());
  if (!session) return undefined;

  const remainingMs = Date.parse(session.expiresAt) - currentTime.getTime();
  if (remainingMs < SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS) saveSession(context, token, session.coachEmail);
  return session.coachEmail;
}

export function deleteCoachSession(context: ServerContext, token: string): void {
  getStatement(context.database, "DELETE FROM coach_sessions WHERE token_hash = ?").run(hashToken(context, token));
}
