import type { ServerContext } from "../../composition/ServerContext";
import { findNextUploadedDraftId, findUploadedDraft } from "../uploads/uploadedDrafts";

export function getItemPath(itemId: string): string {
  return `/admin/library/items/${encodeURIComponent(itemId)}`;
}

/** Returns where a coach who is reviewing uploads goes after `itemId`, or undefined if it is not an uploaded draft. */
export function findNextReviewPath(context: ServerContext, itemId: string): string | undefined {
  if (!findUploadedDraft(context, itemId)) return undefined;
  const nextItemId = findNextUploadedDraftId(context, itemId);
  return nextItemId === undefined ? "/admin/uploads" : `${getItemPath(nextItemId)}?upload=next`;
}
