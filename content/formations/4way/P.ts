import { takeSidebody } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Sidebody",
    keys: ["IC"],
    poses: { P: [-2, -14, 285], OC: [-5, -1, 10], IC: [8, 3, 280], T: [5, 16, 10] },
    grips: [
      ...takeSidebody("OC", "P", "left"),
      ...takeSidebody("IC", "OC", "right"),
      ...takeSidebody("T", "IC", "left"),
    ],
  },
};
