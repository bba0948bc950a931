import { useMemo } from "react";
import type { ContentItem, Discipline } from "../../../api/types";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { createLibraryIndex } from "../core/createLibraryIndex";
import type { LibraryFilters } from "../core/libraryFilters";
import { searchLibrary } from "../core/searchLibrary";

export interface LibraryItems {
  /** The items that pass the filters, in display order. */
  items: ContentItem[];
  /** True when the chosen section has no items at all, whatever the search and chips say. */
  isSectionEmpty: boolean;
}

export function useLibraryItems(discipline: Discipline, filters: LibraryFilters): LibraryItems {
  const { items, formations } = useCatalogue();
  const index = useMemo(() => createLibraryIndex({ items, formations }, discipline), [items, formations, discipline]);
  return useMemo(
    () => ({
      items: searchLibrary(index, filters),
      isSectionEmpty: !index.some(({ item }) => filters.section === null || item.section === filters.section),
    }),
    [index, filters],
  );
}
