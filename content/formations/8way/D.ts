import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Hope Diamond",
    keys: ["IC", "OC"],
    poses: {
      P: [0, -24, 0],
      OF: [-7, -11, 0],
      IF: [7, -11, 0],
      OC: [-16, 0, 90],
      IC: [16, 0, 270],
      OR: [-7, 11, 180],
      IR: [7, 11, 180],
      T: [0, 24, 180],
    },
    grips: [
      "OF right > P left leg",
      "IF left > P right leg",
      "OC left > OF left leg",
      "OC right > OR right leg",
      "IC left > IR left leg",
      "IC right > IF right leg",
      "OR left > T right leg",
      "IR right > T left leg",
    ],
  },
};
