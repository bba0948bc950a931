import { takeCat } from "../pieces";
import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Caterpillar",
    keys: ["IC", "OC"],
    poses: {
      P: [1, -22, 95],
      OF: [-13, -19, 62],
      IF: [13, -13, 140],
      OC: [-22, 5, 330],
      IC: [18, 0, 180],
      OR: [-13, 16, 310],
      IR: [13, 14, 220],
      T: [0, 21, 270],
    },
    grips: [
      ...takeCat("OF", "P"),
      ...takeCat("P", "IF"),
      ...takeCat("IF", "IC"),
      ...takeCat("IC", "IR"),
      ...takeCat("IR", "T"),
      ...takeCat("T", "OR"),
      ...takeCat("OR", "OC"),
    ],
  },
};
