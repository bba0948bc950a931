import { z } from "zod";
import { createIpRateLimiter } from "../../http/createIpRateLimiter";
import { definePublicRoute, defineUserRoute, type Route } from "../../http/defineRoute";
import { consumeSignInCode } from "./consumeSignInCode";
import {
  displayNameSchema,
  emailSchema,
  sessionSchema,
  signInCodeSchema,
  tokenPairSchema,
  userSchema,
} from "./schemas";
import { sendSignInCode } from "./sendSignInCode";
import { createSession, refreshSession, revokeSession } from "./sessions";
import { updateDisplayName } from "./userQueries";

// A dropzone shares one IP address: these allow 100 people three codes and six attempts each in ten minutes.
const MAX_CODE_REQUESTS_PER_IP = 300;
const MAX_VERIFICATIONS_PER_IP = 600;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const authRoutes: Route[] = [
  definePublicRoute({
    method: "post",
    path: "/auth/request-code",
    summary: "Emails a six-digit code that is valid for ten minutes and replaces the previous one.",
    body: z.object({ email: emailSchema }),
    errorCodes: ["rate_limited", "email_unavailable"],
    createMiddleware: () => [createIpRateLimiter(MAX_CODE_REQUESTS_PER_IP)],
    handle: (context, { body }) => sendSignInCode(context, { email: body.email, purpose: "app" }),
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/verify",
    summary:
      "Exchanges a code for a session, creating the account on first use. The fifth wrong attempt ends the code.",
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: sessionSchema,
    errorCodes: ["invalid_code", "expired_code", "too_many_attempts", "rate_limited"],
    createMiddleware: () => [createIpRateLimiter(MAX_VERIFICATIONS_PER_IP)],
    handle: (context, { body }) => {
      consumeSignInCode(context, { ...body, purpose: "app" });
      return createSession(context, body.email);
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/refresh",
    summary: "Rotates the refresh token. The old token works until its successor has been used.",
    body: refreshTokenBodySchema,
    response: tokenPairSchema,
    errorCodes: ["invalid_refresh_token"],
    handle: (context, { body }) => refreshSession(context, body.refreshToken),
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/sign-out",
    summary: "Revokes every refresh token of the session. An unknown token also answers 204.",
    body: refreshTokenBodySchema,
    handle: (context, { body }) => revokeSession(context, body.refreshToken),
  }),
  defineUserRoute({
    method: "get",
    path: "/me",
    summary: "Returns the signed-in user.",
    response: userSchema,
    handle: (_context, { user }) => user,
  }),
  defineUserRoute({
    method: "patch",
    path: "/me",
    summary: "Sets the display name. An empty string or null clears it.",
    body: z.object({ displayName: displayNameSchema.nullable() }),
    response: userSchema,
    handle: (context, { user, body }) => {
      const displayName = body.displayName || null;
      updateDisplayName(context, user.id, displayName);
      return { ...user, displayName };
    },
  }),
];
