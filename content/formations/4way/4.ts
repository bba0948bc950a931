import { takeCat, takeTriangle } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const monopod: ShapeSource<FourWaySlot> = {
  name: "Monopod",
  keys: ["OC"],
  poses: { P: [-2, -19, 30], OC: [-5, -4, 0], IC: [3, 11, 315], T: [-11, 13, 20] },
  grips: [...takeCat("OC", "P"), ...takeTriangle("OC", "T", "IC")],
};

export const source: BlockSource<FourWaySlot> = {
  first: monopod,
  inter: [
    { slots: ["P"], turn: 360 },
    { slots: ["OC", "IC", "T"], turn: -360 },
  ],
  second: monopod,
};
