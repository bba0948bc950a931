import type { CompetitionClass, Formation } from "../../src/api/types";
import { COMPETITION_CLASSES } from "./classes";
import { listFormationKeys, loadFormation } from "./loadPool";

export interface DivePool {
  formations: Formation[];
  classes: CompetitionClass[];
}

/** The content of `formations.json`. A class lists only codes that have a source, so every code in it can be drawn. */
export function buildDivePool(): DivePool {
  const keys = listFormationKeys();
  const classes = COMPETITION_CLASSES.map((competitionClass) => ({
    ...competitionClass,
    formationCodes: competitionClass.formationCodes.filter((code) =>
      keys.includes(`${competitionClass.discipline}/${code}`),
    ),
  }));
  return { formations: keys.map(loadFormation), classes };
}
