import { takeDonut, takeSidebody } from "../pieces";
import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const sidebodyDonut: ShapeSource<EightWaySlot> = {
  name: "Sidebody Donut",
  keys: ["IF", "OR"],
  poses: {
    P: [-4.5, -11, 160],
    OF: [-2, -5.5, 70],
    IF: [5.5, -2, 160],
    OC: [-11, 4.5, 70],
    IC: [11, -4.5, 250],
    OR: [-5.5, 2, 340],
    IR: [2, 5.5, 250],
    T: [4.5, 11, 340],
  },
  grips: [
    ...takeDonut(["OF", "IF", "IR", "OR"], "right"),
    ...takeSidebody("P", "OF", "left"),
    ...takeSidebody("IC", "IF", "left"),
    ...takeSidebody("T", "IR", "left"),
    ...takeSidebody("OC", "OR", "left"),
  ],
};

export const source: BlockSource<EightWaySlot> = {
  first: sidebodyDonut,
  inter: [
    { slots: ["P", "OF"], turn: -360 },
    { slots: ["IF", "IC"], turn: -360 },
    { slots: ["OC", "OR"], turn: -360 },
    { slots: ["IR", "T"], turn: -360 },
  ],
  second: sidebodyDonut,
};
