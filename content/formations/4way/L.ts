import { takeCat, takeSidebody } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Adder",
    keys: ["IC"],
    poses: { P: [2, -12, 245], OC: [-10, -2, 210], IC: [8, 0, 340], T: [8, 15, 15] },
    grips: [...takeCat("P", "OC"), ...takeSidebody("IC", "P", "left"), ...takeCat("T", "IC")],
  },
};
