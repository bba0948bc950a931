import type { Formation } from "../../../api/types";
import type { Panel } from "../../../core/formations/drawing/drawFormation";

export function listFormationPanels({ geometry }: Formation): { panel: Panel; name: string }[] {
  const first = { panel: "first", name: geometry.first.name } as const;
  if (!geometry.block) return [first];
  return [first, { panel: "inter", name: "Inter" }, { panel: "second", name: geometry.block.second.name }];
}
