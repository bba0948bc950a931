import type { CompetitionClass, Formation } from "../../../api/types";

/** Keeps the formations that the class draws from. Without a class it keeps all of them. */
export function filterByClass(formations: Formation[], competitionClass: CompetitionClass | undefined): Formation[] {
  return competitionClass
    ? formations.filter(({ code }) => competitionClass.formationCodes.includes(code))
    : formations;
}
