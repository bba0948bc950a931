import type { ErrorRequestHandler } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { STATUS_BY_ERROR_CODE, type ErrorCode } from "../../errors";
import { toApplicationError } from "../../http/createErrorHandler";
import { renderPage } from "./renderPage";

const DEFAULT_DESCRIPTION = { heading: "That did not work", advice: "Go back and try again." };

const DESCRIPTION_BY_ERROR_CODE: Partial<Record<ErrorCode, typeof DEFAULT_DESCRIPTION>> = {
  not_found: { heading: "This is no longer here", advice: "It may have been deleted, or the link is wrong." },
  unauthorized: {
    heading: "You have been signed out",
    advice: "Nothing was changed. Go back and copy anything you typed, then sign in again.",
  },
  forbidden: {
    heading: "This page is out of date",
    advice: "Nothing was changed. Go back, copy anything you typed and reload the page. Cookies must be allowed.",
  },
  rate_limited: { heading: "Too many attempts", advice: "Wait ten minutes, then try again." },
  payload_too_large: { heading: "That is too much to save", advice: "Go back and shorten it." },
  storage_unavailable: {
    heading: "The server's disk is full",
    advice: "Tell whoever runs the server, then try again.",
  },
};

/** Shows a failure as a page. A script's request gets the API's JSON error from the next handler. */
export function createPageErrorHandler({ logger }: ServerContext): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (request.xhr || response.headersSent) return next(error);
    const { code, message, cause } = toApplicationError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    response.locals.errorCode = code;
    if (status >= 500) logger.error({ err: cause, code }, message);
    renderPage(response.status(status).type("html"), "error", DESCRIPTION_BY_ERROR_CODE[code] ?? DEFAULT_DESCRIPTION);
  };
}
