import { takeBothWrists, takeTriangle } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Unipod",
    keys: ["IC"],
    poses: { P: [-1, -15, 215], OC: [-5, -4, 5], IC: [7, 6, 280], T: [-4, 14, 5] },
    grips: [...takeBothWrists("P", "OC"), ...takeTriangle("OC", "T", "IC")],
  },
};
