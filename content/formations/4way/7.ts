import { takeSidebody } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const sidebuddies: ShapeSource<FourWaySlot> = {
  name: "Sidebuddies",
  keys: ["P", "T"],
  poses: { P: [-2, -8, 220], OC: [-7, -2, 130], IC: [7, 2, 310], T: [2, 8, 40] },
  grips: [...takeSidebody("P", "OC", "left"), ...takeSidebody("T", "IC", "left")],
};

export const source: BlockSource<FourWaySlot> = {
  first: sidebuddies,
  inter: [
    { slots: ["P"], turn: -360 },
    { slots: ["OC"], turn: 360 },
    { slots: ["IC"], turn: 360 },
    { slots: ["T"], turn: -360 },
  ],
  second: sidebuddies,
};
