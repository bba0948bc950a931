import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Open Facing Diamond",
    keys: ["IR"],
    poses: {
      P: [0, -29, 0],
      OF: [-8, -14, 0],
      IF: [8, -14, 0],
      OC: [-16, 0, 0],
      IC: [16, 0, 0],
      OR: [-8, 14, 0],
      IR: [8, 14, 0],
      T: [0, 29, 0],
    },
    grips: [
      "OF right > P left leg",
      "IF left > P right leg",
      "OC right > OF left leg",
      "IC left > IF right leg",
      "OR left > OC right leg",
      "IR right > IC left leg",
      "T left > OR right leg",
      "T right > IR left leg",
    ],
  },
};
