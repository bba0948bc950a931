import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Stairstep",
    keys: ["IR"],
    poses: {
      P: [1, -28, 345],
      OF: [-3, -14, 345],
      IF: [11, -17, 345],
      OC: [-7, 2, 345],
      IC: [7, -1, 345],
      OR: [-11, 18, 345],
      IR: [4, 14, 345],
      T: [0, 30, 345],
    },
    grips: [
      "OF right > P left leg",
      "IF left > P right leg",
      "OC right > OF left leg",
      "IC left > OF right leg",
      "IC right > IF left leg",
      "OR right > OC left leg",
      "IR left > OC right leg",
      "IR right > IC left leg",
      "T left > OR right leg",
      "T right > IR left leg",
    ],
  },
};
