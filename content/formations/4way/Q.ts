import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Phalanx",
    keys: ["IC"],
    poses: { P: [-5, -14, 275], OC: [-8, 2, 275], IC: [9, -4, 275], T: [6, 12, 280] },
    grips: ["IC right > P left leg", "IC left > OC right leg", "T right > OC left leg"],
  },
};
