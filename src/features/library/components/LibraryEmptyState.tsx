import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import type { ItemSection } from "../core/itemLabels";
import { hasActiveFilters } from "../core/libraryFilters";
import type { LibraryFilterControls } from "../hooks/useLibraryFilters";
import { useRefreshLibrary } from "../hooks/useRefreshLibrary";
import { LibrarySkeleton } from "./LibrarySkeleton";

const CONTENT_NAME_BY_SECTION: Record<ItemSection, string> = {
  basics: "basics",
  blocks: "blocks",
  randoms: "randoms",
  exits: "exits",
  training: "training dives",
};

interface LibraryEmptyStateProps extends LibraryFilterControls {
  discipline: Discipline;
  isSectionEmpty: boolean;
}

/** Says why the list has no rows, and offers the way out. */
export function LibraryEmptyState({
  discipline,
  isSectionEmpty,
  filters,
  onChange,
  onClear,
}: LibraryEmptyStateProps): ReactElement {
  const { isLoading, hasData, error } = useCatalogue();
  const refresh = useRefreshLibrary();
  const { section } = filters;

  if (isLoading) return <LibrarySkeleton />;
  if (!hasData) return <ErrorState title="The library didn't load" error={error} onRetry={() => void refresh()} />;
  if (hasActiveFilters(filters) && !(isSectionEmpty && section)) {
    return (
      <EmptyState
        icon={SearchX}
        title="No content matches"
        message="Try other words or fewer filters."
        action={{ label: "Clear filters", onPress: onClear }}
      />
    );
  }

  const contentName = section ? CONTENT_NAME_BY_SECTION[section] : "content";
  return (
    <EmptyState
      title={`No ${DISCIPLINE_LABELS[discipline]} ${contentName}`}
      message="The coaches have not published any yet."
      action={
        section
          ? { label: "Browse all sections", onPress: () => onChange({ section: null }) }
          : { label: "Check again", onPress: () => void refresh() }
      }
    />
  );
}
