import { takeCat, takeTriangle } from "../pieces";
import type { BlockSource, EightWaySlot } from "../source";

const catGrips = [...takeCat("OR", "OC"), ...takeCat("IF", "IC")];

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Canadian Tees",
    keys: ["IC", "OC"],
    poses: {
      P: [-10, -9, 20],
      OF: [-2, -9, 350],
      IF: [6, -9, 180],
      OC: [-6, 0, 0],
      IC: [6, 0, 180],
      OR: [-6, 9, 0],
      IR: [2, 9, 170],
      T: [10, 9, 200],
    },
    grips: [
      ...catGrips,
      "P right > OF left wrist",
      "T right > IR left wrist",
      "OC left > P right leg",
      "OC right > OF left leg",
      "IC left > T right leg",
      "IC right > IR left leg",
    ],
  },
  inter: [
    { slots: ["P", "OF"], turn: 100, isPrinted: false, waypoints: [{ at: 0.5, offset: [-20, -40] }] },
    { slots: ["IF", "IC"], turn: -25, isPrinted: false, waypoints: [{ at: 0.5, offset: [40, 0] }] },
    { slots: ["OC", "OR"], turn: -25, isPrinted: false, waypoints: [{ at: 0.5, offset: [-40, 0] }] },
    { slots: ["IR", "T"], turn: 100, isPrinted: false, waypoints: [{ at: 0.5, offset: [20, 40] }] },
  ],
  second: {
    name: "Monopods",
    keys: ["IF", "OR"],
    poses: {
      P: [1, -19, 170],
      OF: [-3, -11, 75],
      IF: [7, -10, 145],
      OC: [-12, 2, 335],
      IC: [12, -2, 155],
      OR: [-7, 10, 325],
      IR: [3, 11, 255],
      T: [-1, 19, 350],
    },
    grips: [...catGrips, ...takeTriangle("IF", "P", "OF"), ...takeTriangle("OR", "T", "IR")],
  },
};
