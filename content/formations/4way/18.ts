import { takeCompressed } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const zircon: ShapeSource<FourWaySlot> = {
  name: "Zircon",
  keys: ["IC", "OC"],
  poses: { P: [0, -11, 195], OC: [-3, -1, 10], IC: [3, 1, 190], T: [0, 11, 15] },
  grips: [
    "P right > OC left wrist",
    "P left > OC right arm",
    ...takeCompressed("OC", "IC", "right"),
    "T right > IC left wrist",
    "T left > IC right arm",
  ],
};

export const source: BlockSource<FourWaySlot> = {
  first: zircon,
  inter: [
    { slots: ["P", "OC"], turn: 360 },
    { slots: ["IC", "T"], turn: -360 },
  ],
  vertical: [
    { slots: ["P", "OC"], turn: 360, isOver: true },
    { slots: ["IC", "T"], turn: 360 },
  ],
  second: zircon,
};
