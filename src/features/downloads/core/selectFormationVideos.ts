import type { ContentItem, Discipline } from "../../../api/types";
import { sortLibraryItems } from "../../library/core/sortLibraryItems";

export interface FormationVideos {
  /** The videos about the formations, in the order of `codes`, then any training dive of exactly these formations. */
  videos: ContentItem[];
  /** The other training dives that contain at least one of the formations. */
  trainingDives: ContentItem[];
  /** The codes that none of `videos` shows. */
  codesWithoutVideo: string[];
}

export function selectFormationVideos(
  items: readonly ContentItem[],
  discipline: Discipline,
  codes: readonly string[],
): FormationVideos {
  const uniqueCodes = [...new Set(codes)];
  const getCodeIndex = ({ formationCodes }: ContentItem): number =>
    uniqueCodes.findIndex((code) => formationCodes.includes(code));
  const isSameDive = ({ formationCodes }: ContentItem): boolean =>
    new Set(formationCodes).size === uniqueCodes.length && uniqueCodes.every((code) => formationCodes.includes(code));

  const matches = sortLibraryItems(
    items.filter((item) => item.type === "video" && item.discipline === discipline && getCodeIndex(item) >= 0),
  );
  const dives = matches.filter(({ section }) => section === "training");
  const lessons = matches
    .filter(({ section }) => section !== "training")
    .sort((first, second) => getCodeIndex(first) - getCodeIndex(second));
  const videos = [...lessons, ...dives.filter(isSameDive)];
  return {
    videos,
    trainingDives: dives.filter((dive) => !isSameDive(dive)),
    codesWithoutVideo: uniqueCodes.filter(
      (code) => !videos.some(({ formationCodes }) => formationCodes.includes(code)),
    ),
  };
}
