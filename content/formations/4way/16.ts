import { takeCompressed } from "../pieces";
import type { BlockSource, FourWaySlot } from "../source";

const pieceGrips = [...takeCompressed("P", "OC", "left"), ...takeCompressed("IC", "T", "left")];

export const source: BlockSource<FourWaySlot> = {
  first: {
    name: "Compressed",
    keys: ["IC"],
    poses: { P: [0, -9, 270], OC: [0, -3, 90], IC: [0, 3, 270], T: [0, 9, 90] },
    grips: [...pieceGrips, ...takeCompressed("OC", "IC", "right")],
  },
  // The offsets keep free hands clear of other subgroups, where they would look like grips.
  inter: [
    { slots: ["P", "OC"], turn: 270, waypoints: [{ at: 0.5, offset: [0, -45] }] },
    { slots: ["IC", "T"], turn: -270, waypoints: [{ at: 0.5, offset: [0, 45] }] },
  ],
  second: {
    name: "Box",
    keys: ["IC", "P"],
    poses: { P: [-3, -6, 180], OC: [3, -6, 0], IC: [3, 6, 0], T: [-3, 6, 180] },
    grips: [...pieceGrips, "P right > T right leg", "IC right > OC right leg"],
  },
  nextSlots: { P: "OC", OC: "P" },
};
