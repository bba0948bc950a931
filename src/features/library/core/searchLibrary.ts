import type { ContentItem } from "../../../api/types";
import type { LibraryEntry } from "./createLibraryIndex";
import { createQueryMatcher } from "./createQueryMatcher";
import type { LibraryFilters } from "./libraryFilters";
import { normalizeSearchText } from "./normalizeSearchText";

/** Returns the matching items in the index's order, except that titles which contain the query come first. */
export function searchLibrary(index: readonly LibraryEntry[], filters: LibraryFilters): ContentItem[] {
  const { section, type, level, formationCode } = filters;
  const query = normalizeSearchText(filters.query);
  const matchesQuery = createQueryMatcher(query);
  // A code counts as a whole word only, so that "J" ranks "J · Donut" above the dives that include J.
  const titleQuery = query.length <= 2 ? ` ${query} ` : ` ${query}`;
  const titleMatches: ContentItem[] = [];
  const otherMatches: ContentItem[] = [];

  for (const entry of index) {
    const { item } = entry;
    if (section !== null && item.section !== section) continue;
    if (type !== null && item.type !== type) continue;
    if (level !== null && item.level !== level) continue;
    if (formationCode !== null && !item.formationCodes.includes(formationCode)) continue;
    if (query === "") otherMatches.push(item);
    else if (matchesQuery(entry)) (entry.titleText.includes(titleQuery) ? titleMatches : otherMatches).push(item);
  }
  return titleMatches.concat(otherMatches);
}
