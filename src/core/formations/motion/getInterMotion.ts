import type { Geometry, Motion, TechniqueName } from "../types";

/** A block's inter, or `undefined` for a random. A block that has no vertical technique is flown on level. */
export function getInterMotion({ first, block }: Geometry, technique: TechniqueName = "onLevel"): Motion | undefined {
  if (!block) return undefined;
  return { from: first, to: block.second, heldGrips: block.heldGrips, ...(block[technique] ?? block.onLevel) };
}
