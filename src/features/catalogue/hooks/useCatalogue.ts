import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useUserService } from "../../../composition/UserScopeContext";
import { createCatalogueStore, type CatalogueState, type CatalogueStore } from "../createCatalogueStore";

export interface CatalogueView extends Pick<CatalogueState, "items" | "formations" | "classes" | "hasData" | "error"> {
  /** True while there is no data and no error yet. */
  isLoading: boolean;
  refresh: CatalogueStore["refresh"];
}

export function useCatalogue(): CatalogueView {
  const store = useUserService(createCatalogueStore);
  return useStore(
    store,
    useShallow(({ items, formations, classes, hasData, error }) => ({
      items,
      formations,
      classes,
      hasData,
      error,
      isLoading: !hasData && error === null,
      refresh: store.refresh,
    })),
  );
}
