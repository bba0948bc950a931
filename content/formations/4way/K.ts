import { takeCat, takeSidebody } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Hook",
    keys: ["IC"],
    poses: { P: [-1, -15, 285], OC: [-5, -3, 10], IC: [9, 6, 235], T: [-3, 12, 335] },
    grips: [...takeSidebody("OC", "P", "left"), ...takeCat("T", "OC"), ...takeSidebody("IC", "T", "right")],
  },
};
