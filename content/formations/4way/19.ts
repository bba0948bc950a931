import { takeBothWrists, takeCat, takeSidebody } from "../pieces";
import type { BlockSource, FourWaySlot } from "../source";

const pieceGrips = [...takeBothWrists("P", "OC"), ...takeSidebody("T", "IC", "left")];

export const source: BlockSource<FourWaySlot> = {
  first: {
    name: "Ritz",
    keys: ["IC"],
    poses: { P: [-1, -10, 195], OC: [-4, -1, 15], IC: [4, 2, 285], T: [2, 9, 15] },
    grips: [...pieceGrips, ...takeSidebody("IC", "OC", "right")],
  },
  inter: [
    { slots: ["P", "OC"], turn: 270 },
    { slots: ["IC", "T"], turn: 360 },
  ],
  second: {
    name: "Icepick",
    keys: ["IC"],
    poses: { P: [-13, 0, 90], OC: [-4, 0, 270], IC: [7, 0, 270], T: [7, 7, 0] },
    grips: [...pieceGrips, ...takeCat("IC", "OC")],
  },
};
