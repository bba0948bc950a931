import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";

/** Everything that decides which catalogue a user sees. Equal cursors mean equal catalogues. */
export interface Cursor {
  revisionId: string;
  /** The latest `publishedAt` that had passed. It moves when a scheduled item falls due, which creates no revision. */
  publishedUntilMs: number;
  isEntitled: boolean;
}

const CURSOR_EXPRESSION = /^([0-9a-f]{24})\.(-?\d{1,14})\.([01])$/;

export function formatCursor({ revisionId, publishedUntilMs, isEntitled }: Cursor): string {
  return `${revisionId}.${publishedUntilMs}.${Number(isEntitled)}`;
}

export function parseCursor(text: string): Cursor | undefined {
  const [, revisionId, publishedUntilMs, isEntitled] = CURSOR_EXPRESSION.exec(text) ?? [];
  if (revisionId === undefined) return undefined;
  return { revisionId, publishedUntilMs: Number(publishedUntilMs), isEntitled: isEntitled === "1" };
}

export function getCurrentCursor({ database, getCurrentTime }: ServerContext, isEntitled: boolean): Cursor {
  const row = getStatement(
    database,
    `SELECT
       (SELECT id FROM catalogue_revisions ORDER BY number DESC LIMIT 1) AS revisionId,
       (SELECT max(published_at) FROM content_items WHERE status = 'published' AND published_at <= ?) AS publishedUntil`,
  ).get(getCurrentTime().toISOString()) as { revisionId: string; publishedUntil: string | null };
  return { revisionId: row.revisionId, publishedUntilMs: new Date(row.publishedUntil ?? 0).getTime(), isEntitled };
}
