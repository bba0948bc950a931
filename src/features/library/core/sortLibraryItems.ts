import type { ContentItem } from "../../../api/types";
import { getFormationCodeRank } from "../../../core/compareFormationCodes";
import { SECTIONS, type ItemLevel, type ItemType } from "./itemLabels";

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_DAY_NUMBER = 999_999;

const RANK_BY_LEVEL: Record<ItemLevel, number> = { beginner: 0, all: 1, advanced: 2 };
const RANK_BY_TYPE: Record<ItemType, number> = { article: 0, video: 1, continuity_plan: 2, pictures: 3, chart: 4 };

/** Fits a time in milliseconds. */
const DIGIT_COUNT = 13;

function padNumber(value: number | string): string {
  return String(value).padStart(DIGIT_COUNT, "0");
}

function getRanksWithinSection({ section, type, level, formationCodes, publishedAt }: ContentItem): number[] {
  if (section === "training") return [MAX_DAY_NUMBER - Math.floor(Date.parse(publishedAt) / DAY_MS)];
  if (section === "basics" && type === "article") {
    return [RANK_BY_TYPE[type], RANK_BY_LEVEL[level], Date.parse(publishedAt)];
  }
  const [code] = formationCodes;
  const formationRank = code !== undefined && formationCodes.length === 1 ? getFormationCodeRank(code) : 0;
  return section === "basics"
    ? [RANK_BY_TYPE[type], formationRank, RANK_BY_LEVEL[level]]
    : [formationRank, RANK_BY_TYPE[type], RANK_BY_LEVEL[level]];
}

/** Comparing prepared keys avoids `Intl.Collator`, which on Android crosses into Java for every comparison. */
function getSortKey(item: ContentItem): string {
  const ranks = [SECTIONS.indexOf(item.section), ...getRanksWithinSection(item)];
  return `${ranks.map(padNumber).join("")}${item.title.toLowerCase().replace(/\d+/g, padNumber)}\n${item.id}`;
}

/**
 * Sorts by section. Basics starts with its articles, easiest first and then in order of publication, which makes them a
 * course. Training starts with the latest day's dives. The other sections follow the dive pool, after their general
 * items. Ties go by title, with 2 before 10.
 */
export function sortLibraryItems(items: readonly ContentItem[]): ContentItem[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(item) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}
