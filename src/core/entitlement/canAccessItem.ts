import type { ContentItem } from "../../api/types";

/** Either plan unlocks the items of both disciplines. */
export function canAccessItem(item: Pick<ContentItem, "free">, hasAccess: boolean): boolean {
  return item.free || hasAccess;
}
