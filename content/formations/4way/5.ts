import { reassignShape } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const opal: ShapeSource<FourWaySlot> = {
  name: "Opal",
  keys: ["IC", "OC"],
  poses: { P: [-3, -8, 330], OC: [-9, 1, 75], IC: [7, -1, 335], T: [1, 7, 80] },
  grips: ["OC left > P left leg", "T left > IC left leg", "IC left > P right leg", "OC right > T left leg"],
};

export const source: BlockSource<FourWaySlot> = {
  first: opal,
  // The offsets keep free hands clear of other subgroups, where they would look like grips.
  inter: [
    { slots: ["P", "OC"], turn: -90, isPrinted: false, waypoints: [{ at: 0.5, offset: [-40, -105] }] },
    { slots: ["IC", "T"], turn: -90, isPrinted: false, waypoints: [{ at: 0.5, offset: [40, 105] }] },
  ],
  second: reassignShape(opal, { P: "IC", OC: "T", IC: "P", T: "OC" }),
  nextSlots: { P: "OC", OC: "P", IC: "T", T: "IC" },
};
