import { createHmac, randomBytes, randomUUID } from "node:crypto";
import type { ServerContext } from "../../composition/ServerContext";
import { deriveKey } from "../../deriveKey";
import { ApplicationError } from "../../errors";
import { createAccessToken } from "./accessTokens";
import { findRefreshToken, revokeSession, saveRefreshToken } from "./refreshTokenQueries";
import type { Session, TokenPair } from "./schemas";
import { findOrCreateUser } from "./userQueries";

/** Signs in the owner of a verified `email`, creating the account on first use. */
export async function createSession(context: ServerContext, email: string): Promise<Session> {
  const user = findOrCreateUser(context, email);
  const refreshToken = randomBytes(32).toString("base64url");
  saveRefreshToken(context, refreshToken, { sessionId: randomUUID(), generation: 0, userId: user.id });
  return { accessToken: await createAccessToken(context, user.id), refreshToken, user };
}

/**
 * Rotates `refreshToken`. It stays valid until its successor has been used, so a refresh whose reply was lost can be
 * retried. Any later use means that the token was copied, and revokes the session.
 */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<TokenPair> {
  const storedToken = findRefreshToken(context, refreshToken);
  if (!storedToken) throw new ApplicationError("invalid_refresh_token", "refreshToken is unknown, expired or revoked");

  const { sessionId, userId, generation, newestGeneration } = storedToken;
  if (newestGeneration > generation + 1) {
    revokeSession(context, refreshToken);
    throw new ApplicationError("invalid_refresh_token", "refreshToken was reused after its successor was used");
  }

  // The successor is derived, not random, so that retries arriving in any order all return the same token.
  const successorKey = deriveKey(context.authSecret, "refresh-token");
  const successor = createHmac("sha256", successorKey).update(refreshToken).digest("base64url");
  saveRefreshToken(context, successor, { sessionId, userId, generation: generation + 1 });
  return { accessToken: await createAccessToken(context, userId), refreshToken: successor };
}
