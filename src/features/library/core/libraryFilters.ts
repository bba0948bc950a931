import { SECTIONS, TYPES, type ItemLevel, type ItemSection, type ItemType } from "./itemLabels";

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

/** The route parameters of `/library`, which can hold any text. */
export interface LibraryLink {
  /** An empty one opens the search with the keyboard up. */
  query?: string;
  /** Anything but a section's name, such as `all`, opens every section. */
  section?: string;
  type?: string;
  formationCode?: string;
  discipline?: string;
}

export function getLinkedFilters({ query = "", section, type, formationCode = "" }: LibraryLink): LibraryFilters {
  return {
    ...DEFAULT_FILTERS,
    query: query.slice(0, MAX_QUERY_LENGTH),
    section: SECTIONS.find((name) => name === section) ?? null,
    type: TYPES.find((name) => name === type) ?? null,
    formationCode: /^[a-z\d]{1,2}$/i.test(formationCode) ? formationCode.toUpperCase() : null,
  };
}
