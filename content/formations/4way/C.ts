import { takeCat } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Murphy Flake",
    keys: ["IC"],
    poses: { P: [-2, -14, 345], OC: [-8, 2, 45], IC: [5, 2, 345], T: [5, 17, 15] },
    grips: ["OC left > P left leg", "IC right > P right leg", "OC right > IC left wrist", ...takeCat("T", "IC")],
  },
};
