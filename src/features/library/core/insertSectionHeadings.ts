import type { ContentItem } from "../../../api/types";
import type { ItemSection } from "./itemLabels";

export interface SectionHeading {
  type: "heading";
  id: string;
  section: ItemSection;
  itemCount: number;
}

export type LibraryRow = ContentItem | SectionHeading;

/** `items` must be sorted by section. */
export function insertSectionHeadings(items: readonly ContentItem[]): LibraryRow[] {
  const rows: LibraryRow[] = [];
  let heading: SectionHeading | undefined;
  for (const item of items) {
    if (heading?.section !== item.section) {
      heading = { type: "heading", id: item.section, section: item.section, itemCount: 0 };
      rows.push(heading);
    }
    heading.itemCount += 1;
    rows.push(item);
  }
  return rows;
}
