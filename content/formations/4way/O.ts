import { takeBothWrists, takeSidebody } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Satellite",
    keys: ["IC"],
    poses: { P: [0, -11, 215], OC: [-9, 1, 35], IC: [10, -4, 300], T: [1, 9, 310] },
    grips: [...takeBothWrists("P", "OC"), ...takeSidebody("IC", "P", "left"), ...takeSidebody("T", "OC", "right")],
  },
};
