import { takeCat, takeSidebody } from "../pieces";
import type { BlockSource, EightWaySlot } from "../source";

const pieceGrips = [...takeCat("OF", "P"), ...takeCat("IF", "IC"), ...takeCat("IR", "T"), ...takeCat("OR", "OC")];

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Norwegian Box",
    keys: ["IC", "OC"],
    poses: {
      P: [1, -7, 90],
      OF: [-7, -7, 90],
      IF: [7, -7, 180],
      OC: [-7, -1, 0],
      IC: [7, 1, 180],
      OR: [-7, 7, 0],
      IR: [7, 7, 270],
      T: [-1, 7, 270],
    },
    grips: [
      ...pieceGrips,
      ...takeSidebody("P", "IF", "right"),
      ...takeSidebody("IC", "IR", "right"),
      ...takeSidebody("T", "OR", "right"),
      ...takeSidebody("OC", "OF", "right"),
    ],
  },
  inter: [
    { slots: ["P", "OF"], turn: 180, isPrinted: false, waypoints: [{ at: 0.5, offset: [0, -60] }] },
    { slots: ["IF", "IC"], turn: 180, isPrinted: false, waypoints: [{ at: 0.5, offset: [60, 0] }] },
    { slots: ["OC", "OR"], turn: 180, isPrinted: false, waypoints: [{ at: 0.5, offset: [-60, 0] }] },
    { slots: ["IR", "T"], turn: 180, isPrinted: false, waypoints: [{ at: 0.5, offset: [0, 60] }] },
  ],
  second: {
    name: "Norwegian Donut",
    keys: ["IC", "OC"],
    poses: {
      P: [-4, -10, 270],
      OF: [4, -10, 270],
      IF: [10, 4, 0],
      OC: [-10, 4, 180],
      IC: [10, -4, 0],
      OR: [-10, -4, 180],
      IR: [-4, 10, 90],
      T: [4, 10, 90],
    },
    grips: [
      ...pieceGrips,
      "P left > OR left leg",
      "OC left > IR left leg",
      "T left > IF left leg",
      "IC left > OF left leg",
    ],
  },
  // Each pair turns half a circle, so the partners end in each other's positions.
  nextSlots: { P: "OF", OF: "P", IF: "IC", IC: "IF", OC: "OR", OR: "OC", IR: "T", T: "IR" },
};
