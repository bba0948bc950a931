import { takeBothWrists, takeCat, takeSidebody } from "../pieces";
import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const doubleSatellite: ShapeSource<EightWaySlot> = {
  name: "Double Satellite",
  keys: ["OF", "OC"],
  poses: {
    P: [-6, -12, 90],
    OF: [-6, -4, 90],
    IF: [0, -12, 180],
    OC: [-6, 4, 90],
    IC: [0, -4, 180],
    OR: [-6, 12, 90],
    IR: [0, 4, 0],
    T: [0, 12, 0],
  },
  grips: [
    ...takeCat("IF", "IC"),
    ...takeCat("T", "IR"),
    ...takeBothWrists("IC", "IR"),
    ...takeSidebody("P", "IF", "right"),
    ...takeSidebody("OF", "IC", "right"),
    ...takeSidebody("OC", "IR", "left"),
    ...takeSidebody("OR", "T", "left"),
  ],
};

export const source: BlockSource<EightWaySlot> = {
  first: doubleSatellite,
  inter: [
    { slots: ["IF", "IC"], turn: 360 },
    { slots: ["IR", "T"], turn: -360 },
    { slots: ["P"], turn: -360 },
    { slots: ["OF"], turn: -360 },
    { slots: ["OC"], turn: 360 },
    { slots: ["OR"], turn: 360 },
  ],
  second: doubleSatellite,
};
