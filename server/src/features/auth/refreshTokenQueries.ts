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

/** Finds an unexpired token, with the newest generation of its session. */
export function findRefreshToken(
  { database, getCurrentTime }: ServerContext,
  refreshToken: string,
): (RefreshTokenRecord & { newestGeneration: number }) | undefined {
  return getStatement<RefreshTokenRecord & { newestGeneration: number }>(
    database,
    `SELECT session_id AS sessionId, generation, user_id AS userId,
       (SELECT max(generation) FROM refresh_tokens WHERE session_id = token.session_id) AS newestGeneration
     FROM refresh_tokens AS token WHERE token_hash = ? AND expires_at > ?`,
  ).get(hashRefreshToken(refreshToken), getCurrentTime().toISOString());
}

/** Stores the token's hash, or renews its expiry, and deletes every expired token in the same commit. */
export function saveRefreshToken(context: ServerContext, refreshToken: string, record: RefreshTokenRecord): void {
  const { database } = context;
  const currentTime = context.getCurrentTime();
  const expiresAt = addDays(currentTime, REFRESH_TOKEN_LIFETIME_DAYS).toISOString();
  database.transaction(() => {
    getStatement(database, "DELETE FROM refresh_tokens WHERE expires_at <= ?").run(currentTime.toISOString());
    getStatement(
      database,
      `INSERT INTO refresh_tokens (token_hash, session_id, generation, user_id, expires_at) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (token_hash) DO UPDATE SET expires_at = excluded.expires_at`,
    ).run(hashRefreshToken(refreshToken), record.sessionId, record.generation, record.userId, expiresAt);
  })();
}

/** Deletes every token of the session that `refreshToken` belongs to. An unknown token changes nothing. */
export function revokeSession({ database }: ServerContext, refreshToken: string): void {
  getStatement(
    database,
    "DELETE FROM refresh_tokens WHERE session_id = (SELECT session_id FROM refresh_tokens WHERE token_hash = ?)",
  ).run(hashRefreshToken(refreshToken));
}
