import { jwtVerify, SignJWT } from "jose";
import type { ServerContext } from "../../composition/ServerContext";
import { deriveKey } from "../../deriveKey";
import { ApplicationError } from "../../errors";
import type { User } from "./schemas";
import { findUserById } from "./userQueries";

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

export function createAccessToken({ authSecret, getCurrentTime }: ServerContext, userId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(userId)
    .setExpirationTime(new Date(getCurrentTime().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(deriveKey(authSecret, "access-token"));
}

/** Reads the user on every call, so that a deleted user's tokens stop working at once. */
export async function authenticateUser(context: ServerContext, authorization: string | undefined): Promise<User> {
  const accessToken = authorization?.replace(/^Bearer /i, "") ?? "";
  const verification = await jwtVerify(accessToken, deriveKey(context.authSecret, "access-token"), {
    algorithms: ["HS256"],
    currentDate: context.getCurrentTime(),
  }).catch(() => undefined);

  const user = verification?.payload.sub && findUserById(context, verification.payload.sub);
  if (!user) throw new ApplicationError("unauthorized", "Authorization must hold a valid, unexpired Bearer token");
  return user;
}
