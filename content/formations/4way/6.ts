import type { BlockSource, FourWaySlot, ShapeSource } from "../source";
import { turnBothPieces } from "../techniques";

const stardian: ShapeSource<FourWaySlot> = {
  name: "Stardian",
  keys: ["IC", "OC"],
  poses: { P: [0, -6, 270], OC: [-8, 0, 90], IC: [8, 0, 270], T: [0, 8, 0] },
  grips: ["P left > OC left wrist", "OC right > T left wrist", "T right > IC left wrist", "IC right > P left leg"],
};

export const source: BlockSource<FourWaySlot> = {
  first: stardian,
  ...turnBothPieces(-360),
  second: stardian,
};
