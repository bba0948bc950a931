import { takeCat } from "../pieces";
import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Zipper Flake",
    keys: ["IR"],
    poses: {
      P: [-5, -26, 12],
      OF: [-9, -9, 15],
      IF: [5, -26, 348],
      OC: [-5, 10, 12],
      IC: [9, -9, 345],
      OR: [-10, 26, 15],
      IR: [5, 10, 348],
      T: [10, 26, 345],
    },
    grips: [
      "P right > IF left wrist",
      ...takeCat("OF", "P"),
      ...takeCat("IC", "IF"),
      "OC left > OF right leg",
      "IR right > IC left leg",
      "OC right > IR left wrist",
      ...takeCat("OR", "OC"),
      ...takeCat("T", "IR"),
    ],
  },
};
