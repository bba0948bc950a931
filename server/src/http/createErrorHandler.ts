import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { ApplicationError, STATUS_BY_ERROR_CODE, type ErrorCode } from "../errors";

const ERROR_CODE_BY_CLIENT_STATUS: Record<number, ErrorCode> = {
  404: "not_found",
  413: "payload_too_large",
  415: "unsupported_media_type",
  416: "range_not_satisfiable",
};

/** Express and its body parser report a bad request as an Error with a 4xx `status`. */
export function toApplicationError(error: unknown): ApplicationError {
  if (error instanceof ApplicationError) return error;
  if (error instanceof Error && "status" in error && typeof error.status === "number" && error.status < 500) {
    return new ApplicationError(ERROR_CODE_BY_CLIENT_STATUS[error.status] ?? "invalid_request", error.message);
  }
  if (error instanceof Error && "code" in error && ["ENOSPC", "SQLITE_FULL"].includes(String(error.code))) {
    return new ApplicationError("storage_unavailable", "The data directory has no free space", { cause: error });
  }
  return new ApplicationError("internal_error", "The server failed to handle the request", { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message, retryAfterSec, cause } = toApplicationError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    response.locals.errorCode = code;
    if (status >= 500) logger.error({ err: cause, code }, message);
    if (response.headersSent) return void response.destroy();
    if (retryAfterSec !== undefined) response.set("Retry-After", String(retryAfterSec));
    response.status(status).type("json").json({ code, message });
  };
}
