import { takeCat, takeTriangle } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Murphy Flake",
    keys: ["IC"],
    poses: { P: [-2, -14, 345], OC: [-10, 2, 50], IC: [6, 3, 335], T: [9, 18, 5] },
    grips: [...takeTriangle("P", "OC", "IC"), ...takeCat("T", "IC")],
  },
};
