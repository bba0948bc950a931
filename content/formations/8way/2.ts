import { takeCompressed } from "../pieces";
import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const swissBear: ShapeSource<EightWaySlot> = {
  name: "Swiss Bear",
  keys: ["IC", "OC"],
  poses: {
    P: [-4, -12, 118],
    OF: [-9, -7, 298],
    IF: [11, -12, 50],
    OC: [-10, 0, 118],
    IC: [10, 0, 298],
    OR: [-11, 12, 230],
    IR: [9, 7, 118],
    T: [4, 12, 298],
  },
  grips: [
    ...takeCompressed("P", "OF", "right"),
    ...takeCompressed("OF", "OC", "left"),
    "P left > IF left leg",
    "IC right > IF right leg",
    ...takeCompressed("T", "IR", "right"),
    ...takeCompressed("IR", "IC", "left"),
    "T left > OR left leg",
    "OC right > OR right leg",
  ],
};

export const source: BlockSource<EightWaySlot> = {
  first: swissBear,
  inter: [
    { slots: ["P", "OF", "OC"], turn: -360 },
    { slots: ["IC", "IR", "T"], turn: -360 },
    { slots: ["IF"], turn: 360 },
    { slots: ["OR"], turn: 360 },
  ],
  second: swissBear,
};
