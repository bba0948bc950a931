import { takeCompressed } from "../pieces";
import type { BlockSource, FourWaySlot, GripSource } from "../source";

const pieceGrips: GripSource<FourWaySlot>[] = [
  "IC left > OC right leg",
  "T left > OC left leg",
  "T right > IC left leg",
];

export const source: BlockSource<FourWaySlot> = {
  first: {
    name: "Side Flake Opal",
    keys: ["IC"],
    poses: { P: [1, -10, 90], OC: [-9, 3, 265], IC: [2, -3, 270], T: [4, 8, 335] },
    grips: [...pieceGrips, ...takeCompressed("P", "IC", "right")],
  },
  // The offsets keep free hands clear of other subgroups, where they would look like grips.
  inter: [
    { slots: ["P"], turn: 540, waypoints: [{ at: 0.5, offset: [25, -80] }] },
    { slots: ["OC", "IC", "T"], turn: 180, waypoints: [{ at: 0.5, offset: [-15, 70] }] },
  ],
  second: {
    name: "Turf",
    keys: ["P"],
    poses: { P: [0, -8, 270], OC: [6, 0, 50], IC: [0, 8, 90], T: [-5, 0, 140] },
    grips: [...pieceGrips, "P left > T left leg", "OC left > P left leg"],
  },
  nextSlots: { P: "OC", OC: "P" },
};
