import { createHmac, timingSafeEqual } from "node:crypto";
import type { NextFunction, Request, Response } from "express";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { deriveKey } from "../../deriveKey";
import { ApplicationError } from "../../errors";

/** Bound to the session cookie, which another site can neither read nor turn into this token. */
export function createCsrfToken({ authSecret }: ServerContext, sessionToken: string): string {
  return createHmac("sha256", deriveKey(authSecret, "console-csrf")).update(sessionToken).digest("base64url");
}

/** Refuses a change unless it carries the page's token: forms in the `csrfToken` field, scripts in a header. */
export function requireCsrfToken(request: Request, response: Response, next: NextFunction): void {
  if (request.method === "GET" || request.method === "HEAD") return next();
  const received = Buffer.from(
    z
      .string()
      .catch("")
      .parse(request.get("X-CSRF-Token") ?? request.body?.csrfToken),
  );
  const expected = Buffer.from(response.locals.csrfToken);
  if (received.length !== expected.length || !timingSafeEqual(received, expected)) {
    throw new ApplicationError("forbidden", "csrfToken is missing or belongs to another session");
  }
  next();
}
