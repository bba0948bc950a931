import fc from "fast-check";
import { sortSlotPlans } from "./sortSlotPlans";

test("puts the user's slot first and the others in slot order", () => {
  const slotIndexes = [0, 1, 2, 3, 4, 5, 6, 7];
  const userSlot = fc.option(fc.constantFrom(...slotIndexes), { nil: undefined });
  const property = fc.property(fc.shuffledSubarray(slotIndexes), userSlot, (indexes, userSlotIndex) => {
    const others = slotIndexes.filter((index) => indexes.includes(index) && index !== userSlotIndex);
    const expected = [...indexes.filter((index) => index === userSlotIndex), ...others];

    const sorted = sortSlotPlans(
      indexes.map((slotIndex) => ({ slotIndex })),
      userSlotIndex,
    );

    expect(sorted.map(({ slotIndex }) => slotIndex)).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});
