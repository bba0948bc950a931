import type { Motion } from "../../src/core/formations/types";
import { describePosition } from "./describeMovement";

test.each([
  [0, "on your right"],
  [90, "ahead of you"],
  [180, "on your left"],
  [270, "behind you"],
])("with heading %d, a flyer further along the x axis is %s", (heading, expected) => {
  const poses = [
    { x: 0, y: 0, heading },
    { x: 200, y: 0, heading: 0 },
  ];
  const shape = { name: "Pair", poses, grips: [], keySlots: [] };
  const motion: Motion = { from: shape, to: shape, heldGrips: [], rotation: 0, subgroups: [] };
  expect(describePosition(motion, 0, 1, 0.5)).toBe(expected);
});
