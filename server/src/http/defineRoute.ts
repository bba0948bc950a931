import type { Request, RequestHandler } from "express";
import type { z } from "zod";
import type { ServerContext } from "../composition/ServerContext";
import type { ErrorCode } from "../errors";
import { authenticateUser } from "../features/auth/accessTokens";
import type { User } from "../features/auth/schemas";
import { parseInput } from "./parseInput";
import { sendCompressedJson } from "./sendCompressedJson";

/** The part of a route that `openapi.json` describes. */
export interface RouteContract<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI form, such as `/media/{key}`. */
  path: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Defaults to JSON. A multipart route parses its body in `createMiddleware`. */
  bodyMediaType?: "application/json" | "multipart/form-data";
  /** A route without a response schema answers 204. */
  response?: z.ZodType<Result>;
  errorCodes?: ErrorCode[];
}

export interface Route {
  contract: RouteContract;
  requiresUser: boolean;
  createHandlers: (context: ServerContext) => RequestHandler[];
}

interface RouteDefinition<Params, Query, Body, Result, RouteUser> extends RouteContract<Params, Query, Body, Result> {
  /** Runs after authentication and before validation. */
  createMiddleware?: (context: ServerContext) => RequestHandler[];
  handle: (
    context: ServerContext,
    input: { params: Params; query: Query; body: Body; user: RouteUser; request: Request },
  ) => NoInfer<Result> | Promise<NoInfer<Result>>;
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, undefined>,
): Route {
  return {
    contract: definition,
    requiresUser: false,
    createHandlers: (context) => createHandlers(context, definition),
  };
}

export function defineUserRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, User>,
): Route {
  return {
    contract: definition,
    requiresUser: true,
    createHandlers: (context) => [requireUser(context), ...createHandlers(context, definition)],
  };
}

/** Puts the signed-in user in `response.locals.user`, or answers `unauthorized`. */
function requireUser(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    response.locals.user = await authenticateUser(context, request.headers.authorization);
    next();
  };
}

function createHandlers<Params, Query, Body, Result, RouteUser>(
  context: ServerContext,
  {
    params,
    query,
    body,
    createMiddleware,
    handle,
    ...contract
  }: RouteDefinition<Params, Query, Body, Result, RouteUser>,
): RequestHandler[] {
  const respond: RequestHandler = async (request, response) => {
    const result = await handle(context, {
      params: (params && parseInput<Params>(params, request.params, "params")) as Params,
      query: (query && parseInput<Query>(query, request.query, "query")) as Query,
      body: (body && parseInput(body, request.body, "body")) as Body,
      user: response.locals.user as RouteUser,
      request,
    });
    if (contract.response) await sendCompressedJson(request, response, result);
    else response.status(204).end();
  };
  return [...(createMiddleware?.(context) ?? []), respond];
}
