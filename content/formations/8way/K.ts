import { takeCompressed } from "../pieces";
import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Double Meekers",
    keys: ["OC", "IC"],
    poses: {
      P: [2, -24, 88],
      OF: [-7, -13, 50],
      IF: [7, -14, 230],
      OC: [2, 4, 88],
      IC: [-2, -3, 268],
      OR: [-7, 15, 50],
      IR: [7, 13, 230],
      T: [-2, 24, 268],
    },
    grips: [
      "P right > IF right leg",
      "OF left > P right leg",
      "OF right > IF right wrist",
      "IF left > IC right leg",
      "IC right > OF right leg",
      ...takeCompressed("IC", "OC", "left"),
      "OC right > IR right leg",
      "OR left > OC right leg",
      "OR right > IR right wrist",
      "IR left > T right leg",
      "T right > OR right leg",
    ],
  },
};
