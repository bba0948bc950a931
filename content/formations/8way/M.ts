import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Double Spiders",
    keys: ["T"],
    poses: {
      P: [0, -14, 0],
      OF: [-15, -14, 0],
      IF: [15, -14, 0],
      OC: [-8, 0, 0],
      IC: [8, 0, 0],
      OR: [-15, 14, 0],
      IR: [15, 14, 0],
      T: [0, 14, 0],
    },
    grips: [
      "OC left > OF right leg",
      "OC right > P left leg",
      "IC left > P right leg",
      "IC right > IF left leg",
      "OR right > OC left leg",
      "T left > OC right leg",
      "T right > IC left leg",
      "IR left > IC right leg",
    ],
  },
};
