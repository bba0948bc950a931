import { takeCompressed } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const mixedAccordions: ShapeSource<FourWaySlot> = {
  name: "Mixed Accordions",
  keys: ["IC", "OC"],
  poses: { P: [6, -17, 205], OC: [0, -4, 90], IC: [0, 4, 270], T: [-6, 17, 25] },
  grips: ["P left > OC left wrist", ...takeCompressed("OC", "IC", "right"), "T left > IC left wrist"],
};

export const source: BlockSource<FourWaySlot> = {
  first: mixedAccordions,
  inter: [
    { slots: ["P", "OC"], turn: -360 },
    { slots: ["IC", "T"], turn: -360 },
  ],
  vertical: [
    { slots: ["P", "OC"], turn: -360, isOver: true, waypoints: [{ at: 0.5, offset: [0, 40] }] },
    { slots: ["IC", "T"], turn: -360, waypoints: [{ at: 0.5, offset: [0, -40] }] },
  ],
  second: mixedAccordions,
};
