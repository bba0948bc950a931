import type { ServerContext } from "../../composition/ServerContext";
import { assertBelowDailyLimit, FOLLOW_UP_LIMIT } from "./dailyLimits";
import { getOwnQuestion } from "./questionQueries";
import { findRetriedReply, insertReply, listFollowUpTimes } from "./replyQueries";
import type { FollowUpInput, Reply } from "./schemas";

/** Adds the athlete's message to their thread. A retry returns the stored one, even after the thread was closed. */
export function addFollowUp(
  context: ServerContext,
  { userId, ...input }: FollowUpInput & { userId: string; questionId: string },
): Reply {
  const reply = { ...input, fromCoach: false };
  const saveFollowUp = context.database.transaction(() => {
    const { status } = getOwnQuestion(context, userId, input.questionId);
    const retriedReply = findRetriedReply(context, reply);
    if (retriedReply) return retriedReply;

    // A closed thread is refused for good by `insertReply`, not with a time to retry.
    if (status !== "closed") {
      const sentTimes = listFollowUpTimes(context, userId, FOLLOW_UP_LIMIT.maxCount);
      assertBelowDailyLimit(FOLLOW_UP_LIMIT, sentTimes, context.getCurrentTime());
    }
    return insertReply(context, reply);
  });
  return saveFollowUp.immediate();
}
