import type { BlockSource, EightWaySlot, GripSource } from "../source";

const pieceGrips: GripSource<EightWaySlot>[] = [
  "P right > OF left wrist",
  "IF right > IC left wrist",
  "T right > IR left wrist",
  "OR right > OC left wrist",
];

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Stereo Bipoles",
    keys: ["P", "T"],
    poses: {
      P: [0, -12, 185],
      OF: [-7, -11, 150],
      IF: [6, -5, 95],
      OC: [-8, -2, 220],
      IC: [8, 2, 40],
      OR: [-6, 5, 275],
      IR: [7, 11, 330],
      T: [0, 12, 5],
    },
    grips: [
      ...pieceGrips,
      "P left > IF left leg",
      "OF right > OC right leg",
      "T left > OR left leg",
      "IR right > IC right leg",
    ],
  },
  inter: [
    { slots: ["P", "OF"], turn: 180, isPrinted: false, waypoints: [{ at: 0.5, offset: [0, -50] }] },
    { slots: ["IF", "IC"], turn: -180, isPrinted: false, waypoints: [{ at: 0.5, offset: [50, 0] }] },
    { slots: ["OC", "OR"], turn: -180, isPrinted: false, waypoints: [{ at: 0.5, offset: [-50, 0] }] },
    { slots: ["IR", "T"], turn: 180, isPrinted: false, waypoints: [{ at: 0.5, offset: [0, 50] }] },
  ],
  second: {
    name: "Stereo Bipoles",
    keys: ["IC", "OC"],
    poses: {
      P: [-5, -6, 5],
      OF: [2, -8, 310],
      IF: [12, 0, 275],
      OC: [-11, 7, 60],
      IC: [11, -7, 240],
      OR: [-12, 0, 95],
      IR: [-2, 8, 130],
      T: [5, 6, 185],
    },
    grips: [
      ...pieceGrips,
      "IF left > T left leg",
      "IC right > OF right leg",
      "OR left > P left leg",
      "OC right > IR right leg",
    ],
  },
  // Each pair turns half a circle, so the partners end in each other's positions.
  nextSlots: { P: "OF", OF: "P", IF: "IC", IC: "IF", OC: "OR", OR: "OC", IR: "T", T: "IR" },
};
