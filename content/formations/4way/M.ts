import { takeStar } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Star",
    keys: ["IC"],
    poses: { P: [0, -10, 180], OC: [-10, 0, 90], IC: [10, 0, 270], T: [0, 10, 0] },
    grips: takeStar(["P", "IC", "T", "OC"]),
  },
};
