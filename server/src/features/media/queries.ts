import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";

export interface MediaUse {
  isPoster: 0 | 1;
  isFree: 0 | 1;
}

/** Returns one row for each item that uses `mediaKey` and that athletes can see now. */
export function listPublishedMediaUses({ database, getCurrentTime }: ServerContext, mediaKey: string): MediaUse[] {
  return getStatement<MediaUse>(
    database,
    // CROSS JOIN fixes the join order; otherwise SQLite may scan the published items.
    `SELECT is_poster AS isPoster, is_free AS isFree
     FROM item_media CROSS JOIN content_items ON content_items.id = item_id
     WHERE media_key = ? AND status = 'published' AND published_at <= ?`,
  ).all(mediaKey, getCurrentTime().toISOString());
}

/** True if any item uses `mediaKey`, whatever the item's status. */
export function isMediaKeyInUse({ database }: ServerContext, mediaKey: string): boolean {
  return getStatement(database, "SELECT 1 FROM item_media WHERE media_key = ?").get(mediaKey) !== undefined;
}

/** Replaces the item's media rows and returns the keys that no item uses any more. Call it inside a transaction. */
export function replaceItemMedia(
  context: ServerContext,
  { itemId, mediaKeys, posterKey }: { itemId: string; mediaKeys: string[]; posterKey: string | null },
): string[] {
  const previousRows = getStatement<{ mediaKey: string }>(
    context.database,
    "DELETE FROM item_media WHERE item_id = ? RETURNING media_key AS mediaKey",
  ).all(itemId);

  const insertRow = getStatement(
    context.database,
    "INSERT INTO item_media (media_key, item_id, is_poster) VALUES (?, ?, ?)",
  );
  for (const mediaKey of mediaKeys) insertRow.run(mediaKey, itemId, Number(mediaKey === posterKey));

  return previousRows.map(({ mediaKey }) => mediaKey).filter((mediaKey) => !isMediaKeyInUse(context, mediaKey));
}
