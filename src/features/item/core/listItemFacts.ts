import type { ContentItem } from "../../../api/types";
import { formatCount } from "../../../core/formatCount";
import { formatDuration, LEVEL_LABELS } from "../../library/core/itemLabels";

const WORDS_PER_MINUTE = 200;

function formatReadingTime(markdown: string): string {
  return `${Math.max(1, Math.round(markdown.split(/\s+/).length / WORDS_PER_MINUTE))} min read`;
}

/** The short facts under an item's title, such as its level and duration. */
export function listItemFacts({ level, body, pictures, continuityPlan, durationSec }: ContentItem): string[] {
  return [
    LEVEL_LABELS[level],
    body !== null && formatReadingTime(body),
    pictures !== null && formatCount(pictures.length, "picture"),
    continuityPlan !== null && formatCount(continuityPlan.steps.length, "step"),
    durationSec !== null && formatDuration(durationSec),
  ].filter((fact) => fact !== false);
}
