import type { FourWaySlot, RandomSource } from "../source";

export const source: RandomSource<FourWaySlot> = {
  first: {
    name: "Open Accordion",
    keys: ["IC"],
    poses: { P: [0, -14, 235], OC: [-9, 0, 55], IC: [9, 0, 235], T: [0, 14, 55] },
    grips: ["P left > OC left wrist", "OC right > IC right wrist", "IC left > T left wrist"],
  },
};
