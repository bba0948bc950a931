import type { ReactElement } from "react";
import { View } from "react-native";
import { DisciplineToggle } from "../../../components/DisciplineToggle";
import { Screen } from "../../../components/Screen";
import { usePreferences } from "../../../services/usePreferences";
import { SyncFailureNotice } from "../../catalogue/components/SyncFailureNotice";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { LibraryToolCards } from "../../tools/components/LibraryToolCards";
import { hasActiveFilters, type LibraryLink } from "../core/libraryFilters";
import { useLibraryFilters } from "../hooks/useLibraryFilters";
import { useLibraryItems } from "../hooks/useLibraryItems";
import { FilterChips } from "./FilterChips";
import { LibraryEmptyState } from "./LibraryEmptyState";
import { LibraryList } from "./LibraryList";
import { ResultSummary } from "./ResultSummary";
import { SearchField } from "./SearchField";
import { SectionTabs } from "./SectionTabs";

export function LibraryScreen(link: LibraryLink): ReactElement {
  const [{ discipline }, savePreferences] = usePreferences();
  const { hasData } = useCatalogue();
  const { filters, onChange, onClear } = useLibraryFilters(link);
  const { items, isSectionEmpty } = useLibraryItems(discipline, filters);
  const isFiltered = hasActiveFilters(filters);
  const isWholeLibrary = !isFiltered && filters.section === null;
  const hasToolCards = hasData && (isWholeLibrary || (!isFiltered && filters.section === "basics"));

  return (
    <Screen
      isTab
      isScrollable={false}
      title="Library"
      actions={<DisciplineToggle value={discipline} onChange={(value) => savePreferences({ discipline: value })} />}
    >
      <View className="px-4 pb-1 pt-3">
        <SearchField
          value={filters.query}
          isFocusRequested={link.query === ""}
          onChange={(query) => onChange({ query })}
        />
      </View>
      <SectionTabs value={filters.section} onChange={(section) => onChange({ section })} />
      <LibraryList
        items={items}
        hasSectionHeadings={isWholeLibrary}
        scrollResetKey={JSON.stringify([discipline, filters])}
        header={
          <View className="gap-1.5 pt-2">
            {hasData && (isFiltered || !isSectionEmpty) && (
              <FilterChips discipline={discipline} filters={filters} onChange={onChange} />
            )}
            <SyncFailureNotice />
            {hasToolCards && <LibraryToolCards discipline={discipline} />}
            {!isWholeLibrary && items.length > 0 && (
              <ResultSummary items={items} isFiltered={isFiltered} onClear={onClear} />
            )}
          </View>
        }
        emptyState={
          <LibraryEmptyState
            discipline={discipline}
            isSectionEmpty={isSectionEmpty}
            filters={filters}
            onChange={onChange}
            onClear={onClear}
          />
        }
      />
    </Screen>
  );
}
