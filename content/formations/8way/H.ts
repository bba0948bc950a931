import { takeCompressed } from "../pieces";
import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Iroquois",
    keys: ["IC", "OC"],
    poses: {
      P: [0, -20, 98],
      OF: [-16, -14, 28],
      IF: [15, -10, 95],
      OC: [-21, 4, 350],
      IC: [10, -2, 278],
      OR: [-10, 18, 278],
      IR: [12, 7, 98],
      T: [7, 15, 278],
    },
    grips: [
      ...takeCompressed("IF", "IC", "right"),
      ...takeCompressed("IC", "IR", "left"),
      ...takeCompressed("IR", "T", "right"),
      "T left > OR right leg",
      "OR right > OC right leg",
      "OC right > OF right leg",
      "OF right > P right leg",
      "P right > IF left leg",
    ],
  },
};
