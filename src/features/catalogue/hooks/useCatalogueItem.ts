import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { ContentItem } from "../../../api/types";
import { useUserService } from "../../../composition/UserScopeContext";
import { createCatalogueStore, type CatalogueStore } from "../createCatalogueStore";

/** With no `item`, no `isLoading` and no `error`, the item does not exist or has been withdrawn. */
export interface CatalogueItemView {
  item: ContentItem | undefined;
  /** True while the item is not in the cache and the first sync is still running. */
  isLoading: boolean;
  /** The failure of the latest sync, or null. */
  error: unknown;
  refresh: CatalogueStore["refresh"];
}

export function useCatalogueItem(itemId: string | undefined): CatalogueItemView {
  const store = useUserService(createCatalogueStore);
  return useStore(
    store,
    useShallow(({ items, hasSynced, error }) => {
      const item = items.find(({ id }) => id === itemId);
      return { item, isLoading: !item && !hasSynced && error === null, error, refresh: store.refresh };
    }),
  );
}
