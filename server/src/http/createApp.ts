import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { createAdminRouter } from "../admin/createAdminRouter";
import type { ServerContext } from "../composition/ServerContext";
import { ApplicationError } from "../errors";
import { addFileRoutes } from "../features/media/addFileRoutes";
import { apiRoutes } from "./apiRoutes";
import { createErrorHandler } from "./createErrorHandler";
import { createRequestLogger } from "./createRequestLogger";

/** Android's HTTP client keeps a disk cache, which would outlive a sign-out. */
const preventCaching: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

export function createApp(context: ServerContext): Express {
  const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } });
  const apiMiddleware = [setSecurityHeaders, preventCaching, express.json({ limit: "64kb" })];

  const app = express();
  app.set("trust proxy", context.trustedProxyCount);
  app.set("etag", false);
  app.disable("x-powered-by");
  app.use(createRequestLogger(context.logger));

  // Files and the API are routes of the app itself, because passing through a router costs a turn of the event loop.
  addFileRoutes(app, context);
  for (const { contract, createHandlers } of apiRoutes) {
    app[contract.method](contract.path.replace(/\{(\w+)\}/g, ":$1"), ...apiMiddleware, ...createHandlers(context));
  }
  app.use(setSecurityHeaders, createAdminRouter(context));

  app.use(preventCaching, (request) => {
    throw new ApplicationError("not_found", `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
