import { router } from "expo-router";
import { useEffect, useState } from "react";
import { parseDiscipline } from "../../../core/disciplines";
import { usePreferences } from "../../../services/usePreferences";
import { changeFilters, clearFilters, getLinkedFilters, type LibraryFilters } from "../core/libraryFilters";

/** The route parameters of `/library`. An empty `query` opens the search with the keyboard up. */
export interface LibraryLink {
  query?: string;
  formationCode?: string;
  discipline?: string;
}

export interface LibraryFilterControls {
  filters: LibraryFilters;
  onChange: (changes: Partial<LibraryFilters>) => void;
  onClear: () => void;
}

/** Holds the search, section and chips. A link replaces them all. */
export function useLibraryFilters({ query, formationCode, discipline }: LibraryLink): LibraryFilterControls {
  const [, savePreferences] = usePreferences();
  const hasLink = query !== undefined || formationCode !== undefined || discipline !== undefined;
  const linkKey = hasLink ? JSON.stringify([query, formationCode, discipline]) : null;
  const [filters, setFilters] = useState(() => getLinkedFilters({ query, formationCode }));
  const [appliedLinkKey, setAppliedLinkKey] = useState(linkKey);

  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (hasLink) setFilters(getLinkedFilters({ query, formationCode }));
  }

  useEffect(() => {
    if (linkKey === null) return;
    const linkedDiscipline = parseDiscipline(discipline);
    if (linkedDiscipline) savePreferences({ discipline: linkedDiscipline });
    // The tab stays mounted, so the same link would not be noticed a second time if its parameters remained.
    router.setParams({ query: undefined, formationCode: undefined, discipline: undefined });
  }, [linkKey, discipline, savePreferences]);

  return {
    filters,
    onChange: (changes) => setFilters((current) => changeFilters(current, changes)),
    onClear: () => setFilters(clearFilters),
  };
}
