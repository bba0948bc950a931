import { takeDonut } from "../pieces";
import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const frisbee: ShapeSource<EightWaySlot> = {
  name: "Frisbee",
  keys: ["IC", "OC"],
  poses: {
    P: [-11, -8, 220],
    OF: [0, -10, 0],
    IF: [11, -8, 140],
    OC: [-8, 0, 90],
    IC: [8, 0, 270],
    OR: [-11, 8, 320],
    IR: [0, 10, 180],
    T: [11, 8, 40],
  },
  grips: [
    ...takeDonut(["P", "OC", "OF"], "left"),
    ...takeDonut(["IF", "IC", "OF"], "right"),
    ...takeDonut(["OR", "OC", "IR"], "right"),
    ...takeDonut(["T", "IC", "IR"], "left"),
  ],
};

export const source: BlockSource<EightWaySlot> = {
  first: frisbee,
  inter: [
    { slots: ["P", "OF", "OC"], turn: -360 },
    { slots: ["IC", "IR", "T"], turn: -360 },
    { slots: ["IF"], turn: -360 },
    { slots: ["OR"], turn: -360 },
  ],
  second: frisbee,
};
