import { takeCat } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const canadianTee: ShapeSource<FourWaySlot> = {
  name: "Canadian Tee",
  keys: ["IC"],
  poses: { P: [3, -10, 335], OC: [-5, -9, 5], IC: [1, 1, 350], T: [1, 12, 10] },
  grips: ["OC right > P left wrist", "IC left > OC right leg", "IC right > P left leg", ...takeCat("T", "IC")],
};

export const source: BlockSource<FourWaySlot> = {
  first: canadianTee,
  inter: [
    { slots: ["P", "OC"], turn: -360 },
    { slots: ["IC", "T"], turn: 360 },
  ],
  second: canadianTee,
};
