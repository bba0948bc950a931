import { takeCat, takeCompressed, takeDonut } from "../pieces";
import type { BlockSource, EightWaySlot } from "../source";

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Double Chinese Tees",
    keys: ["IF", "OR"],
    poses: {
      P: [-8, -13, 90],
      OF: [-10, -7, 270],
      IF: [2, -7, 270],
      OC: [-8, -1, 90],
      IC: [8, 1, 270],
      OR: [-2, 7, 90],
      IR: [10, 7, 90],
      T: [8, 13, 270],
    },
    grips: [
      ...takeCompressed("P", "OF", "right"),
      ...takeCompressed("OF", "OC", "left"),
      ...takeCat("IF", "OF"),
      ...takeCompressed("T", "IR", "right"),
      ...takeCompressed("IR", "IC", "left"),
      ...takeCat("OR", "IR"),
    ],
  },
  // The offsets keep free hands clear of other subgroups, where they would look like grips.
  inter: [
    { slots: ["P"], turn: -20, isPrinted: false, waypoints: [{ at: 0.5, offset: [0, -40] }] },
    { slots: ["OF"], turn: 70, isPrinted: false },
    { slots: ["IF"], turn: -110, isPrinted: false },
    { slots: ["OC"], turn: -20, isPrinted: false },
    { slots: ["IC"], turn: -20, isPrinted: false },
    { slots: ["OR"], turn: -110, isPrinted: false },
    { slots: ["IR"], turn: 70, isPrinted: false },
    { slots: ["T"], turn: -20, isPrinted: false, waypoints: [{ at: 0.5, offset: [0, 40] }] },
  ],
  second: {
    name: "Double Donuts",
    keys: ["IC", "OC"],
    poses: {
      P: [1, -24, 70],
      OF: [-6, -14, 340],
      IF: [12, -18, 160],
      OC: [-6, 8, 70],
      IC: [6, -8, 250],
      OR: [-12, 18, 340],
      IR: [6, 14, 160],
      T: [-1, 24, 250],
    },
    grips: [...takeDonut(["P", "IF", "IC", "OF"], "right"), ...takeDonut(["OC", "IR", "T", "OR"], "right")],
  },
};
