import type { CompetitionClass, ContentItem, Formation } from "../../../api/types";
import type { Catalogue } from "./mergeCatalogue";

/** Android cannot read a stored value above 2 MB. With this many parts, 2,500 items take about 100 KB a part. */
const ITEM_PART_COUNT = 32;

const ITEM_PART_NAMES = Array.from({ length: ITEM_PART_COUNT }, (_, index) => `items-${index}`);

export const PART_NAMES = [...ITEM_PART_NAMES, "formations", "classes"];

export type PartRecords = readonly (ContentItem | Formation | CompetitionClass)[];

/** Depends on the id alone, so that adding, editing or withdrawing an item changes one part. */
function getItemPartIndex(itemId: string): number {
  let hash = 0;
  for (let index = 0; index < itemId.length; index++) hash = (hash * 31 + itemId.charCodeAt(index)) % 65_521;
  return hash % ITEM_PART_COUNT;
}

export function splitCatalogue({ items, formations, classes }: Catalogue): Map<string, PartRecords> {
  const itemParts = ITEM_PART_NAMES.map((name): [string, ContentItem[]] => [name, []]);
  for (const item of items) itemParts[getItemPartIndex(item.id)]?.[1].push(item);
  return new Map<string, PartRecords>([...itemParts, ["formations", formations], ["classes", classes]]);
}

/** `getRecords` returns undefined for a part that could not be read, which then counts as empty. */
export function joinCatalogue(getRecords: (partName: string) => PartRecords | undefined): Omit<Catalogue, "cursor"> {
  return {
    items: ITEM_PART_NAMES.flatMap((name) => getRecords(name) ?? []) as ContentItem[],
    formations: (getRecords("formations") ?? []) as Formation[],
    classes: (getRecords("classes") ?? []) as CompetitionClass[],
  };
}

export function hasSameRecords(first: PartRecords, second: PartRecords): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}
