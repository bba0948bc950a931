import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Bow",
    keys: ["IC"],
    poses: { P: [0, -17, 270], OC: [-7, 0, 20], IC: [7, 0, 340], T: [0, 20, 0] },
    grips: [
      "OC left > P left wrist",
      "IC right > P left leg",
      "OC right > IC left wrist",
      "T left > OC right leg",
      "T right > IC left leg",
    ],
  },
};
