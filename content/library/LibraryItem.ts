import type { ContentItem } from "../../src/api/types";

/** One row of `items.csv`, without its file. */
export type LibraryItem = Pick<
  ContentItem,
  "id" | "title" | "discipline" | "section" | "level" | "formationCodes" | "tags" | "free"
>;

/** An item whose file is text: an article or a continuity plan. */
export interface LibraryDocument {
  item: LibraryItem;
  fileName: string;
  text: string;
}
