import { randomInt } from "node:crypto";
import { subMilliseconds } from "date-fns/subMilliseconds";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import type { Email } from "../../ports/SendEmail";
import { deleteCodesCreatedBefore, deleteSignInCode, insertSignInCode, listSignInCodes } from "./signInCodeQueries";
import {
  calculateRequestDelaySec,
  CODE_LIFETIME_MINUTES,
  CODE_RETENTION_MS,
  hashCode,
  hashRecipient,
  type CodeRecipient,
} from "./signInCodeRules";

const PRODUCT_NAME_BY_PURPOSE = { app: "OnLevel", console: "OnLevel coach console" };

/** Emails a new code, which replaces the recipient's previous one. Throws `rate_limited` or `email_unavailable`. */
export async function sendSignInCode(context: ServerContext, recipient: CodeRecipient): Promise<void> {
  const currentTime = context.getCurrentTime();
  deleteCodesCreatedBefore(context, subMilliseconds(currentTime, CODE_RETENTION_MS));

  const recipientHash = hashRecipient(context.authSecret, recipient);
  const retryAfterSec = calculateRequestDelaySec(listSignInCodes(context, recipientHash), currentTime);
  if (retryAfterSec > 0) {
    throw new ApplicationError("rate_limited", `Too many codes for this email; retry in ${retryAfterSec} s`, {
      retryAfterSec,
    });
  }

  // The row is stored before the email is sent, so that concurrent requests count against the limit.
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const codeId = insertSignInCode(context, recipientHash, hashCode(context.authSecret, recipientHash, code));
  try {
    await context.sendEmail(createCodeEmail(recipient, code));
  } catch (cause) {
    deleteSignInCode(context, codeId);
    throw new ApplicationError("email_unavailable", "The mail server did not accept the sign-in code", { cause });
  }
}

function createCodeEmail({ email, purpose }: CodeRecipient, code: string): Email {
  const productName = PRODUCT_NAME_BY_PURPOSE[purpose];
  return {
    to: email,
    subject: `${code} is your ${productName} sign-in code`,
    text: [
      `Your ${productName} sign-in code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you did not ask for it, you can ignore this email.",
    ].join("\n\n"),
  };
}
