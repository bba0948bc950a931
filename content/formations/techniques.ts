import type { BlockSource, FourWaySlot, SubgroupSource } from "./source";

/** Both techniques of a 4-way block whose two pieces each turn by `turn`. In the vertical, the front piece goes over. */
export function turnBothPieces(turn: number): Pick<BlockSource<FourWaySlot>, "inter" | "vertical"> {
  const frontPiece: SubgroupSource<FourWaySlot> = { slots: ["P", "OC"], turn };
  const rearPiece: SubgroupSource<FourWaySlot> = { slots: ["IC", "T"], turn };
  return { inter: [frontPiece, rearPiece], vertical: [{ ...frontPiece, isOver: true }, rearPiece] };
}
