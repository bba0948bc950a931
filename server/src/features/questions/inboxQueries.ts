import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { createQuestionNotFoundError, QUESTION_COLUMNS } from "./questionQueries";
import { listReplies } from "./replyQueries";
import { questionStatusSchema, type Question, type QuestionStatus, type Reply } from "./schemas";

const INBOX_PAGE_SIZE = 25;

/** A question as coaches see it. */
export interface InboxQuestion extends Question {
  athleteEmail: string;
  athleteName: string | null;
  itemTitle: string | null;
}

export interface InboxPage {
  questions: InboxQuestion[];
  pageNumber: number;
  pageCount: number;
  countByStatus: Record<QuestionStatus, number>;
}

const SELECT_INBOX_SQL = `
  SELECT ${QUESTION_COLUMNS},
    (SELECT email FROM users WHERE id = user_id) AS athleteEmail,
    (SELECT display_name FROM users WHERE id = user_id) AS athleteName,
    (SELECT item_json ->> 'title' FROM content_items WHERE id = item_id) AS itemTitle
  FROM questions`;

export function countQuestions({ database }: ServerContext, status: QuestionStatus): number {
  return Number(getStatement(database, "SELECT count(*) FROM questions WHERE status = ?").pluck().get(status));
}

function listByStatus(context: ServerContext, status: QuestionStatus, limit: number, offset: number): InboxQuestion[] {
  const direction = status === "sent" ? "ASC" : "DESC";
  return getStatement<InboxQuestion>(
    context.database,
    `${SELECT_INBOX_SQL} WHERE status = ? ORDER BY last_activity_at ${direction}, rowid ${direction} LIMIT ? OFFSET ?`,
  ).all(status, limit, offset);
}

/**
 * Lists unanswered questions, longest wait first, then answered and closed ones, newest first. `status` keeps only one
 * of these groups. `pageNumber` starts at 1 and is clamped to the pages that exist.
 */
export function listInbox(
  context: ServerContext,
  options: { status?: QuestionStatus; pageNumber?: number } = {},
): InboxPage {
  const countByStatus = {
    sent: countQuestions(context, "sent"),
    answered: countQuestions(context, "answered"),
    closed: countQuestions(context, "closed"),
  };
  const statuses = options.status ? [options.status] : questionStatusSchema.options;
  const questionCount = statuses.reduce((sum, status) => sum + countByStatus[status], 0);
  const pageCount = Math.max(1, Math.ceil(questionCount / INBOX_PAGE_SIZE));
  const pageNumber = Math.min(pageCount, Math.max(1, Math.trunc(options.pageNumber || 1)));

  // One query per status follows the index, where a single query would sort the whole table.
  const questions: InboxQuestion[] = [];
  let offset = (pageNumber - 1) * INBOX_PAGE_SIZE;
  for (const status of statuses) {
    questions.push(...listByStatus(context, status, INBOX_PAGE_SIZE - questions.length, offset));
    offset = Math.max(0, offset - countByStatus[status]);
  }
  return { questions, pageNumber, pageCount, countByStatus };
}

/** Any user's question, so only coaches may receive the result. Throws `not_found`. */
export function getInboxQuestion({ database }: ServerContext, questionId: string): InboxQuestion {
  const question = getStatement<InboxQuestion>(database, `${SELECT_INBOX_SQL} WHERE id = ?`).get(questionId);
  if (!question) throw createQuestionNotFoundError(questionId);
  return question;
}

export function getThread(context: ServerContext, questionId: string): { question: InboxQuestion; replies: Reply[] } {
  return { question: getInboxQuestion(context, questionId), replies: listReplies(context, questionId) };
}
