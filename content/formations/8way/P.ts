import { takeDonut } from "../pieces";
import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Venus",
    keys: ["IC", "IR"],
    poses: {
      P: [88, 11, 80],
      OF: [82, 21, 345],
      IF: [99, 17, 165],
      OC: [86, 36, 345],
      IC: [92, 27, 255],
      OR: [80, 45, 80],
      IR: [96, 40, 255],
      T: [91, 51, 165],
    },
    grips: [
      ...takeDonut(["P", "IF", "IC", "OF"], "right"),
      "OC left > OF left leg",
      "OC right > IC left wrist",
      "OR left > OC left leg",
      "OR right > T right leg",
      "IR right > OC right leg",
      "IR left > T left leg",
    ],
  },
};
