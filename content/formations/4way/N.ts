import { takeCat, takeSidebody } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Crank",
    keys: ["IC"],
    poses: { P: [-5, -12, 195], OC: [-8, -1, 285], IC: [8, 3, 285], T: [5, 14, 15] },
    grips: [...takeSidebody("P", "OC", "right"), ...takeCat("IC", "OC"), ...takeSidebody("T", "IC", "left")],
  },
};
