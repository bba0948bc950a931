import { existsSync } from "node:fs";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { ApplicationError } from "../../errors";
import { parseInput } from "../../http/parseInput";
import { deleteMediaFiles, getMediaPath, isMediaKey } from "../media/mediaFiles";
import { replaceItemMedia } from "../media/queries";
import { isItemDeleted } from "./deleteItem";
import { itemRecordSchema, toContentItem, type ItemRecord } from "./itemRecord";
import { createRevision } from "./revisions";

interface ItemRow {
  status: string;
  is_coach_edited: 0 | 1;
  source_fingerprints_json: string;
  item_json: string;
}

const UPSERT_ITEM_SQL = `
  INSERT INTO content_items
    (id, revision_number, status, published_at, is_free, is_coach_edited, source_fingerprints_json, item_json)
  VALUES (@id, @revisionNumber, @status, @publishedAt, @isFree, @isCoachEdited, @sourceFingerprintsJson, @itemJson)
  ON CONFLICT (id) DO UPDATE SET
    revision_number = @revisionNumber, status = @status, published_at = @publishedAt, is_free = @isFree,
    is_coach_edited = @isCoachEdited, source_fingerprints_json = @sourceFingerprintsJson, item_json = @itemJson`;

function assertMediaFileExists(context: ServerContext, mediaKey: string): void {
  if (isMediaKey(mediaKey) && existsSync(getMediaPath(context, mediaKey))) return;
  throw new ApplicationError("invalid_request", `Media key "${mediaKey}" names no stored file`);
}

/** Writes the item's rows and returns the media keys that no item uses any more. */
function writeItem(context: ServerContext, record: ItemRecord): string[] {
  if (isItemDeleted(context, record.id)) throw new ApplicationError("conflict", `Item "${record.id}" has been deleted`);
  const item = toContentItem(record);
  const { id, posterKey } = item;
  const mediaKeys = [...new Set([...item.mediaKeys, ...(posterKey === null ? [] : [posterKey])])];
  for (const mediaKey of mediaKeys) assertMediaFileExists(context, mediaKey);

  getStatement(context.database, UPSERT_ITEM_SQL).run({
    id,
    revisionNumber: createRevision(context),
    status: record.status,
    publishedAt: record.publishedAt,
    isFree: Number(record.free),
    isCoachEdited: Number(record.isCoachEdited),
    sourceFingerprintsJson: JSON.stringify(record.sourceFingerprints),
    itemJson: JSON.stringify(item),
  });
  return replaceItemMedia(context, { itemId: id, mediaKeys, posterKey });
}

/**
 * Creates or replaces an item whose files `storeMediaFile` has stored. The transaction commits before the first
 * `await`, and replaced files are deleted only after it, so a crash leaves at worst an unused file.
 */
export async function saveItem(context: ServerContext, record: ItemRecord): Promise<void> {
  const validRecord = parseInput(itemRecordSchema, record, "item");
  const unusedMediaKeys = context.database.transaction(writeItem).immediate(context, validRecord);
  await deleteMediaFiles(context, unusedMediaKeys);
}

function toItemRecord(row: ItemRow): ItemRecord {
  return itemRecordSchema.parse({
    ...JSON.parse(row.item_json),
    status: row.status,
    isCoachEdited: row.is_coach_edited === 1,
    sourceFingerprints: JSON.parse(row.source_fingerprints_json),
  });
}

export function findItemRecord({ database }: ServerContext, itemId: string): ItemRecord | undefined {
  const row = getStatement<ItemRow>(database, "SELECT * FROM content_items WHERE id = ? AND NOT is_deleted").get(
    itemId,
  );
  return row && toItemRecord(row);
}

/** Removes the item from the app. Its record and files stay, so that a coach can publish it again. */
export function withdrawItem(context: ServerContext, itemId: string): void {
  const updateStatus = context.database.transaction(() => {
    const { changes } = getStatement(
      context.database,
      "UPDATE content_items SET status = 'withdrawn', revision_number = ? WHERE id = ?",
    ).run(createRevision(context), itemId);
    if (changes === 0) throw new ApplicationError("not_found", `No item has id "${itemId}"`);
  });
  updateStatus.immediate();
}
