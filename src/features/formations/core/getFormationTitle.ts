import type { FormationModel } from "../../../core/formations/types";

/** "Random H" or "Block 21". */
export function getFormationTitle({ code, geometry }: FormationModel): string {
  return `${geometry.block ? "Block" : "Random"} ${code}`;
}
