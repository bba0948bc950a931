import { createHmac, randomBytes, randomUUID } from "node:crypto";
import type { ServerContext } from "../../composition/ServerContext";
import { deriveKey } from "../../deriveKey";
import { ApplicationError } from "../../errors";
import { createAccessToken } from "./accessTokens";
import { deleteSessionTokens, findRefreshToken, saveRefreshToken } from "./refreshTokenQueries";
import type { Session, TokenPair } from "./schemas";
import { findOrCreateUser } from "./userQueries";

/** A token names its session, so that its reuse is recognised after its own row has been deleted. */
function formatRefreshToken(sessionId: string, secret: Buffer): string {
  return `${sessionId}.${secret.toString("base64url")}`;
}

/** Signs in the owner of a verified `email`, creating the account on first use. */
export async function createSession(context: ServerContext, email: string): Promise<Session> {
  const user = findOrCreateUser(context, email);
  const sessionId = randomUUID();
  const refreshToken = formatRefreshToken(sessionId, randomBytes(32));
  saveRefreshToken(context, refreshToken, { sessionId, generation: 0, userId: user.id });
  return { accessToken: await createAccessToken(context, user.id), refreshToken, user };
}

/** Ends the session that `refreshToken` belongs or belonged to. Any other value changes nothing. */
export function revokeSession(context: ServerContext, refreshToken: string): void {
  const [namedSessionId = ""] = refreshToken.split(".");
  deleteSessionTokens(context, findRefreshToken(context, refreshToken)?.sessionId ?? namedSessionId);
}

/**
 * Rotates `refreshToken`. It stays valid until its successor has been used, so a refresh whose reply was lost can be
 * retried. Any later use means that the token was copied, and revokes the session.
 */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<TokenPair> {
  const storedToken = findRefreshToken(context, refreshToken);
  if (!storedToken) {
    revokeSession(context, refreshToken);
    throw new ApplicationError("invalid_refresh_token", "refreshToken is unknown, expired, superseded or revoked");
  }

  // The successor is derived, not random, so that retries arriving in any order all return the same token.
  const { sessionId, userId, generation } = storedToken;
  const successorKey = deriveKey(context.authSecret, "refresh-token");
  const successor = formatRefreshToken(sessionId, createHmac("sha256", successorKey).update(refreshToken).digest());
  saveRefreshToken(context, successor, { sessionId, userId, generation: generation + 1 });
  return { accessToken: await createAccessToken(context, userId), refreshToken: successor };
}
