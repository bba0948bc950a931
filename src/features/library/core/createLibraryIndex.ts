import type { ContentItem, Discipline, Formation } from "../../../api/types";
import { normalizeSearchText } from "./normalizeSearchText";
import { sortLibraryItems } from "./sortLibraryItems";

export interface LibraryEntry {
  item: ContentItem;
  /** The normalised title, with a space on each side. */
  titleText: string;
  /** The normalised title, tags and formation names, one to a line, with a space on each side of every word. */
  searchText: string;
}

function toSearchLine(text: string): string {
  return ` ${normalizeSearchText(text)} \n`;
}

/** The kind makes "block 13" work, and the name without spaces lets "zigzag" find Zig Zag. */
function getFormationText({ name, kind }: Formation): string {
  return [name, name.replaceAll(" ", ""), kind].map(toSearchLine).join("");
}

/** Sorts and normalises one discipline's items ahead of time, so that a keystroke only compares strings. */
export function createLibraryIndex(
  { items, formations }: { items: readonly ContentItem[]; formations: readonly Formation[] },
  discipline: Discipline,
): LibraryEntry[] {
  const pool = formations.filter((formation) => formation.discipline === discipline);
  const textByCode = new Map(pool.map((formation) => [formation.code, getFormationText(formation)]));

  return sortLibraryItems(items.filter((item) => item.discipline === discipline)).map((item) => {
    const titleText = toSearchLine(item.title);
    const formationTexts = item.formationCodes.map((code) => textByCode.get(code) ?? "");
    return { item, titleText, searchText: [titleText, ...item.tags.map(toSearchLine), ...formationTexts].join("") };
  });
}
