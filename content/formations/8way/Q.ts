import { takeCat } from "../pieces";
import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Compass",
    keys: ["IR"],
    poses: {
      P: [-2, -19, 72],
      OF: [-8, -7, 318],
      IF: [15, -13, 130],
      OC: [-20, -1, 195],
      IC: [19, 3, 192],
      OR: [-13, 16, 130],
      IR: [5, 5, 318],
      T: [4, 18, 70],
    },
    grips: [
      ...takeCat("IR", "OF"),
      "OF right > P right leg",
      "P right > IF right leg",
      "IF right > IC right leg",
      "IC right > IR right leg",
      "OF left > OC left leg",
      "OC left > OR left leg",
      "OR left > T left leg",
      "T left > IR left leg",
    ],
  },
};
