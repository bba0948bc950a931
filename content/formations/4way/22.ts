import { takeCat, takeCompressed, takeSidebody } from "../pieces";
import type { BlockSource, FourWaySlot } from "../source";

export const source: BlockSource<FourWaySlot> = {
  first: {
    name: "Tee",
    keys: ["P"],
    poses: { P: [-8, -4, 100], OC: [0, -3, 10], IC: [8, -1, 280], T: [-2, 8, 10] },
    grips: [...takeCat("T", "OC"), ...takeSidebody("P", "OC", "left"), ...takeSidebody("IC", "OC", "right")],
  },
  inter: [
    { slots: ["P"], turn: -270 },
    { slots: ["OC", "T"], turn: -360 },
    { slots: ["IC"], turn: 270 },
  ],
  vertical: [
    { slots: ["P"], turn: -270, isOver: true },
    { slots: ["OC", "T"], turn: -360 },
    { slots: ["IC"], turn: 270 },
  ],
  second: {
    name: "Chinese Tee",
    keys: ["OC"],
    poses: { P: [-6, -4, 190], OC: [0, -3, 10], IC: [6, -2, 190], T: [-2, 8, 10] },
    grips: [...takeCat("T", "OC"), ...takeCompressed("P", "OC", "left"), ...takeCompressed("IC", "OC", "right")],
  },
};
