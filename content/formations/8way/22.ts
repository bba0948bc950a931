import { takeCompressed } from "../pieces";
import type { BlockSource, EightWaySlot, GripSource } from "../source";

const pieceGrips: GripSource<EightWaySlot>[] = [
  "P right > IC right wrist",
  "IF left > IC right leg",
  "T right > OC right wrist",
  "OR left > OC right leg",
];

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Old Bone",
    keys: ["OF", "IR"],
    poses: {
      P: [-4.5, -14, 140],
      OF: [0, -2.5, 90],
      IF: [4.5, -14, 220],
      OC: [0, 7.5, 90],
      IC: [0, -7.5, 270],
      OR: [-4.5, 14, 40],
      IR: [0, 2.5, 270],
      T: [4.5, 14, 320],
    },
    grips: [
      ...pieceGrips,
      "P left > IF right wrist",
      ...takeCompressed("IC", "OF", "left"),
      ...takeCompressed("OF", "IR", "right"),
      ...takeCompressed("IR", "OC", "left"),
      "T left > OR right wrist",
    ],
  },
  inter: [
    { slots: ["P", "IF", "IC"], turn: 0 },
    { slots: ["OC", "OR", "T"], turn: 0 },
    // OF and IR leave the line forwards and pass outside the three-way pieces.
    {
      slots: ["OF"],
      turn: 0,
      waypoints: [
        { at: 0.35, offset: [320, 60] },
        { at: 0.65, offset: [320, -80] },
      ],
    },
    {
      slots: ["IR"],
      turn: 0,
      waypoints: [
        { at: 0.35, offset: [-320, -60] },
        { at: 0.65, offset: [-320, 80] },
      ],
    },
  ],
  second: {
    name: "Compressed Stairstep Diamonds",
    keys: ["IC", "OC"],
    poses: {
      P: [-8, -7.5, 90],
      OF: [0, -12.5, 90],
      IF: [8, -7.5, 270],
      OC: [0, 2.5, 90],
      IC: [0, -2.5, 270],
      OR: [-8, 7.5, 90],
      IR: [0, 12.5, 270],
      T: [8, 7.5, 270],
    },
    grips: [
      ...pieceGrips,
      "P left > OF right leg",
      "IF right > OF right wrist",
      ...takeCompressed("IC", "OC", "left"),
      "T left > IR right leg",
      "OR right > IR right wrist",
    ],
  },
};
