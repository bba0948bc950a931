import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Meeker",
    keys: ["IC"],
    poses: { P: [0, -12, 270], OC: [-8, -1, 130], IC: [8, 1, 310], T: [0, 12, 90] },
    grips: [
      "OC left > IC left wrist",
      "P left > OC left leg",
      "OC right > T left leg",
      "T left > IC left leg",
      "IC right > P left leg",
    ],
  },
};
