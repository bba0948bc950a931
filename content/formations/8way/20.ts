import { takeCat, takeCompressed } from "../pieces";
import type { BlockSource, EightWaySlot } from "../source";

const pieceGrips = [...takeCat("OF", "P"), ...takeCat("IC", "IF"), ...takeCat("OR", "OC"), ...takeCat("T", "IR")];

export const source: BlockSource<EightWaySlot> = {
  first: {
    name: "Cat Diamond",
    keys: ["IR"],
    poses: {
      P: [-5, -19, 345],
      OF: [-3, -11, 345],
      IF: [3, -5, 345],
      OC: [-5, -3, 345],
      IC: [5, 3, 345],
      OR: [-3, 5, 345],
      IR: [3, 11, 345],
      T: [5, 19, 345],
    },
    grips: [
      ...pieceGrips,
      "OC right > OF left leg",
      "IF left > OF right leg",
      "IR left > OR right leg",
      "IR right > IC left leg",
    ],
  },
  inter: [
    { slots: ["P", "OF"], turn: 180, isPrinted: false },
    { slots: ["IF", "IC"], turn: -180, isPrinted: false },
    { slots: ["OC", "OR"], turn: 0 },
    { slots: ["IR", "T"], turn: 0 },
  ],
  second: {
    name: "Cat Accordion",
    keys: ["P"],
    poses: {
      P: [-2.5, 0, 180],
      OF: [-2.5, -8, 180],
      IF: [7.5, 0, 180],
      OC: [-7.5, 0, 0],
      IC: [7.5, -8, 180],
      OR: [-7.5, 8, 0],
      IR: [2.5, 0, 0],
      T: [2.5, 8, 0],
    },
    grips: [
      ...pieceGrips,
      ...takeCompressed("OC", "P", "right"),
      ...takeCompressed("P", "IR", "left"),
      ...takeCompressed("IR", "IF", "right"),
    ],
  },
};
