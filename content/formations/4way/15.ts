import { takeCat } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const caterpillar: ShapeSource<FourWaySlot> = {
  name: "Caterpillar",
  keys: ["IC"],
  poses: { P: [-1, -8, 280], OC: [-11, -5, 235], IC: [7, -1, 330], T: [7, 9, 20] },
  grips: [...takeCat("P", "OC"), ...takeCat("IC", "P"), ...takeCat("T", "IC")],
};

export const source: BlockSource<FourWaySlot> = {
  first: caterpillar,
  // The offsets keep free hands clear of other subgroups, where they would look like grips.
  inter: [
    { slots: ["P"], turn: 360, waypoints: [{ at: 0.5, offset: [-5, -35] }] },
    { slots: ["OC"], turn: 360, waypoints: [{ at: 0.5, offset: [-40, 10] }] },
    { slots: ["IC"], turn: -360, waypoints: [{ at: 0.5, offset: [40, -15] }] },
    { slots: ["T"], turn: 360, waypoints: [{ at: 0.5, offset: [0, 55] }] },
  ],
  second: caterpillar,
};
