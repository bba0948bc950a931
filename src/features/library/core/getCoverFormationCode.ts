import type { ContentItem } from "../../../api/types";

/** The formation drawn for an item without a poster: the one it is about, else the first diagram in its text. */
export function getCoverFormationCode({ formationCode, discipline, body }: ContentItem): string | null {
  return formationCode ?? body?.match(new RegExp(`\\]\\(formation:${discipline}/(\\w+)`))?.[1] ?? null;
}
