import { compactVerify, decodeJwt } from "jose";
import type { ServerContext } from "../../composition/ServerContext";
import { deriveKey } from "../../deriveKey";
import { findUserById } from "../auth/userQueries";

/** True for a token that this server signed for a user who no longer exists. Its expiry does not matter. */
export async function isDeletedUserToken(context: ServerContext, authorization: string | undefined): Promise<boolean> {
  const accessToken = authorization?.replace(/^Bearer /i, "") ?? "";
  const signingKey = deriveKey(context.authSecret, "access-token");
  const verification = await compactVerify(accessToken, signingKey, { algorithms: ["HS256"] }).catch(() => undefined);
  const userId = verification && decodeJwt(accessToken).sub;
  return userId !== undefined && !findUserById(context, userId);
}
