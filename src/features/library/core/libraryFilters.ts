import type { ItemLevel, ItemSection, ItemType } from "./itemLabels";

export const MAX_QUERY_LENGTH = 100;

/** Null means that the filter is off. */
export interface LibraryFilters {
  query: string;
  section: ItemSection | null;
  type: ItemType | null;
  level: ItemLevel | null;
  formationCode: string | null;
}

export const DEFAULT_FILTERS: LibraryFilters = {
  query: "",
  section: null,
  type: null,
  level: null,
  formationCode: null,
};

/** True when a search or a chip is set. The section does not count. */
export function hasActiveFilters({ query, type, level, formationCode }: LibraryFilters): boolean {
  return query.trim() !== "" || type !== null || level !== null || formationCode !== null;
}

/** Typing returns to "All", because a search covers every section. */
export function changeFilters(filters: LibraryFilters, changes: Partial<LibraryFilters>): LibraryFilters {
  return { ...filters, section: changes.query?.trim() ? null : filters.section, ...changes };
}

export function clearFilters({ section }: LibraryFilters): LibraryFilters {
  return { ...DEFAULT_FILTERS, section };
}

/** The filters for a link into the Library, whose parameters can hold any text. */
export function getLinkedFilters({
  query = "",
  formationCode = "",
}: {
  query?: string;
  formationCode?: string;
}): LibraryFilters {
  return {
    ...DEFAULT_FILTERS,
    query: query.slice(0, MAX_QUERY_LENGTH),
    formationCode: /^[a-z\d]{1,2}$/i.test(formationCode) ? formationCode.toUpperCase() : null,
  };
}
