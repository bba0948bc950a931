import { takeCat, takeCompressed } from "../pieces";
import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Diamond Flake",
    keys: ["IC", "OC"],
    poses: {
      P: [-6, -16, 255],
      OF: [-1, -8, 70],
      IF: [20, -18, 200],
      OC: [-12, 4, 45],
      IC: [12, -5, 225],
      OR: [-20, 17, 20],
      IR: [0, 8, 250],
      T: [6, 16, 75],
    },
    grips: [
      ...takeCompressed("P", "OF", "left"),
      ...takeCat("IF", "IC"),
      "OC left > OF right leg",
      "OC right > IR right wrist",
      "IC left > IR right leg",
      "IC right > OF right wrist",
      ...takeCat("OR", "OC"),
      ...takeCompressed("IR", "T", "left"),
    ],
  },
};
