import { takeDonut } from "../pieces";
import type { BlockSource, EightWaySlot } from "../source";

// The donut and the flakers exchange roles, but each flyer stays in their own sector, so no slot switches.
export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Donut Flake",
    keys: ["IF", "OR"],
    poses: {
      P: [0, -13, 180],
      OF: [-4, -5, 45],
      IF: [5, -4, 135],
      OC: [-13, 0, 90],
      IC: [13, 0, 270],
      OR: [-5, 4, 315],
      IR: [4, 5, 225],
      T: [0, 13, 0],
    },
    grips: [
      ...takeDonut(["OF", "IF", "IR", "OR"], "right"),
      "P right > OF left wrist",
      "P left > IF left leg",
      "IC right > IF left wrist",
      "IC left > IR left leg",
      "T right > IR left wrist",
      "T left > OR left leg",
      "OC right > OR left wrist",
      "OC left > OF left leg",
    ],
  },
  inter: [
    { slots: ["P", "OF"], turn: 90, isPrinted: false },
    { slots: ["IF", "IC"], turn: 90, isPrinted: false },
    { slots: ["OC", "OR"], turn: 90, isPrinted: false },
    { slots: ["IR", "T"], turn: 90, isPrinted: false },
  ],
  second: {
    name: "Donut Flake",
    keys: ["IC", "OC"],
    poses: {
      P: [-1, -7, 270],
      OF: [-10, -10, 135],
      IF: [10, -10, 225],
      OC: [-7, 1, 180],
      IC: [7, -1, 0],
      OR: [-10, 10, 45],
      IR: [10, 10, 315],
      T: [1, 7, 90],
    },
    grips: [
      ...takeDonut(["P", "OC", "T", "IC"], "left"),
      "P right > OF left wrist",
      "OF right > OC right leg",
      "OC right > OR left wrist",
      "OR right > T right leg",
      "T right > IR left wrist",
      "IR right > IC right leg",
      "IC right > IF left wrist",
      "IF right > P right leg",
    ],
  },
};
