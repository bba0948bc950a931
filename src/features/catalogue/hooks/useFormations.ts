import { useMemo } from "react";
import { useStore } from "zustand";
import type { Discipline, Formation } from "../../../api/types";
import { useUserService } from "../../../composition/UserScopeContext";
import { compareFormationCodes } from "../../../core/compareFormationCodes";
import { createCatalogueStore } from "../createCatalogueStore";

/** Returns the discipline's pool in code order. It is empty until the catalogue has loaded. */
export function useFormations(discipline: Discipline): Formation[] {
  const formations = useStore(useUserService(createCatalogueStore), (state) => state.formations);
  return useMemo(
    () =>
      formations
        .filter((formation) => formation.discipline === discipline)
        .sort((first, second) => compareFormationCodes(first.code, second.code)),
    [formations, discipline],
  );
}
