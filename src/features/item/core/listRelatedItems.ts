import type { ContentItem } from "../../../api/types";

const MAX_RELATED_ITEM_COUNT = 6;

/** From 0 to 1: the codes that both lists hold, over the codes that either holds. */
function calculateOverlap(codes: readonly string[], otherCodes: readonly string[]): number {
  const sharedCount = new Set(codes.filter((code) => otherCodes.includes(code))).size;
  return sharedCount === 0 ? 0 : sharedCount / new Set([...codes, ...otherCodes]).size;
}

/**
 * Lists items of the same discipline that share a formation with `item`, closest first, so that a block's own plan
 * precedes a dive that contains the block. An item without formations is related to the rest of its section.
 */
export function listRelatedItems(item: ContentItem, items: readonly ContentItem[]): ContentItem[] {
  const calculateScore = (other: ContentItem): number =>
    item.formationCodes.length > 0
      ? calculateOverlap(item.formationCodes, other.formationCodes)
      : Number(other.section === item.section);

  return items
    .filter((other) => other.id !== item.id && other.discipline === item.discipline)
    .map((other) => ({ other, score: calculateScore(other) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_RELATED_ITEM_COUNT)
    .map(({ other }) => other);
}
