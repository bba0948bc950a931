import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Stairstep Diamond",
    keys: ["IC"],
    poses: { P: [0, -7, 270], OC: [-12, 0, 90], IC: [12, 0, 270], T: [0, 7, 90] },
    grips: ["P left > OC left wrist", "IC right > P left leg", "T left > IC left wrist", "OC right > T left leg"],
  },
};
