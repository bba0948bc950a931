import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const zipperedOpals: ShapeSource<EightWaySlot> = {
  name: "Zippered Opals",
  keys: ["IC", "IR"],
  poses: {
    P: [-5, -12, 125],
    OF: [-5, -4, 245],
    IF: [5, -12, 125],
    OC: [-5, 4, 295],
    IC: [5, -4, 240],
    OR: [-5, 12, 55],
    IR: [5, 4, 300],
    T: [5, 12, 55],
  },
  grips: [
    "P right > OF right leg",
    "P left > IF right leg",
    "IF right > IC right leg",
    "IC right > OF left leg",
    "OF left > OC right wrist",
    "IC left > IR right wrist",
    "IR left > OC right leg",
    "OR left > OC left leg",
    "OR right > T left leg",
    "T left > IR left leg",
  ],
};

export const source: BlockSource<EightWaySlot> = {
  first: zipperedOpals,
  inter: [
    { slots: ["P", "OF"], turn: 360 },
    { slots: ["IF", "IC"], turn: -360 },
    { slots: ["OC", "OR"], turn: -360 },
    { slots: ["IR", "T"], turn: 360 },
  ],
  second: zipperedOpals,
};
