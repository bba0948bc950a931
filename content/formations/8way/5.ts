import { takeBothWrists, takeCat, takeSidebody } from "../pieces";
import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const opposedCrank: ShapeSource<EightWaySlot> = {
  name: "Opposed Crank",
  keys: ["OF", "IR"],
  poses: {
    P: [-2, -14, 195],
    OF: [-2, -5, 160],
    IF: [5, -12, 290],
    OC: [-9, -3, 70],
    IC: [9, 3, 250],
    OR: [-5, 12, 110],
    IR: [2, 5, 340],
    T: [2, 14, 15],
  },
  grips: [
    ...takeBothWrists("OF", "IR"),
    ...takeCat("P", "OF"),
    ...takeCat("T", "IR"),
    ...takeSidebody("IF", "P", "left"),
    ...takeSidebody("OC", "OF", "right"),
    ...takeSidebody("IC", "IR", "right"),
    ...takeSidebody("OR", "T", "left"),
  ],
};

export const source: BlockSource<EightWaySlot> = {
  first: opposedCrank,
  inter: [
    { slots: ["P", "IF"], turn: -360 },
    { slots: ["OF", "OC"], turn: 360 },
    { slots: ["IC", "IR"], turn: 360 },
    { slots: ["OR", "T"], turn: -360 },
  ],
  second: opposedCrank,
};
