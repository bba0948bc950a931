import { takeDonut } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Donut",
    keys: ["IC"],
    poses: { P: [0, -10, 270], OC: [-10, 0, 180], IC: [10, 0, 0], T: [0, 10, 90] },
    grips: takeDonut(["P", "OC", "T", "IC"], "left"),
  },
};
