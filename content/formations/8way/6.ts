import { takeStar } from "../pieces";
import type { BlockSource, EightWaySlot, ShapeSource } from "../source";

const star: ShapeSource<EightWaySlot> = {
  name: "Star",
  keys: ["P", "T"],
  poses: {
    P: [0, -10, 180],
    OF: [-7, -7, 135],
    IF: [7, -7, 225],
    OC: [-10, 0, 90],
    IC: [10, 0, 270],
    OR: [-7, 7, 45],
    IR: [7, 7, 315],
    T: [0, 10, 0],
  },
  grips: [...takeStar(["P", "IF", "IC", "IR", "T", "OR", "OC", "OF"])],
};

export const source: BlockSource<EightWaySlot> = {
  first: star,
  inter: [
    { slots: ["P", "OF"], turn: 360 },
    { slots: ["IF", "IC"], turn: 360 },
    { slots: ["OC", "OR"], turn: 360 },
    { slots: ["IR", "T"], turn: 360 },
  ],
  second: star,
};
