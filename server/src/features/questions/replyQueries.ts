import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { ApplicationError } from "../../errors";
import type { Reply } from "./schemas";

type ReplyRow = Omit<Reply, "fromCoach"> & { fromCoach: 0 | 1 };
type NewReply = Omit<Reply, "createdAt">;

const REPLY_COLUMNS = "id, question_id AS questionId, is_from_coach AS fromCoach, body, created_at AS createdAt";

function toReply(row: ReplyRow): Reply {
  return { ...row, fromCoach: row.fromCoach === 1 };
}

/** Oldest first. */
export function listReplies({ database }: ServerContext, questionId: string): Reply[] {
  const sql = `SELECT ${REPLY_COLUMNS} FROM replies WHERE question_id = ? ORDER BY sequence_number`;
  return getStatement<ReplyRow>(database, sql).all(questionId).map(toReply);
}

/** Returns the stored reply if `reply` is a retry. Throws `conflict` if its id belongs to another thread or sender. */
export function findRetriedReply({ database }: ServerContext, reply: NewReply): Reply | undefined {
  const row = getStatement<ReplyRow>(database, `SELECT ${REPLY_COLUMNS} FROM replies WHERE id = ?`).get(reply.id);
  if (!row) return undefined;
  const storedReply = toReply(row);
  if (storedReply.questionId === reply.questionId && storedReply.fromCoach === reply.fromCoach) return storedReply;
  throw new ApplicationError("conflict", `id "${reply.id}" is not available; send a new UUID`);
}

/** Adds the reply and sets the thread's status, or throws `thread_closed`. Call it inside a transaction. */
export function insertReply({ database, getCurrentTime }: ServerContext, reply: NewReply): Reply {
  const { id, questionId, fromCoach, body } = reply;
  const createdAt = getCurrentTime().toISOString();
  const { changes } = getStatement(
    database,
    "UPDATE questions SET status = ?, last_activity_at = ? WHERE id = ? AND status <> 'closed'",
  ).run(fromCoach ? "answered" : "sent", createdAt, questionId);
  if (changes === 0) throw new ApplicationError("thread_closed", `Question "${questionId}" is closed`);

  getStatement(
    database,
    "INSERT INTO replies (id, question_id, is_from_coach, body, created_at) VALUES (?, ?, ?, ?, ?)",
  ).run(id, questionId, Number(fromCoach), body, createdAt);
  return { id, questionId, fromCoach, body, createdAt };
}

/** Across all of the user's threads, newest first. */
export function listFollowUpTimes({ database }: ServerContext, userId: string, limit: number): string[] {
  const sql = `SELECT replies.created_at FROM questions JOIN replies ON question_id = questions.id
    WHERE user_id = ? AND NOT is_from_coach ORDER BY replies.created_at DESC LIMIT ?`;
  return getStatement<string>(database, sql).pluck().all(userId, limit);
}
