import { takeCat, takeTriangle } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Murphy Flake",
    keys: ["IC"],
    poses: { P: [-1, -14, 355], OC: [-8, 3, 35], IC: [7, 3, 325], T: [13, 17, 355] },
    grips: [...takeTriangle("P", "OC", "IC"), ...takeCat("T", "IC")],
  },
};
