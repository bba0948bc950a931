import { useMemo } from "react";
import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import { useCatalogueItem, type CatalogueItemView } from "../../catalogue/hooks/useCatalogueItem";
import { toContentItem } from "../../downloads/core/Download";
import { findSavedDownload } from "../../downloads/core/downloadList";
import { createDownloadQueue } from "../../downloads/createDownloadQueue";

/** Like `useCatalogueItem`, but a saved download describes itself, so it plays with no catalogue and no request. */
export function usePlayableItem(itemId: string | undefined): CatalogueItemView {
  const catalogueItem = useCatalogueItem(itemId);
  const { store } = useUserService(createDownloadQueue);
  const isIndexLoading = useStore(store, ({ status }) => status === "loading");
  const download = useStore(store, ({ value: downloads }) => findSavedDownload(downloads, itemId));
  const savedItem = useMemo(() => download && toContentItem(download), [download]);

  if (isIndexLoading) return { ...catalogueItem, item: undefined, isLoading: true };
  if (!download) return catalogueItem;
  const item = download.publication === "withdrawn" ? undefined : savedItem;
  return { ...catalogueItem, item, isLoading: false, error: null };
}
