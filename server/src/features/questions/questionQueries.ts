import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { ApplicationError } from "../../errors";
import type { Question, QuestionInput } from "./schemas";

const PREVIEW_LENGTH = 160;

export const QUESTION_COLUMNS = `
  questions.id, user_id AS userId, subject, questions.body, photo_key AS photoKey, questions.status,
  item_id AS itemId, video_time_sec AS videoTimeSec, discipline, formation_code AS formationCode,
  questions.created_at AS createdAt, last_activity_at AS lastActivityAt,
  (SELECT max(created_at) FROM replies WHERE question_id = questions.id AND is_from_coach) AS lastCoachReplyAt,
  replace(substr(coalesce(
    (SELECT body FROM replies WHERE question_id = questions.id ORDER BY sequence_number DESC LIMIT 1), questions.body
  ), 1, ${PREVIEW_LENGTH}), char(10), ' ') AS preview`;

export function findQuestion({ database }: ServerContext, questionId: string): Question | undefined {
  return getStatement<Question>(database, `SELECT ${QUESTION_COLUMNS} FROM questions WHERE id = ?`).get(questionId);
}

export function createQuestionNotFoundError(questionId: string): ApplicationError {
  return new ApplicationError("not_found", `No question has id "${questionId}"`);
}

/** Throws the same `not_found` for another user's question as for an unknown id. */
export function getOwnQuestion(context: ServerContext, userId: string, questionId: string): Question {
  const question = findQuestion(context, questionId);
  if (question?.userId !== userId) throw createQuestionNotFoundError(questionId);
  return question;
}

/** The most recently active first. */
export function listUserQuestions({ database }: ServerContext, userId: string): Question[] {
  return getStatement<Question>(
    database,
    `SELECT ${QUESTION_COLUMNS} FROM questions WHERE user_id = ? ORDER BY last_activity_at DESC, rowid DESC`,
  ).all(userId);
}

/** Newest first. */
export function listQuestionTimes({ database }: ServerContext, userId: string, limit: number): string[] {
  const sql = "SELECT created_at FROM questions WHERE user_id = ? ORDER BY created_at DESC LIMIT ?";
  return getStatement<string>(database, sql).pluck().all(userId, limit);
}

export function insertQuestion(
  { database, getCurrentTime }: ServerContext,
  question: Omit<QuestionInput, "photo"> & { userId: string; photoKey: string | null },
): void {
  const { itemId = null, videoTimeSec = null, discipline = null, formationCode = null } = question;
  getStatement(
    database,
    `INSERT INTO questions (id, user_id, subject, body, photo_key, status, item_id, video_time_sec, discipline,
       formation_code, created_at, last_activity_at)
     VALUES (@id, @userId, @subject, @body, @photoKey, 'sent', @itemId, @videoTimeSec, @discipline,
       @formationCode, @createdAt, @createdAt)`,
  ).run({ ...question, itemId, videoTimeSec, discipline, formationCode, createdAt: getCurrentTime().toISOString() });
}

/** Ends the thread: neither the athlete nor a coach can add to it. */
export function closeQuestion({ database }: ServerContext, questionId: string): void {
  const { changes } = getStatement(database, "UPDATE questions SET status = 'closed' WHERE id = ?").run(questionId);
  if (changes === 0) throw createQuestionNotFoundError(questionId);
}

export function findPhotoOwnerId({ database }: ServerContext, photoKey: string): string | undefined {
  return getStatement<string>(database, "SELECT user_id FROM questions WHERE photo_key = ?").pluck().get(photoKey);
}

export function listUserPhotoKeys({ database }: ServerContext, userId: string): string[] {
  const sql = "SELECT photo_key FROM questions WHERE user_id = ? AND photo_key IS NOT NULL";
  return getStatement<string>(database, sql).pluck().all(userId);
}
