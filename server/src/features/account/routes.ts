import type { RequestHandler } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { defineUserRoute, type Route } from "../../http/defineRoute";
import { deleteAccount } from "./deleteAccount";
import { isDeletedUserToken } from "./isDeletedUserToken";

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
];
