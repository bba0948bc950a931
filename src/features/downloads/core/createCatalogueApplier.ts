import type { ContentItem } from "../../../api/types";
import type { Download } from "./Download";
import { applyDownloadEvents } from "./downloadList";

type ApplyCatalogue = (downloads: Download[], items: readonly ContentItem[]) => Download[];

/** Returns a function that updates downloads from the catalogue, and does no work while neither array has changed. */
export function createCatalogueApplier(): ApplyCatalogue {
  let lastItems: readonly ContentItem[] | undefined;
  let lastDownloads: Download[] | undefined;

  return (downloads, items) => {
    if (items === lastItems && downloads === lastDownloads) return downloads;
    const itemsById = new Map(items.map((item) => [item.id, item]));
    lastItems = items;
    lastDownloads = applyDownloadEvents(downloads, ({ itemId }) => ({
      type: "catalogueSynced",
      item: itemsById.get(itemId),
    }));
    return lastDownloads;
  };
}
