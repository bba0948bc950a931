import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const zipper: ShapeSource<FourWaySlot> = {
  name: "Zipper",
  keys: ["IC"],
  poses: { P: [1, -7, 295], OC: [-6, 0, 0], IC: [8, 2, 295], T: [0, 9, 0] },
  grips: ["OC right > P left wrist", "T right > IC left wrist", "IC right > P left leg", "T left > OC right leg"],
};

export const source: BlockSource<FourWaySlot> = {
  first: zipper,
  inter: [
    { slots: ["P", "IC"], turn: 360 },
    { slots: ["OC", "T"], turn: 360 },
  ],
  second: zipper,
};
