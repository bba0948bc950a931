import type { ContentItem } from "../../../api/types";

export type ItemType = ContentItem["type"];
export type ItemLevel = ContentItem["level"];
export type ItemSection = ContentItem["section"];

export const TYPE_LABELS: Record<ItemType, string> = {
  video: "Video",
  article: "Article",
  pictures: "Pictures",
  continuity_plan: "Continuity plan",
  chart: "Exit chart",
};

export const LEVEL_LABELS: Record<ItemLevel, string> = {
  beginner: "Beginner",
  advanced: "Advanced",
  all: "All levels",
};

export const SECTION_LABELS: Record<ItemSection, string> = {
  basics: "Basics",
  blocks: "Blocks",
  randoms: "Randoms",
  exits: "Exits",
  training: "Training",
};

export const TYPES = Object.keys(TYPE_LABELS) as ItemType[];
export const SECTIONS = Object.keys(SECTION_LABELS) as ItemSection[];

/** A video tagged `animation` is labelled so, and never passes for footage. */
export function getTypeLabel({ type, tags }: Pick<ContentItem, "type" | "tags">): string {
  const isAnimation = type === "video" && tags.some((tag) => tag.toLowerCase() === "animation");
  return isAnimation ? "Animation" : TYPE_LABELS[type];
}

/** `formatDuration(66)` is "1:06" and `formatDuration(3725)` is "1:02:05". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

/** Such as "Animation · Advanced". */
export function getItemSubtitle(item: Pick<ContentItem, "type" | "tags" | "level">): string {
  return `${getTypeLabel(item)} · ${LEVEL_LABELS[item.level]}`;
}

/** What a screen reader says for a row or card that opens the item. */
export function getItemAccessibilityLabel(item: ContentItem, isLocked: boolean): string {
  const duration = item.durationSec !== null && formatDuration(item.durationSec);
  return [item.title, getTypeLabel(item), LEVEL_LABELS[item.level], duration, isLocked && "Locked"]
    .filter(Boolean)
    .join(", ");
}
