import type { Panel } from "../../core/formations/drawing/drawFormation";
import type { FormationModel } from "../../core/formations/types";

export function listFormationPanels({ geometry }: FormationModel): { panel: Panel; name: string }[] {
  const first = { panel: "first", name: geometry.first.name } as const;
  if (!geometry.block) return [first];
  return [first, { panel: "inter", name: "Inter" }, { panel: "second", name: geometry.block.second.name }];
}
