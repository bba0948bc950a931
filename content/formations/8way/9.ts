import { takeCat, takeCompressed, takeSidebody, takeStar } from "../pieces";
import type { BlockSource, EightWaySlot } from "../source";

const pieceGrips = [...takeSidebody("P", "OF", "left"), ...takeSidebody("T", "IR", "right"), ...takeCat("IF", "IC")];

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Taj",
    keys: ["IC", "OC"],
    poses: {
      P: [21, 12, 160],
      OF: [24, 20, 70],
      IF: [36, 22, 240],
      OC: [11, 27, 100],
      IC: [25, 27, 250],
      OR: [15, 38, 40],
      IR: [29, 33, 70],
      T: [32, 42, 340],
    },
    grips: [
      ...pieceGrips,
      ...takeCompressed("IC", "OF", "right"),
      ...takeCompressed("IC", "IR", "left"),
      "OC left > OF right leg",
      "OR left > OC right wrist",
      "OR right > IR left leg",
    ],
  },
  inter: [
    { slots: ["P", "OF"], turn: -270 },
    { slots: ["IF", "IC"], turn: -360 },
    { slots: ["OC", "OR"], turn: 360 },
    { slots: ["IR", "T"], turn: 270 },
  ],
  second: {
    name: "Mahal",
    keys: ["IC", "OC"],
    poses: {
      P: [27, 9, 250],
      OF: [19, 13, 160],
      IF: [41, 15, 245],
      OC: [13, 20, 100],
      IC: [30, 19, 250],
      OR: [16, 29, 40],
      IR: [26, 29, 340],
      T: [35, 26, 250],
    },
    grips: [...pieceGrips, ...takeStar(["OF", "IC", "IR", "OR", "OC"])],
  },
};
