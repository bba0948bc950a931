import { takeCompressed } from "../pieces";
import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const compressedDiamonds: ShapeSource<EightWaySlot> = {
  name: "Compressed Diamonds",
  keys: ["IC", "OC"],
  poses: {
    P: [0, -12, 270],
    OF: [-8, -7.5, 270],
    IF: [8, -7.5, 270],
    OC: [0, 2.5, 90],
    IC: [0, -2.5, 270],
    OR: [-8, 7.5, 90],
    IR: [8, 7.5, 90],
    T: [0, 12, 90],
  },
  grips: [
    "P left > OF right leg",
    "IC right > OF left leg",
    "IF right > P left leg",
    "IF left > IC right leg",
    ...takeCompressed("IC", "OC", "left"),
    "T left > IR right leg",
    "OC right > IR left leg",
    "OR right > T left leg",
    "OR left > OC right leg",
  ],
};

export const source: BlockSource<EightWaySlot> = {
  first: compressedDiamonds,
  inter: [
    { slots: ["P", "OF", "IF", "IC"], turn: 360 },
    { slots: ["OC", "OR", "IR", "T"], turn: 360 },
  ],
  second: compressedDiamonds,
};
