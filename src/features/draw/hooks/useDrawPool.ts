import { useCallback, useMemo } from "react";
import type { Discipline, Formation } from "../../../api/types";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { createDrawPool, type DrawPool } from "../core/drawPool";

export function useGetDrawPool(): (discipline: Discipline) => DrawPool<Formation> | undefined {
  const { formations, classes } = useCatalogue();
  return useCallback(
    (discipline) =>
      createDrawPool(
        formations.filter((formation) => formation.discipline === discipline),
        classes.filter((competitionClass) => competitionClass.discipline === discipline),
      ),
    [formations, classes],
  );
}

/** Returns undefined until the catalogue holds the discipline's pool. */
export function useDrawPool(discipline: Discipline): DrawPool<Formation> | undefined {
  const getDrawPool = useGetDrawPool();
  return useMemo(() => getDrawPool(discipline), [getDrawPool, discipline]);
}
