import { StorageError } from "../services/storage/StorageError";
import { ApiError, type ApiErrorCode } from "./ApiError";

const DEFAULT_MESSAGE = "Something went wrong. Please try again.";

const MESSAGE_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  unreachable: "Can't reach OnLevel. Check your signal and try again.",
  invalid_code: "That code isn't right. Try again.",
  expired_code: "That code has expired. Ask for a new one.",
  too_many_attempts: "Too many wrong codes. Ask for a new one.",
  rate_limited: "Too many tries. Wait a few minutes and try again.",
  email_unavailable: "We couldn't send the email. Try again in a minute.",
  subscription_required: "This needs a subscription.",
  not_found: "This is no longer available.",
  invalid_photo: "That photo couldn't be read. Choose another one.",
  payload_too_large: "That is too large to send.",
  question_limit_reached: "You can send 5 questions a day.",
  thread_closed: "The coaches have closed this thread.",
  invalid_purchase: "The store couldn't confirm this purchase.",
  purchase_owned_by_another_user:
    "This purchase belongs to another OnLevel account. Sign in with that account to use it.",
  billing_unavailable: "The store can't be reached right now. Try again later.",
};

/** Puts an error into the user's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return MESSAGE_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
  if (!(error instanceof StorageError)) return DEFAULT_MESSAGE;
  return error.operation === "write"
    ? "Couldn't save to this phone. Free up some storage and try again."
    : "Your saved data couldn't be read. Nothing has been deleted. Try again.";
}
