export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  expired_code: 400,
  invalid_photo: 400,
  invalid_purchase: 400,
  unauthorized: 401,
  invalid_refresh_token: 401,
  forbidden: 403,
  subscription_required: 403,
  invalid_signature: 403,
  expired_signature: 403,
  not_found: 404,
  conflict: 409,
  thread_closed: 409,
  purchase_owned_by_another_user: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  too_many_attempts: 429,
  rate_limited: 429,
  question_limit_reached: 429,
  internal_error: 500,
  email_unavailable: 503,
  billing_unavailable: 503,
  storage_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** An expected failure. Routes answer it as `{code, message}`; the CLI and the console show its message. */
export class ApplicationError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, options: { retryAfterSec?: number; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.name = "ApplicationError";
    this.code = code;
    this.retryAfterSec = options.retryAfterSec;
  }
}
