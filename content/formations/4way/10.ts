import { takeCompressed } from "../pieces";
import type { BlockSource, FourWaySlot, GripSource } from "../source";

const pieceGrips: GripSource<FourWaySlot>[] = ["OC right > P left leg", "T right > IC left leg"];

export const source: BlockSource<FourWaySlot> = {
  first: {
    name: "Diamond",
    keys: ["T"],
    poses: { P: [-1, -10, 345], OC: [-6, 0, 0], IC: [6, 0, 0], T: [0, 10, 0] },
    grips: [...pieceGrips, "IC left > P right leg", "T left > OC right leg"],
  },
  inter: [
    { slots: ["P", "OC"], turn: -180 },
    { slots: ["IC", "T"], turn: 360 },
  ],
  second: {
    name: "Bunyip",
    keys: ["OC", "T"],
    poses: { P: [-6, 4, 180], OC: [0, -5, 180], IC: [6, -4, 0], T: [0, 5, 0] },
    grips: [...pieceGrips, ...takeCompressed("OC", "IC", "left"), ...takeCompressed("P", "T", "left")],
  },
  nextSlots: { P: "OC", OC: "P" },
};
