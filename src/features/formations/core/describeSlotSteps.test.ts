import { STAR, STAR_SHAPE, SWITCHING_BLOCK } from "../../../core/formations/testing/testFormations";
import { describeSlotSteps, describeSlotSwitch, isSlotSwitching } from "./describeSlotSteps";

test("a block's steps are its first formation, inter and second formation", () => {
  expect(describeSlotSteps(SWITCHING_BLOCK, 0).map(({ name }) => name)).toEqual(["Star", "Inter", "Second Star"]);
});

test.each([
  [[2], "Inside Center keys."],
  [[0], "You key."],
  [[2, 0], "You and Inside Center key."],
  [[1, 2], "Outside Center and Inside Center key."],
  [[], undefined],
])("for Point, the key slots %j read %j", (keySlots, expected) => {
  const formation = { ...STAR, geometry: { first: { ...STAR_SHAPE, keySlots } } };
  expect(describeSlotSteps(formation, 0)[0].keyText).toBe(expected);
});

test("only the flyers who switch are told their next slot", () => {
  expect(describeSlotSwitch(SWITCHING_BLOCK, 0)).toBe("You continue the dive as Outside Center.");
  expect(describeSlotSwitch(SWITCHING_BLOCK, 3)).toBeUndefined();
});

test("a random switches no slots", () => {
  expect(isSlotSwitching(STAR)).toBe(false);
});
