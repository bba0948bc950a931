import type { ContentItem } from "../../../api/types";
import type { CachedQuery } from "../../../api/useCachedQuery";
import { useCatalogue } from "./useCatalogue";

/** The catalogue's items, for the components that present a cached query. */
export function useItemsQuery(): CachedQuery<ContentItem[]> {
  const { items, hasData, isLoading, error, refresh } = useCatalogue();
  return {
    data: hasData ? items : undefined,
    isLoading,
    isFetching: isLoading,
    error: error instanceof Error ? error : null,
    refetch: refresh,
  };
}
