import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../composition/ServerContext";
import type { Email } from "../../ports/SendEmail";
import { getInboxQuestion, type InboxQuestion } from "./inboxQueries";
import { findRetriedReply, insertReply } from "./replyQueries";
import type { CoachReplyInput, Reply } from "./schemas";

export interface CoachReplyResult {
  reply: Reply;
  /** `skipped` means that the reply was already stored. The reply is kept when the email has `failed`. */
  emailStatus: "sent" | "failed" | "skipped";
}

function createAnswerEmail({ athleteEmail, subject }: InboxQuestion, reply: Reply): Email {
  const singleLineSubject = subject.replace(/[\s\p{Cc}]+/gu, " ");
  return {
    to: athleteEmail,
    subject: `A coach answered: ${singleLineSubject}`,
    text: [
      `A coach answered your question “${singleLineSubject}”:`,
      reply.body,
      "To follow up, open Ask in the OnLevel app. Replies to this email do not reach the thread.",
    ].join("\n\n"),
  };
}

/** Stores the reply, then emails it to the athlete. Throws `not_found`, `thread_closed` or `conflict`. */
export async function replyAsCoach(
  context: ServerContext,
  { questionId, id = randomUUID(), body }: CoachReplyInput & { questionId: string },
): Promise<CoachReplyResult> {
  const question = getInboxQuestion(context, questionId);
  const newReply = { id, questionId, body, fromCoach: true };
  const retriedReply = findRetriedReply(context, newReply);
  if (retriedReply) return { reply: retriedReply, emailStatus: "skipped" };

  const reply = context.database.transaction(insertReply).immediate(context, newReply);
  try {
    await context.sendEmail(createAnswerEmail(question, reply));
    return { reply, emailStatus: "sent" };
  } catch (error) {
    context.logger.error({ err: error, questionId }, "Failed to email a coach's reply");
    return { reply, emailStatus: "failed" };
  }
}
