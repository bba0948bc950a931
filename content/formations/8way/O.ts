import { takeCompressed } from "../pieces";
import type { EightWaySlot, RandomSource } from "../source";

export const source: RandomSource<EightWaySlot> = {
  first: {
    name: "Compressed Accordion",
    keys: ["OF", "OC"],
    poses: {
      P: [2, -28, 90],
      OF: [2, -12, 90],
      IF: [-2, -20, 270],
      OC: [2, 4, 90],
      IC: [-2, -4, 270],
      OR: [2, 20, 90],
      IR: [-2, 12, 270],
      T: [-2, 28, 270],
    },
    grips: [
      ...takeCompressed("P", "IF", "right"),
      ...takeCompressed("IF", "OF", "left"),
      ...takeCompressed("OF", "IC", "right"),
      ...takeCompressed("IC", "OC", "left"),
      ...takeCompressed("OC", "IR", "right"),
      ...takeCompressed("IR", "OR", "left"),
      ...takeCompressed("OR", "T", "right"),
    ],
  },
};
