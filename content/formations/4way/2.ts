import { takeCompressed, takeDonut, takeSidebody } from "../pieces";
import type { BlockSource, FourWaySlot } from "../source";

const donutGrips = takeDonut(["OC", "IC", "T"], "right");

export const source: BlockSource<FourWaySlot> = {
  first: {
    name: "Sidebody Donut",
    keys: ["P"],
    poses: { P: [0, -11, 180], OC: [0, -3, 90], IC: [6, 6, 210], T: [-5, 7, 335] },
    grips: [...donutGrips, ...takeSidebody("P", "OC", "left")],
  },
  inter: [
    { slots: ["P"], turn: 90, isPrinted: false },
    { slots: ["OC", "IC", "T"], turn: -360 },
  ],
  second: {
    name: "Side Flake Donut",
    keys: ["OC"],
    poses: { P: [0, -9, 270], OC: [0, -3, 90], IC: [6, 6, 210], T: [-5, 7, 335] },
    grips: [...donutGrips, ...takeCompressed("P", "OC", "left")],
  },
};
