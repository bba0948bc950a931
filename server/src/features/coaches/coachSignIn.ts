import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import type { SendEmail } from "../../ports/SendEmail";
import { consumeSignInCode } from "../auth/consumeSignInCode";
import { sendSignInCode } from "../auth/sendSignInCode";
import { isCoach } from "./coachQueries";
import { createCoachSession } from "./coachSessions";

/**
 * Stores a code for any address but emails it only to a coach, and does not wait for the mail server. The limits, the
 * errors and the response time are therefore the same for every address, and do not reveal who is a coach.
 */
export function requestCoachCode(context: ServerContext, email: string): Promise<void> {
  const sendEmail: SendEmail = async (message) => {
    if (!isCoach(context, email)) return;
    context.sendEmail(message).catch((err: unknown) => context.logger.error({ err }, "Failed to email a console code"));
  };
  return sendSignInCode({ ...context, sendEmail }, { email, purpose: "console" });
}

/** Returns a session token, or throws as `consumeSignInCode` does. */
export function signInCoach(context: ServerContext, { email, code }: { email: string; code: string }): string {
  consumeSignInCode(context, { email, code, purpose: "console" });
  if (!isCoach(context, email)) throw new ApplicationError("invalid_code", "email does not belong to a coach");
  return createCoachSession(context, email);
}
