import type { ContentItem } from "../../../api/types";
import { sortLibraryItems } from "../../library/core/sortLibraryItems";

const MAX_RELATED_ITEM_COUNT = 6;

/** From 0 to 1: the codes that both lists hold, over the codes that either holds. */
function calculateOverlap(codes: readonly string[], otherCodes: readonly string[]): number {
  const sharedCount = new Set(codes.filter((code) => otherCodes.includes(code))).size;
  return sharedCount === 0 ? 0 : sharedCount / new Set([...codes, ...otherCodes]).size;
}

/**
 * Lists items of the same discipline that share a formation with `item`, closest first, so that a block's own plan
 * precedes a dive that contains the block. Ties keep the Library's order.
 */
export function listRelatedItems(item: ContentItem, items: readonly ContentItem[]): ContentItem[] {
  const getOverlap = (other: ContentItem): number => calculateOverlap(item.formationCodes, other.formationCodes);
  const relatedItems = items.filter(
    (other) => other.id !== item.id && other.discipline === item.discipline && getOverlap(other) > 0,
  );
  return sortLibraryItems(relatedItems)
    .map((other, index) => ({ other, index, overlap: getOverlap(other) }))
    .sort((first, second) => second.overlap - first.overlap || first.index - second.index)
    .slice(0, MAX_RELATED_ITEM_COUNT)
    .map(({ other }) => other);
}
