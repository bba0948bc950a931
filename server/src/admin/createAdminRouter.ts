import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import cookieParser from "cookie-parser";
import express, { Router } from "express";
import helmet from "helmet";
import type { ServerContext } from "../composition/ServerContext";
import { ApplicationError } from "../errors";
import { createEventRouter } from "./events/createEventRouter";
import { createInboxRouter } from "./inbox/createInboxRouter";
import { createItemRouter } from "./library/createItemRouter";
import { createLibraryRouter } from "./library/createLibraryRouter";
import { createPictureRouter } from "./library/createPictureRouter";
import { createRemovalRouter } from "./library/createRemovalRouter";
import { createMemberRouter } from "./members/createMemberRouter";
import { createNewsRouter } from "./news/createNewsRouter";
import { createPageErrorHandler } from "./pages/createPageErrorHandler";
import { createSignInRouter, createSignOutRouter } from "./session/signInRouters";
import { requireCsrfToken } from "./session/csrf";
import { loadSession, requireCoach } from "./session/sessionCookie";
import { createUploadRouter } from "./uploads/createUploadRouter";

const PUBLIC_DIRECTORY = join(import.meta.dirname, "public");
const FONT_PACKAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve("@fontsource-variable/inter"));

/** Replaces helmet's default policy, whose `upgrade-insecure-requests` breaks plain HTTP on a local network. */
const CSP_DIRECTIVES = {
  "default-src": ["'self'"],
  "object-src": ["'none'"],
  "base-uri": ["'none'"],
  "form-action": ["'self'"],
  "frame-ancestors": ["'none'"],
};

/** The coach console. Its routes spell out `/admin`, so that the request log tells them from the API's. */
export function createAdminRouter(context: ServerContext): Router {
  const router = Router();
  router.use("/admin", helmet.contentSecurityPolicy({ useDefaults: false, directives: CSP_DIRECTIVES }));
  router.use("/admin/assets/inter", express.static(FONT_PACKAGE_DIRECTORY, { maxAge: "30d" }));
  router.use("/admin/assets", express.static(PUBLIC_DIRECTORY));

  router.use("/admin", cookieParser(), loadSession(context));
  router.use("/admin/sign-in", express.urlencoded({ limit: "4kb" }), requireCsrfToken);
  router.use(createSignInRouter(context));

  // The largest form is a chart of 40 by 40 cells.
  const parseForm = express.urlencoded({ extended: true, limit: "2mb", parameterLimit: 3000 });
  router.use("/admin", requireCoach(context), parseForm, requireCsrfToken);
  router.get("/admin", (_request, response) => response.redirect("/admin/inbox"));
  router.use(
    createSignOutRouter(context),
    createInboxRouter(context),
    createLibraryRouter(context),
    createItemRouter(context),
    createRemovalRouter(context),
    createPictureRouter(context),
    createUploadRouter(context),
    createNewsRouter(context),
    createEventRouter(context),
    createMemberRouter(context),
  );

  router.use("/admin", (request) => {
    throw new ApplicationError("not_found", `No console page matches ${request.method} ${request.path}`);
  });
  router.use("/admin", createPageErrorHandler(context));
  return router;
}
