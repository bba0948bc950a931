import { takeBothWrists, takeCompressed, takeSidebody } from "../pieces";
import type { BlockSource, FourWaySlot } from "../source";
import { turnBothPieces } from "../techniques";

const pieceGrips = [...takeSidebody("P", "OC", "left"), ...takeSidebody("T", "IC", "left")];

export const source: BlockSource<FourWaySlot> = {
  first: {
    name: "Zig Zag",
    keys: ["IC", "OC"],
    poses: { P: [-3, -6, 190], OC: [-3.5, -1, 105], IC: [3.5, 1, 285], T: [3, 6, 10] },
    grips: [...pieceGrips, ...takeBothWrists("OC", "IC")],
  },
  ...turnBothPieces(-360),
  second: {
    name: "Marquis",
    keys: ["IC", "OC"],
    poses: { P: [7, 0, 270], OC: [2, 0, 180], IC: [-2, 0, 0], T: [-7, 0, 90] },
    grips: [...pieceGrips, ...takeCompressed("OC", "IC", "right")],
  },
};
