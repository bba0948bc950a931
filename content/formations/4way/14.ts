import { reassignShape } from "../pieces";
import type { BlockSource, FourWaySlot, ShapeSource } from "../source";

const bipole: ShapeSource<FourWaySlot> = {
  name: "Bipole",
  keys: ["P", "T"],
  poses: { P: [0, -10, 180], OC: [-10, 0, 270], IC: [10, 0, 90], T: [0, 10, 0] },
  grips: ["P right > OC right leg", "P left > IC left leg", "T left > OC left leg", "T right > IC right leg"],
};

export const source: BlockSource<FourWaySlot> = {
  first: bipole,
  // The offsets keep free hands clear of other subgroups, where they would look like grips.
  inter: [
    { slots: ["P"], turn: 540, waypoints: [{ at: 0.5, offset: [0, -35] }] },
    { slots: ["OC"], turn: -540, waypoints: [{ at: 0.5, offset: [-35, 0] }] },
    { slots: ["IC"], turn: -540, waypoints: [{ at: 0.5, offset: [35, 0] }] },
    { slots: ["T"], turn: 540, waypoints: [{ at: 0.5, offset: [0, 35] }] },
  ],
  second: reassignShape(bipole, { P: "IC", IC: "T", T: "OC", OC: "P" }),
};
