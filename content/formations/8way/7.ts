import { takeBothWrists } from "../pieces";
import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const nacho: ShapeSource<EightWaySlot> = {
  name: "Nacho",
  keys: ["P", "T"],
  poses: {
    P: [1, -9, 190],
    OF: [-4.5, -8, 145],
    IF: [3.5, -3.5, 168],
    OC: [-5, -2, 168],
    IC: [5, 2, 348],
    OR: [-3.5, 3.5, 348],
    IR: [4.5, 8, 325],
    T: [-1, 9, 10],
  },
  grips: [
    "P right > OF left wrist",
    "P left > IF right leg",
    "OF right > OC left leg",
    ...takeBothWrists("IF", "IC"),
    ...takeBothWrists("OC", "OR"),
    "T right > IR left wrist",
    "T left > OR right leg",
    "IR right > IC left leg",
  ],
};

export const source: BlockSource<EightWaySlot> = {
  first: nacho,
  inter: [
    { slots: ["P", "OF"], turn: 360 },
    { slots: ["IF", "IC"], turn: -360 },
    { slots: ["OC", "OR"], turn: -360 },
    { slots: ["IR", "T"], turn: 360 },
  ],
  second: nacho,
};
