import type { CompetitionClass, Formation } from "../../src/api/types";
import type { TechniqueName } from "../../src/core/formations/types";
import { COMPETITION_CLASSES } from "../formations/classes";
import type { LibraryItem } from "./LibraryItem";

type Level = LibraryItem["level"];

/** Intermediate is the entry class of 8-way, and Indoor 12 ft is Open in a small tunnel. */
const LEVEL_BY_CLASS: Record<string, Level> = {
  "4way/rookie": "beginner",
  "4way/a": "beginner",
  "4way/beginner": "beginner",
  "4way/open": "advanced",
  "4way/indoor-12ft": "advanced",
  "8way/intermediate": "beginner",
  "8way/open": "advanced",
};

export function getClassLevel({ discipline, id }: CompetitionClass): Level {
  return LEVEL_BY_CLASS[`${discipline}/${id}`] ?? "all";
}

/** A vertical is advanced. On level, a block has the level of the lowest class that draws it. */
export function getBlockLevel({ discipline, code }: Formation, technique: TechniqueName): Level {
  if (technique === "vertical") return "advanced";
  const classLevels = COMPETITION_CLASSES.filter(
    (competitionClass) => competitionClass.discipline === discipline && competitionClass.formationCodes.includes(code),
  ).map(getClassLevel);
  if (classLevels.includes("beginner")) return "beginner";
  return classLevels.includes("all") ? "all" : "advanced";
}
