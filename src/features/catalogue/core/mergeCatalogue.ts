import type { CompetitionClass, ContentItem, Formation, Schemas } from "../../../api/types";

export interface Catalogue {
  /** In no particular order. */
  items: ContentItem[];
  formations: Formation[];
  classes: CompetitionClass[];
  /** Undefined when the content may be incomplete, so that the next sync fetches everything. */
  cursor: string | undefined;
}

export type SyncedCatalogue = Catalogue & { cursor: string };

export type CatalogueChanges = Schemas["CatalogueResponse"];

export const EMPTY_CATALOGUE: Catalogue = { items: [], formations: [], classes: [], cursor: undefined };

function mergeItems(items: ContentItem[], changes: CatalogueChanges): ContentItem[] {
  if (changes.items.length === 0 && changes.deletedItemIds.length === 0) return items;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const itemId of changes.deletedItemIds) itemsById.delete(itemId);
  for (const item of changes.items) itemsById.set(item.id, item);
  return [...itemsById.values()];
}

/** Applies a `/catalogue` response. Unchanged arrays and items keep their identity, which spares renders and writes. */
export function mergeCatalogue(catalogue: Catalogue, changes: CatalogueChanges): SyncedCatalogue {
  const hasNewPool = changes.formations.length > 0 || changes.classes.length > 0;
  const { formations, classes } = changes.isComplete || hasNewPool ? changes : catalogue;
  const items = changes.isComplete ? changes.items : mergeItems(catalogue.items, changes);
  return { items, formations, classes, cursor: changes.cursor };
}
