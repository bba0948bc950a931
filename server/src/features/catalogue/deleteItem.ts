import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { ApplicationError } from "../../errors";
import { deleteMediaFiles } from "../media/mediaFiles";
import { replaceItemMedia } from "../media/queries";
import { createRevision } from "./revisions";

const ERASE_ITEM_SQL = `
  UPDATE content_items
  SET is_deleted = 1, status = 'withdrawn', revision_number = ?, source_fingerprints_json = '{}', item_json = '{}'
  WHERE id = ?`;

export function isItemDeleted({ database }: ServerContext, itemId: string): boolean {
  return getStatement(database, "SELECT 1 FROM content_items WHERE id = ? AND is_deleted").get(itemId) !== undefined;
}

/** Returns the media keys that no item uses any more. */
function eraseItem(context: ServerContext, itemId: string): string[] {
  const status = getStatement(context.database, "SELECT status FROM content_items WHERE id = ?").pluck().get(itemId);
  if (status === undefined) throw new ApplicationError("not_found", `No item has id "${itemId}"`);
  if (status === "published") throw new ApplicationError("conflict", `Item "${itemId}" must be withdrawn first`);
  getStatement(context.database, ERASE_ITEM_SQL).run(createRevision(context), itemId);
  return replaceItemMedia(context, { itemId, mediaKeys: [], posterKey: null });
}

/** Erases a draft or a withdrawn item and the files that only it uses. Its id can never be saved again. */
export async function deleteItem(context: ServerContext, itemId: string): Promise<void> {
  await deleteMediaFiles(context, context.database.transaction(eraseItem).immediate(context, itemId));
}
