import type { Schemas } from "./types";

/** `unreachable` is a timeout, a network failure, or an answer that is not the server's, such as a Wi-Fi login page. */
export type ApiErrorCode = Schemas["ErrorResponse"]["code"] | "unreachable";

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | undefined;
  readonly retryAfterSec: number | undefined;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: { status?: number; retryAfterSec?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.name = "ApiError";
    this.code = code;
    this.status = details.status;
    this.retryAfterSec = details.retryAfterSec;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
