import { takeCompressed } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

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
  inter: [
    { slots: ["P", "OC"], turn: 360 },
    { slots: ["IC", "T"], turn: 360 },
  ],
  vertical: [
    { slots: ["P", "OC"], turn: 360, isOver: true },
    { slots: ["IC", "T"], turn: 360 },
  ],
  second: photon,
};
