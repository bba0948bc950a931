import { takeBothWrists, takeTriangle } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Unipod",
    keys: ["IC"],
    poses: { P: [-4, -16, 200], OC: [-5, -4, 355], IC: [4, 11, 315], T: [-11, 13, 25] },
    grips: [...takeBothWrists("P", "OC"), ...takeTriangle("OC", "T", "IC")],
  },
};
