import { useMemo } from "react";
import type { CompetitionClass, Discipline } from "../../../api/types";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";

export function useClasses(discipline: Discipline): CompetitionClass[] {
  const { classes } = useCatalogue();
  return useMemo(() => classes.filter((candidate) => candidate.discipline === discipline), [classes, discipline]);
}
