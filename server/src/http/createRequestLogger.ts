import type { RequestHandler } from "express";
import type { Logger } from "pino";

const PARTIAL_CONTENT_STATUS = 206;

/** Logs the route's pattern, never the URL, headers, body or IP address: those hold credentials and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once("close", () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        code: response.locals.errorCode,
        userId: response.locals.user?.id,
        durationMs: Math.round(performance.now() - startMs),
      };
      // A player requests a new range on every seek.
      const level = response.statusCode === PARTIAL_CONTENT_STATUS ? "debug" : "info";
      logger[level](entry, response.writableFinished ? "request completed" : "request aborted");
    });
    next();
  };
}
