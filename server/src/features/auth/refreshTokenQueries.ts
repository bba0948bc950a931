import { createHash } from "node:crypto";
import { addDays } from "date-fns/addDays";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";

/** Counted from the last refresh, and long enough for a winter without jumping. */
const REFRESH_TOKEN_LIFETIME_DAYS = 180;

interface RefreshTokenRecord {
  sessionId: string;
  generation: number;
  userId: string;
}

function hashRefreshToken(refreshToken: string): Buffer {
  return createHash("sha256").update(refreshToken).digest();
}

/** Finds an unexpired token. */
export function findRefreshToken(
  { database, getCurrentTime }: ServerContext,
  refreshToken: string,
): RefreshTokenRecord | undefined {
  return getStatement<RefreshTokenRecord>(
    database,
    `SELECT session_id AS sessionId, generation, user_id AS userId
     FROM refresh_tokens WHERE token_hash = ? AND expires_at > ?`,
  ).get(hashRefreshToken(refreshToken), getCurrentTime().toISOString());
}

/**
 * Stores the token's hash, or renews its expiry. The same commit deletes every expired token, and the session's tokens
 * that are older than this one's predecessor, so a session holds two rows however often it is refreshed.
 */
export function saveRefreshToken(context: ServerContext, refreshToken: string, record: RefreshTokenRecord): void {
  const { database } = context;
  const { sessionId, generation, userId } = record;
  const currentTime = context.getCurrentTime();
  const expiresAt = addDays(currentTime, REFRESH_TOKEN_LIFETIME_DAYS).toISOString();
  database.transaction(() => {
    getStatement(
      database,
      "DELETE FROM refresh_tokens WHERE expires_at <= ? OR (session_id = ? AND generation < ?)",
    ).run(currentTime.toISOString(), sessionId, generation - 1);
    getStatement(
      database,
      `INSERT INTO refresh_tokens (token_hash, session_id, generation, user_id, expires_at) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (token_hash) DO UPDATE SET expires_at = excluded.expires_at`,
    ).run(hashRefreshToken(refreshToken), sessionId, generation, userId, expiresAt);
  })();
}

export function deleteSessionTokens({ database }: ServerContext, sessionId: string): void {
  getStatement(database, "DELETE FROM refresh_tokens WHERE session_id = ?").run(sessionId);
}
