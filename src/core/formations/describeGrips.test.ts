import { describeGrips } from "./describeGrips";
import { STAR_SHAPE } from "./testing/testFormations";
import type { Grip } from "./types";

const SIDEBODY_GRIPS: Grip[] = [
  { slot: 2, hand: "left", targetSlot: 1, side: "right", part: "leg" },
  { slot: 2, hand: "right", targetSlot: 1, side: "right", part: "arm" },
];

test("names a partner once for two grips", () => {
  expect(describeGrips(SIDEBODY_GRIPS, "4way", 2)).toBe("You take Outside Center's right arm and right leg.");
});

test("tells a flyer without grips who takes theirs", () => {
  expect(describeGrips(SIDEBODY_GRIPS, "4way", 1)).toBe(
    "You take no grips. Inside Center takes your right arm and right leg.",
  );
});

test("describes a wrist grip to both of its flyers", () => {
  expect(describeGrips(STAR_SHAPE.grips, "4way", 0)).toBe(
    "You take Outside Center's left wrist and Inside Center's right wrist.",
  );
});
