import type { CookieOptions, Request, RequestHandler, Response } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { authenticateCoach, generateSessionToken, SESSION_LIFETIME_MS } from "../../features/coaches/coachSessions";
import { countQuestions } from "../../features/questions/inboxQueries";
import { createCsrfToken } from "./csrf";

function getCookieSettings({ publicUrl }: ServerContext): { name: string; options: CookieOptions } {
  const secure = publicUrl?.startsWith("https:") ?? false;
  return {
    // Browsers accept a `__Host-` cookie only from this exact host, so a sibling subdomain cannot plant a session.
    name: secure ? "__Host-onlevel_console" : "onlevel_console",
    options: { httpOnly: true, sameSite: "lax", secure, maxAge: SESSION_LIFETIME_MS },
  };
}

export function readSessionToken(context: ServerContext, request: Request): string | undefined {
  const token: unknown = request.cookies[getCookieSettings(context).name];
  return typeof token === "string" && token !== "" ? token : undefined;
}

export function writeSessionToken(context: ServerContext, response: Response, token: string): void {
  const { name, options } = getCookieSettings(context);
  response.cookie(name, token, options);
}

/**
 * Sets `coachEmail` and `csrfToken` in `response.locals`. A visitor gets a token that names no session, so that the
 * sign-in forms have CSRF protection too; signing in replaces it.
 */
export function loadSession(context: ServerContext): RequestHandler {
  return (request, response, next) => {
    const token = readSessionToken(context, request) ?? generateSessionToken();
    // A cross-site POST arrives without the cookie, and must not overwrite it.
    if (request.method === "GET") writeSessionToken(context, response, token);
    response.set("Cache-Control", "no-store");
    response.locals.coachEmail = authenticateCoach(context, token);
    response.locals.csrfToken = createCsrfToken(context, token);
    next();
  };
}

export function requireCoach(context: ServerContext): RequestHandler {
  return (request, response, next) => {
    if (response.locals.coachEmail) {
      response.locals.unansweredCount = countQuestions(context, "sent");
      return next();
    }
    if (request.method === "GET" && !request.xhr) return response.redirect("/admin/sign-in");
    throw new ApplicationError("unauthorized", "The request has no coach session");
  };
}
