import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Springbok",
    keys: ["OF", "IR"],
    poses: {
      P: [0, -27, 338],
      OF: [-4, -11, 58],
      IF: [13, -20, 242],
      OC: [-11, 3, 338],
      IC: [10, -3, 158],
      OR: [-14, 20, 62],
      IR: [3, 11, 238],
      T: [1, 27, 158],
    },
    grips: [
      "OF left > P left leg",
      "OF right > IC right leg",
      "IF left > IC left leg",
      "IF right > P right leg",
      "OC right > OF right leg",
      "IC right > IR right leg",
      "OR left > OC left leg",
      "OR right > T right leg",
      "IR left > T left leg",
      "IR right > OC right leg",
    ],
  },
};
