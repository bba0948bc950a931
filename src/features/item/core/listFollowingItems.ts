import type { ContentItem } from "../../../api/types";
import { sortLibraryItems } from "../../library/core/sortLibraryItems";

const MAX_FOLLOWING_ITEM_COUNT = 3;

/**
 * Lists the items after `item` in its section of the Library, for an article or an item without formations. Any other
 * item leads on to what shares its formations. `items` must include `item`.
 */
export function listFollowingItems(item: ContentItem, items: readonly ContentItem[]): ContentItem[] {
  if (item.type !== "article" && item.formationCodes.length > 0) return [];
  const sectionItems = sortLibraryItems(
    items.filter(({ discipline, section }) => discipline === item.discipline && section === item.section),
  );
  const nextIndex = sectionItems.findIndex(({ id }) => id === item.id) + 1;
  return sectionItems.slice(nextIndex, nextIndex + MAX_FOLLOWING_ITEM_COUNT);
}
