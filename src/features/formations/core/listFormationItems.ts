import type { ContentItem, Formation } from "../../../api/types";
import { sortLibraryItems } from "../../library/core/sortLibraryItems";

/** Every item tagged with the formation, in library order: first those about it alone, then dives that contain it. */
export function listFormationItems({ discipline, code }: Formation, items: readonly ContentItem[]): ContentItem[] {
  const taggedItems = sortLibraryItems(
    items.filter((item) => item.discipline === discipline && item.formationCodes.includes(code)),
  );
  return [
    ...taggedItems.filter(({ formationCodes }) => formationCodes.length === 1),
    ...taggedItems.filter(({ formationCodes }) => formationCodes.length > 1),
  ];
}
