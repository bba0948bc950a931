import { takeCompressed, takeStar } from "../pieces";
import type { BlockSource, EightWaySlot, GripSource } from "../source";

const pieceGrips: GripSource<EightWaySlot>[] = [
  "P right > OF left leg",
  "IF left > IC right leg",
  "OR left > OC right leg",
  "T right > IR left leg",
];

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Zippers",
    keys: ["OF", "IR"],
    poses: {
      P: [-4, -15, 150],
      OF: [-4, -5, 145],
      IF: [4, -15, 210],
      OC: [-4, 5, 35],
      IC: [4, -5, 215],
      OR: [-4, 15, 30],
      IR: [4, 5, 325],
      T: [4, 15, 330],
    },
    grips: [...pieceGrips, ...takeStar(["OF", "IC", "IR", "OC"]), "P left > IF right wrist", "OR right > T left wrist"],
  },
  inter: [
    { slots: ["P", "OF"], turn: -65, isPrinted: false },
    { slots: ["IF", "IC"], turn: -95, isPrinted: false },
    { slots: ["OC", "OR"], turn: -95, isPrinted: false },
    { slots: ["IR", "T"], turn: -65, isPrinted: false },
  ],
  second: {
    name: "Double Yuans",
    keys: ["OF", "IR"],
    poses: {
      P: [-14, -5, 65],
      OF: [-5, -2.5, 90],
      IF: [5, -2.5, 90],
      OC: [-14, 4, 310],
      IC: [14, -4, 130],
      OR: [-5, 2.5, 270],
      IR: [5, 2.5, 270],
      T: [14, 5, 245],
    },
    grips: [
      ...pieceGrips,
      ...takeCompressed("OF", "OR", "right"),
      ...takeCompressed("IF", "IR", "right"),
      "OF left > IF left leg",
      "IR left > OR left leg",
      "OC right > P right leg",
      "IC right > T right leg",
    ],
  },
};
