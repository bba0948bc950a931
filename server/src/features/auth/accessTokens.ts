import { webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import type { ServerContext } from "../../composition/ServerContext";
import { deriveKey } from "../../deriveKey";
import { ApplicationError } from "../../errors";
import type { User } from "./schemas";
import { findUserById } from "./userQueries";

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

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
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(userId)
    .setExpirationTime(new Date(context.getCurrentTime().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getSigningKey(context));
}

/** Reads the user on every call, so that a deleted user's tokens stop working at once. */
export async function authenticateUser(context: ServerContext, authorization: string | undefined): Promise<User> {
  const accessToken = authorization?.replace(/^Bearer /i, "") ?? "";
  const verification = await jwtVerify(accessToken, await getSigningKey(context), {
    algorithms: ["HS256"],
    currentDate: context.getCurrentTime(),
  }).catch(() => undefined);

  const user = verification?.payload.sub && findUserById(context, verification.payload.sub);
  if (!user) throw new ApplicationError("unauthorized", "Authorization must hold a valid, unexpired Bearer token");
  return user;
}
