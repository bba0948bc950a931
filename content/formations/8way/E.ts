import { takeCompressed } from "../pieces";
import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Rubik",
    keys: ["IC", "OC"],
    poses: {
      P: [-6, -18, 255],
      OF: [0, -11, 70],
      IF: [14, -8, 70],
      OC: [-13, 1, 75],
      IC: [13, 0, 255],
      OR: [-15, 10, 255],
      IR: [0, 12, 250],
      T: [5, 18, 70],
    },
    grips: [
      ...takeCompressed("P", "OF", "left"),
      "OF right > IF left leg",
      ...takeCompressed("IF", "IC", "right"),
      "IC left > IR right leg",
      ...takeCompressed("IR", "T", "left"),
      "IR right > OR left leg",
      ...takeCompressed("OR", "OC", "right"),
      "OC left > OF right leg",
    ],
  },
};
