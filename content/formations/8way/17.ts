import { takeCompressed } from "../pieces";
import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const buzzard: ShapeSource<EightWaySlot> = {
  name: "Buzzard",
  keys: ["IC", "OC"],
  poses: {
    P: [0, -16, 90],
    OF: [0, -5.5, 90],
    IF: [0, -11, 270],
    OC: [-8, 0, 90],
    IC: [8, 0, 270],
    OR: [0, 11, 90],
    IR: [0, 5.5, 270],
    T: [0, 16, 270],
  },
  grips: [
    ...takeCompressed("P", "IF", "right"),
    ...takeCompressed("IF", "OF", "left"),
    "OC left > OF right leg",
    "OC right > IR right wrist",
    "IC left > IR right leg",
    "IC right > OF right wrist",
    ...takeCompressed("IR", "OR", "left"),
    ...takeCompressed("OR", "T", "right"),
  ],
};

export const source: BlockSource<EightWaySlot> = {
  first: buzzard,
  // The offsets keep free hands clear of other subgroups, where they would look like grips.
  inter: [
    { slots: ["OF", "IF"], turn: -360 },
    { slots: ["OR", "IR"], turn: -360 },
    { slots: ["P"], turn: -360 },
    { slots: ["OC"], turn: 360, waypoints: [{ at: 0.5, offset: [-40, 20] }] },
    { slots: ["IC"], turn: 360, waypoints: [{ at: 0.5, offset: [40, -20] }] },
    { slots: ["T"], turn: 360 },
  ],
  second: buzzard,
};
