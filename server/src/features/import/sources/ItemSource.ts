import type { EMPTY_ITEM_CONTENT, ItemRecord } from "../../catalogue/itemRecord";
import type { MediaBatch } from "../createMediaBatch";
import type { ImportPath } from "../resolveImportPath";

export type ItemContent = Pick<ItemRecord, "type"> & Partial<Pick<ItemRecord, keyof typeof EMPTY_ITEM_CONTENT>>;

/** What a row's `file` names, validated but not yet processed. */
export interface ItemSource {
  /** Every file that the content depends on. */
  files: ImportPath[];
  /** The slow part, which runs only when one of `files` has changed. */
  createContent: (mediaBatch: MediaBatch) => Promise<ItemContent>;
}
