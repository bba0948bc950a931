import type { RequestHandler } from "express";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { createIpRateLimiter } from "../../http/createIpRateLimiter";
import { definePublicRoute, defineUserRoute, type Route } from "../../http/defineRoute";
import { isDeletedUserToken } from "../auth/accessTokens";
import { findUserById } from "../auth/userQueries";
import { deleteAccount } from "./deleteAccount";

const MAX_DELETION_CHECKS_PER_IP = 300;

/** A retry after a lost reply is confirmed. A 401 would sign the user out with their data still on the phone. */
function confirmEarlierDeletion(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    if (await isDeletedUserToken(context, request.headers.authorization)) response.status(204).end();
    else next();
  };
}

const deleteAccountRoute = defineUserRoute({
  method: "delete",
  path: "/me",
  summary: "Deletes the user and all of their data. A retry also answers 204, even after the access token has expired.",
  handle: (context, { user }) => deleteAccount(context, user),
});

export const accountRoutes: Route[] = [
  {
    ...deleteAccountRoute,
    createHandlers: (context) => [confirmEarlierDeletion(context), ...deleteAccountRoute.createHandlers(context)],
  },
  // Public, because the phone asks after the deletion has ended its session. A user's id is a random UUID.
  definePublicRoute({
    method: "get",
    path: "/account-deletions/{userId}",
    summary: "Tells a phone that lost the reply to its `DELETE /me` whether the user is gone. It changes nothing.",
    params: z.object({ userId: z.uuid() }),
    response: z.object({ isDeleted: z.boolean() }),
    errorCodes: ["rate_limited"],
    createMiddleware: () => [createIpRateLimiter(MAX_DELETION_CHECKS_PER_IP)],
    handle: (context, { params }) => ({ isDeleted: !findUserById(context, params.userId) }),
  }),
];
