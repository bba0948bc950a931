import { useMemo } from "react";
import type { Discipline, Formation } from "../../../api/types";
import { useFormations } from "../../catalogue/hooks/useFormations";
import { filterByClass } from "../core/filterByClass";
import { useClasses } from "./useClasses";

/** The formations of a class in code order. An absent or unknown `classId` gives the discipline's whole pool. */
export function useClassFormations(discipline: Discipline, classId: string | undefined): Formation[] {
  const formations = useFormations(discipline);
  const competitionClass = useClasses(discipline).find(({ id }) => id === classId);
  return useMemo(() => filterByClass(formations, competitionClass), [formations, competitionClass]);
}
