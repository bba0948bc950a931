import { webcrypto } from "node:crypto";
import { compactVerify, decodeJwt, jwtVerify, SignJWT } from "jose";
import type { ServerContext } from "../../composition/ServerContext";
import { deriveKey } from "../../deriveKey";
import { ApplicationError } from "../../errors";
import type { User } from "./schemas";
import { findUserById } from "./userQueries";

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const SIGNING_ALGORITHM = "HS256";

const signingKeysByContext = new WeakMap<ServerContext, webcrypto.CryptoKey>();

/** Imports the key once: given raw bytes, jose imports them on every call, which doubles the cost of verifying. */
async function getSigningKey(context: ServerContext): Promise<webcrypto.CryptoKey> {
  const cachedKey = signingKeysByContext.get(context);
  if (cachedKey) return cachedKey;
  const keyBytes = new Uint8Array(deriveKey(context.authSecret, "access-token"));
  const algorithm = { name: "HMAC", hash: "SHA-256" };
  const signingKey = await webcrypto.subtle.importKey("raw", keyBytes, algorithm, false, ["sign", "verify"]);
  signingKeysByContext.set(context, signingKey);
  return signingKey;
}

export async function createAccessToken(context: ServerContext, userId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: SIGNING_ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(new Date(context.getCurrentTime().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getSigningKey(context));
}

function readBearerToken(authorization: string | undefined): string {
  return authorization?.replace(/^Bearer /i, "") ?? "";
}

/** Reads the user on every call, so that a deleted user's tokens stop working at once. */
export async function authenticateUser(context: ServerContext, authorization: string | undefined): Promise<User> {
  const verification = await jwtVerify(readBearerToken(authorization), await getSigningKey(context), {
    algorithms: [SIGNING_ALGORITHM],
    currentDate: context.getCurrentTime(),
  }).catch(() => undefined);

  const user = verification?.payload.sub && findUserById(context, verification.payload.sub);
  if (!user) throw new ApplicationError("unauthorized", "Authorization must hold a valid, unexpired Bearer token");
  return user;
}

/** True for a token that this server signed for a user who no longer exists. Its expiry does not matter. */
export async function isDeletedUserToken(context: ServerContext, authorization: string | undefined): Promise<boolean> {
  const accessToken = readBearerToken(authorization);
  const verification = await compactVerify(accessToken, await getSigningKey(context), {
    algorithms: [SIGNING_ALGORITHM],
  }).catch(() => undefined);
  const userId = verification && decodeJwt(accessToken).sub;
  return userId !== undefined && !findUserById(context, userId);
}
