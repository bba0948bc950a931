/** Returns the plans in slot order, with the plan of `userSlotIndex` first. */
export function sortSlotPlans<SlotPlan extends { slotIndex: number }>(
  slotPlans: readonly SlotPlan[],
  userSlotIndex: number | undefined,
): SlotPlan[] {
  const getRank = ({ slotIndex }: SlotPlan): number => (slotIndex === userSlotIndex ? -1 : slotIndex);
  return [...slotPlans].sort((left, right) => getRank(left) - getRank(right));
}
