import { takeCat, takeCompressed } from "../pieces";
import type { BlockSource, FourWaySlot } from "../source";

export const source: BlockSource<FourWaySlot> = {
  first: {
    name: "Cat+Accordion",
    keys: ["OC"],
    poses: { P: [-4, -8, 315], OC: [-9, -3, 135], IC: [9, 0, 35], T: [3, 9, 35] },
    grips: [...takeCompressed("P", "OC", "left"), ...takeCat("T", "IC")],
  },
  // The offsets keep free hands clear of other subgroups, where they would look like grips.
  inter: [
    { slots: ["P"], turn: -180, isPrinted: false, waypoints: [{ at: 0.5, offset: [40, -40] }] },
    { slots: ["OC"], turn: -180, isPrinted: false, waypoints: [{ at: 0.5, offset: [-40, 40] }] },
    { slots: ["IC"], turn: -180, isPrinted: false },
    { slots: ["T"], turn: -180, isPrinted: false },
  ],
  second: {
    name: "Cat+Accordion",
    keys: ["P"],
    poses: { P: [-4, -8, 135], OC: [-9, -3, 315], IC: [9, 0, 215], T: [3, 9, 215] },
    grips: [...takeCompressed("P", "OC", "right"), ...takeCat("IC", "T")],
  },
};
