import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { ApplicationError } from "../../errors";
import type { NewsInput, NewsItem } from "./schemas";

/** Bounds the record that the app caches. */
export const MAX_PUBLISHED_NEWS_COUNT = 100;

const NEWS_COLUMNS = "id, title, body, published_at AS publishedAt";
const NEWEST_FIRST_SQL = "ORDER BY published_at DESC, rowid DESC";

export function listPublishedNews({ database, getCurrentTime }: ServerContext): NewsItem[] {
  const sql = `SELECT ${NEWS_COLUMNS} FROM news_items WHERE published_at <= ? ${NEWEST_FIRST_SQL} LIMIT ?`;
  return getStatement<NewsItem>(database, sql).all(getCurrentTime().toISOString(), MAX_PUBLISHED_NEWS_COUNT);
}

/** Includes scheduled items. */
export function listAllNews({ database }: ServerContext): NewsItem[] {
  return getStatement<NewsItem>(database, `SELECT ${NEWS_COLUMNS} FROM news_items ${NEWEST_FIRST_SQL}`).all();
}

export function findNewsItem({ database }: ServerContext, newsId: string): NewsItem | undefined {
  return getStatement<NewsItem>(database, `SELECT ${NEWS_COLUMNS} FROM news_items WHERE id = ?`).get(newsId);
}

export function createNewsItem(context: ServerContext, input: NewsInput, newsId: string = randomUUID()): NewsItem {
  const { title, body, publishedAt = context.getCurrentTime().toISOString() } = input;
  const sql = "INSERT INTO news_items (id, title, body, published_at) VALUES (?, ?, ?, ?)";
  getStatement(context.database, sql).run(newsId, title, body, publishedAt);
  return { id: newsId, title, body, publishedAt };
}

/** Throws `not_found`. */
export function updateNewsItem({ database }: ServerContext, newsId: string, input: NewsInput): NewsItem {
  const newsItem = getStatement<NewsItem>(
    database,
    `UPDATE news_items SET title = ?, body = ?, published_at = coalesce(?, published_at) WHERE id = ?
     RETURNING ${NEWS_COLUMNS}`,
  ).get(input.title, input.body, input.publishedAt ?? null, newsId);
  if (!newsItem) throw new ApplicationError("not_found", `No news item has id "${newsId}"`);
  return newsItem;
}

/** An unknown id changes nothing. */
export function deleteNewsItem({ database }: ServerContext, newsId: string): void {
  getStatement(database, "DELETE FROM news_items WHERE id = ?").run(newsId);
}
