import { reassignShape, takeCompressed, takeSidebody } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const bundy: ShapeSource<FourWaySlot> = {
  name: "Bundy",
  keys: ["IC"],
  poses: { P: [0, -8, 270], OC: [0, -3, 90], IC: [0, 2, 270], T: [0, 9, 0] },
  grips: [
    ...takeCompressed("P", "OC", "left"),
    ...takeCompressed("OC", "IC", "right"),
    ...takeSidebody("T", "IC", "left"),
  ],
};

export const source: BlockSource<FourWaySlot> = {
  first: bundy,
  inter: [
    { slots: ["P", "OC"], turn: -540 },
    { slots: ["IC", "T"], turn: -360 },
  ],
  second: { ...reassignShape(bundy, { P: "OC", OC: "P" }), keys: ["IC", "P"] },
  nextSlots: { P: "OC", OC: "P" },
};
