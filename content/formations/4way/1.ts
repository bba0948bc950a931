import { takeCat, takeSidebody } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const molar: ShapeSource<FourWaySlot> = {
  name: "Molar",
  keys: ["IC"],
  poses: { P: [-2, -8, 320], OC: [-9, -1, 50], IC: [8, 2, 315], T: [1, 9, 40] },
  grips: [...takeSidebody("OC", "P", "left"), ...takeCat("IC", "P"), ...takeSidebody("T", "IC", "left")],
};

export const source: BlockSource<FourWaySlot> = {
  first: molar,
  inter: [
    { slots: ["P", "OC"], turn: 360 },
    { slots: ["IC", "T"], turn: -360 },
  ],
  second: molar,
};
