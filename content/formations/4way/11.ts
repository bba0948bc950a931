import { takeCompressed } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";
import { turnBothPieces } from "../techniques";

const photon: ShapeSource<FourWaySlot> = {
  name: "Photon",
  keys: ["IC", "OC"],
  poses: { P: [-3, -6, 320], OC: [-7, -2, 140], IC: [9, -1, 260], T: [2, 6, 80] },
  grips: [
    ...takeCompressed("P", "OC", "left"),
    "IC left > T left wrist",
    "IC right > P right leg",
    "OC right > T left leg",
  ],
};

export const source: BlockSource<FourWaySlot> = {
  first: photon,
  ...turnBothPieces(360),
  second: photon,
};
