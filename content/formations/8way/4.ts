import { takeCat, takeStar } from "../pieces";
import type { BlockSource, EightWaySlot } from "../source";

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Snowflake",
    keys: ["IF", "OR"],
    poses: {
      P: [-2, -15, 195],
      OF: [-3, -6, 160],
      IF: [6, -3, 250],
      OC: [-15, 2, 105],
      IC: [15, -2, 285],
      OR: [-6, 3, 70],
      IR: [3, 6, 340],
      T: [2, 15, 15],
    },
    grips: [
      ...takeStar(["OF", "IF", "IR", "OR"]),
      ...takeCat("P", "OF"),
      ...takeCat("IC", "IF"),
      ...takeCat("T", "IR"),
      ...takeCat("OC", "OR"),
    ],
  },
  // The offsets keep free hands clear of other subgroups, where they would look like grips.
  inter: [
    { slots: ["P", "OF"], turn: 75, isPrinted: false, waypoints: [{ at: 0.5, offset: [-10, -30] }] },
    { slots: ["IF", "IC"], turn: 75, isPrinted: false, waypoints: [{ at: 0.5, offset: [30, -10] }] },
    { slots: ["OC", "OR"], turn: 75, isPrinted: false, waypoints: [{ at: 0.5, offset: [-30, 10] }] },
    { slots: ["IR", "T"], turn: 75, isPrinted: false, waypoints: [{ at: 0.5, offset: [10, 30] }] },
  ],
  // The out-facers are 15° off radial, so that each one's free foot clears the partner's helmet in the inter.
  second: {
    name: "In-Out",
    keys: ["IC", "OC"],
    poses: {
      P: [0, -10, 180],
      OF: [-9, -9, 300],
      IF: [9, -9, 30],
      OC: [-10, 0, 90],
      IC: [10, 0, 270],
      OR: [-9, 9, 210],
      IR: [9, 9, 120],
      T: [0, 10, 0],
    },
    grips: [
      "P right > OF right leg",
      "P left > IF left leg",
      "IC right > IF right leg",
      "IC left > IR left leg",
      "T right > IR right leg",
      "T left > OR left leg",
      "OC right > OR right leg",
      "OC left > OF left leg",
    ],
  },
};
