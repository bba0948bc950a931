import type { ContentItem, Discipline } from "../../../api/types";

const ISO_DATE_LENGTH = "2027-03-01".length;

/** Newest first. Within one day `discipline` comes first, so that one large import does not hide it. */
export function selectNewestItems(
  items: readonly ContentItem[],
  discipline: Discipline,
  maxCount: number,
): ContentItem[] {
  return items
    .map((item) => {
      const { publishedAt, id } = item;
      const isPreferred = item.discipline === discipline;
      return { item, sortKey: `${publishedAt.slice(0, ISO_DATE_LENGTH)}${Number(isPreferred)}${publishedAt}${id}` };
    })
    .sort((first, second) => (first.sortKey > second.sortKey ? -1 : 1))
    .slice(0, maxCount)
    .map(({ item }) => item);
}
