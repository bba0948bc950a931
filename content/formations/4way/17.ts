import { takeCompressed } from "../pieces";
import type { BlockSource, FourWaySlot } from "../source";

export const source: BlockSource<FourWaySlot> = {
  first: {
    name: "Danish Tee",
    keys: ["IC"],
    poses: { P: [0, -6, 270], OC: [0, 0, 90], IC: [10, 0, 270], T: [0, 6, 270] },
    grips: [
      ...takeCompressed("P", "OC", "left"),
      ...takeCompressed("T", "OC", "right"),
      "IC right > OC left arm",
      "IC left > OC right arm",
    ],
  },
  inter: [
    { slots: ["P", "OC", "T"], turn: -45, isPrinted: false },
    { slots: ["IC"], turn: 135, isPrinted: false, waypoints: [{ at: 0.5, offset: [90, 200] }] },
  ],
  second: {
    name: "Murphy",
    keys: ["IC"],
    poses: { P: [-6, -6, 135], OC: [6, -6, 45], IC: [-6, 6, 45], T: [6, 6, 315] },
    grips: ["P left > OC left leg", "T right > OC right leg", "IC left > P right wrist", "IC right > T left wrist"],
  },
  nextSlots: { P: "OC", OC: "P", IC: "T", T: "IC" },
};
