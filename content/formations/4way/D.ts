import { takeCompressed } from "../pieces";
import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Yuan",
    keys: ["OC"],
    poses: { P: [-3, -10, 315], OC: [-9, -3, 135], IC: [10, -1, 345], T: [1, 10, 90] },
    grips: [
      ...takeCompressed("P", "OC", "left"),
      "OC right > T left leg",
      "T left > IC left leg",
      "IC left > P right leg",
    ],
  },
};
