import { takeDonut } from "../pieces";
import type { BlockSource, EightWaySlot } from "../source";

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Donut",
    keys: ["IC", "OC"],
    poses: {
      P: [0, -10, 90],
      OF: [-7, -7, 45],
      IF: [7, -7, 135],
      OC: [-10, 0, 0],
      IC: [10, 0, 180],
      OR: [-7, 7, 315],
      IR: [7, 7, 225],
      T: [0, 10, 270],
    },
    grips: takeDonut(["P", "IF", "IC", "IR", "T", "OR", "OC", "OF"], "right"),
  },
  inter: [
    { slots: ["P"], turn: 540 },
    { slots: ["OF"], turn: 540 },
    { slots: ["IF"], turn: 540 },
    { slots: ["OC"], turn: 540 },
    { slots: ["IC"], turn: 540 },
    { slots: ["OR"], turn: 540 },
    { slots: ["IR"], turn: 540 },
    { slots: ["T"], turn: 540 },
  ],
  second: {
    name: "Donut",
    keys: ["IC", "OC"],
    poses: {
      P: [0, -10, 270],
      OF: [-7, -7, 225],
      IF: [7, -7, 315],
      OC: [-10, 0, 180],
      IC: [10, 0, 0],
      OR: [-7, 7, 135],
      IR: [7, 7, 45],
      T: [0, 10, 90],
    },
    grips: takeDonut(["P", "OF", "OC", "OR", "T", "IR", "IC", "IF"], "left"),
  },
};
