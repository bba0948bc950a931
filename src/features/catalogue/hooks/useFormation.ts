import { useStore } from "zustand";
import type { Discipline, Formation } from "../../../api/types";
import { useUserService } from "../../../composition/UserScopeContext";
import { createCatalogueStore } from "../createCatalogueStore";

export function useFormation(discipline: Discipline, code: string | null | undefined): Formation | undefined {
  return useStore(useUserService(createCatalogueStore), ({ formations }) =>
    formations.find((formation) => formation.discipline === discipline && formation.code === code),
  );
}
