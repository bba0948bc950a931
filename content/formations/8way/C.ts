import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Hourglass",
    keys: ["IC", "OC"],
    poses: {
      P: [-6, -29, 12],
      OF: [0, -13, 0],
      IF: [6, -29, 348],
      OC: [-12, 0, 90],
      IC: [12, 0, 270],
      OR: [-6, 29, 168],
      IR: [0, 13, 180],
      T: [6, 29, 192],
    },
    grips: [
      "P right > IF left wrist",
      "OF left > P right leg",
      "OF right > IF left leg",
      "OC left > OF left leg",
      "OC right > IR right leg",
      "IC left > IR left leg",
      "IC right > OF right leg",
      "IR left > T right leg",
      "IR right > OR left leg",
      "T right > OR left wrist",
    ],
  },
};
