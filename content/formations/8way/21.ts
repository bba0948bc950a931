import { takeTriangle } from "../pieces";
import type { BlockSource, EightWaySlot } from "../source";

const pieceGrips = [...takeTriangle("IC", "IF", "P"), ...takeTriangle("OC", "OR", "T")];

// Flown as the mirror image of the official diagram, so every turn is in the opposite direction to the printed one.
export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Free Bear",
    keys: ["IC", "OC"],
    poses: {
      P: [7, -15, 175],
      OF: [-5, -5, 315],
      IF: [15, -7, 275],
      OC: [-4, 4, 45],
      IC: [4, -4, 225],
      OR: [-15, 7, 95],
      IR: [5, 5, 135],
      T: [-7, 15, 355],
    },
    grips: [
      ...pieceGrips,
      "IC right > OF right leg",
      "IC left > IR left leg",
      "OC left > OF left leg",
      "OC right > IR right leg",
    ],
  },
  inter: [
    { slots: ["P", "IF", "IC"], turn: 300 },
    { slots: ["OC", "OR", "T"], turn: 300 },
    { slots: ["OF"], turn: -630 },
    { slots: ["IR"], turn: -630 },
  ],
  second: {
    name: "Eye",
    keys: ["IC", "OC"],
    poses: {
      P: [3, -9, 110],
      OF: [-6, -7, 45],
      IF: [11, -10, 225],
      OC: [-9, 2, 345],
      IC: [9, -2, 165],
      OR: [-11, 10, 45],
      IR: [6, 7, 225],
      T: [-3, 9, 290],
    },
    grips: [
      ...pieceGrips,
      "OC right > OF right leg",
      "OF right > P right leg",
      "IC right > IR right leg",
      "IR right > T right leg",
    ],
  },
};
