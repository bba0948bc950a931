import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { findUserById } from "../auth/userQueries";
import { assertBelowDailyLimit, QUESTION_LIMIT } from "./dailyLimits";
import { encodePhoto } from "./encodePhoto";
import { deletePhoto, storePhoto } from "./photoFiles";
import { findPhotoOwnerId, findQuestion, getOwnQuestion, insertQuestion, listQuestionTimes } from "./questionQueries";
import type { Question, QuestionInput } from "./schemas";

/** Returns false for a retry, true for a question that can be stored, and otherwise throws the refusal. */
function shouldInsertQuestion(context: ServerContext, { id, userId }: { id: string; userId: string }): boolean {
  if (!findUserById(context, userId)) throw new ApplicationError("unauthorized", "The account has been deleted");
  const storedQuestion = findQuestion(context, id);
  if (storedQuestion?.userId === userId) return false;
  if (storedQuestion) throw new ApplicationError("conflict", `id "${id}" is not available; send a new UUID`);

  const sentTimes = listQuestionTimes(context, userId, QUESTION_LIMIT.maxCount);
  assertBelowDailyLimit(QUESTION_LIMIT, sentTimes, context.getCurrentTime());
  return true;
}

/** Stores a question once: a retry with the same `id` returns the stored one, even at the daily limit. */
export async function createQuestion(
  context: ServerContext,
  { photo, ...input }: QuestionInput & { userId: string },
): Promise<Question> {
  const photoKey =
    photo && shouldInsertQuestion(context, input) ? await storePhoto(context, await encodePhoto(photo)) : null;

  // Other requests run while the photo is encoded, so only the check inside the transaction decides.
  const saveQuestion = context.database.transaction(() => {
    if (shouldInsertQuestion(context, input)) insertQuestion(context, { ...input, photoKey });
    return getOwnQuestion(context, input.userId, input.id);
  });
  try {
    return saveQuestion.immediate();
  } finally {
    if (photoKey && !findPhotoOwnerId(context, photoKey)) deletePhoto(context, photoKey);
  }
}
