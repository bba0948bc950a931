import { timingSafeEqual } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { deleteRecipientCodes, listSignInCodes, recordFailedAttempt } from "./signInCodeQueries";
import {
  calculateRequestDelaySec,
  CODE_LIFETIME_MINUTES,
  hashCode,
  hashRecipient,
  MAX_FAILED_ATTEMPTS,
  type CodeRecipient,
} from "./signInCodeRules";

/**
 * Accepts the recipient's newest code once, or throws `expired_code`, `invalid_code` or `too_many_attempts`.
 * Call it outside a transaction: the throw would roll back the failed-attempt count.
 */
export function consumeSignInCode(context: ServerContext, input: CodeRecipient & { code: string }): void {
  const currentTime = context.getCurrentTime();
  const recipientHash = hashRecipient(context.authSecret, input);
  const storedCodes = listSignInCodes(context, recipientHash);
  const [newestCode] = storedCodes;
  if (!newestCode || addMinutes(newestCode.createdAt, CODE_LIFETIME_MINUTES) <= currentTime) {
    throw new ApplicationError("expired_code", "No unexpired code exists for this email; request a new code");
  }

  const remainingAttemptCount = MAX_FAILED_ATTEMPTS - newestCode.failedAttemptCount;
  if (remainingAttemptCount > 0) {
    if (timingSafeEqual(newestCode.codeHash, hashCode(context.authSecret, recipientHash, input.code))) {
      deleteRecipientCodes(context, recipientHash);
      return;
    }
    recordFailedAttempt(context, newestCode.id);
  }

  if (remainingAttemptCount > 1) throw new ApplicationError("invalid_code", "code does not match the newest code sent");
  throw new ApplicationError("too_many_attempts", `${MAX_FAILED_ATTEMPTS} attempts failed; request a new code`, {
    retryAfterSec: Math.max(1, calculateRequestDelaySec(storedCodes, currentTime)),
  });
}
