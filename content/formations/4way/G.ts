import { takeCat, takeCompressed, takeSidebody } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Cataccord",
    keys: ["IC"],
    poses: { P: [-4, -16, 245], OC: [0, -8, 65], IC: [5, 3, 340], T: [6, 18, 10] },
    grips: [...takeCompressed("P", "OC", "left"), ...takeSidebody("IC", "OC", "right"), ...takeCat("T", "IC")],
  },
};
