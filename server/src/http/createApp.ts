import express, { type Express } from "express";
import helmet from "helmet";
import { createAdminRouter } from "../admin/createAdminRouter";
import type { ServerContext } from "../composition/ServerContext";
import { ApplicationError } from "../errors";
import { createFileRouter } from "../features/media/createFileRouter";
import { apiRoutes } from "./apiRoutes";
import { createErrorHandler } from "./createErrorHandler";
import { createRequestLogger } from "./createRequestLogger";

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set("trust proxy", context.trustedProxyCount);
  app.set("etag", false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  app.use(createFileRouter(context));
  app.use(createAdminRouter(context));

  app.use((_request, response, next) => {
    // Android's HTTP client keeps a disk cache, which would outlive a sign-out.
    response.set("Cache-Control", "no-store");
    next();
  });
  app.use(express.json({ limit: "64kb" }));
  for (const { contract, createHandlers } of apiRoutes) {
    app[contract.method](contract.path.replace(/\{(\w+)\}/g, ":$1"), ...createHandlers(context));
  }

  app.use((request) => {
    throw new ApplicationError("not_found", `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
