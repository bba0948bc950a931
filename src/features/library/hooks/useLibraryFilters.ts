import { router } from "expo-router";
import { useEffect, useState } from "react";
import { parseDiscipline } from "../../../core/disciplines";
import { usePreferences } from "../../../services/usePreferences";
import {
  changeFilters,
  clearFilters,
  getLinkedFilters,
  type LibraryFilters,
  type LibraryLink,
} from "../core/libraryFilters";

export interface LibraryFilterControls {
  filters: LibraryFilters;
  onChange: (changes: Partial<LibraryFilters>) => void;
  onClear: () => void;
}

/** Holds the search, section and chips. A link replaces them all. */
export function useLibraryFilters(link: LibraryLink): LibraryFilterControls {
  const { query, section, type, formationCode, discipline } = link;
  const [, savePreferences] = usePreferences();
  const parameters = [query, section, type, formationCode, discipline];
  const hasLink = parameters.some((value) => value !== undefined);
  const linkKey = hasLink ? JSON.stringify(parameters) : null;
  const [filters, setFilters] = useState(() => getLinkedFilters(link));
  const [appliedLinkKey, setAppliedLinkKey] = useState(linkKey);

  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (hasLink) setFilters(getLinkedFilters(link));
  }

  useEffect(() => {
    if (linkKey === null) return;
    const linkedDiscipline = parseDiscipline(discipline);
    if (linkedDiscipline) savePreferences({ discipline: linkedDiscipline });
    // The tab stays mounted, so the same link would not be noticed a second time if its parameters remained.
    router.setParams({
      query: undefined,
      section: undefined,
      type: undefined,
      formationCode: undefined,
      discipline: undefined,
    });
  }, [linkKey, discipline, savePreferences]);

  return {
    filters,
    onChange: (changes) => setFilters((current) => changeFilters(current, changes)),
    onClear: () => setFilters(clearFilters),
  };
}
