import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Arrowhead",
    keys: ["IR"],
    poses: {
      P: [0, -26, 0],
      OF: [-8, -11, 0],
      IF: [8, -11, 0],
      OC: [-16, 4, 0],
      IC: [16, 4, 0],
      OR: [-8, 19, 0],
      IR: [0, 4, 0],
      T: [8, 19, 0],
    },
    grips: [
      "OF right > P left leg",
      "IF left > P right leg",
      "OC right > OF left leg",
      "IR left > OF right leg",
      "IR right > IF left leg",
      "IC left > IF right leg",
      "OR left > OC right leg",
      "OR right > IR left leg",
      "T left > IR right leg",
      "T right > IC left leg",
    ],
  },
};
