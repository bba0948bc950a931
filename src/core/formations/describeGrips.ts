import { getSlot } from "./slots";
import type { Discipline, Grip } from "./types";

/** A wrist grip is mutual, so it is also listed for its target. */
function getOwnGrips(grips: readonly Grip[], slot: number): Grip[] {
  return grips.flatMap((grip) => {
    if (grip.slot === slot) return [grip];
    if (grip.part !== "wrist" || grip.targetSlot !== slot) return [];
    return [{ ...grip, slot, hand: grip.side, targetSlot: grip.slot, side: grip.hand }];
  });
}

function describeLimbs(grips: readonly Grip[]): string {
  return grips
    .map(({ side, part }) => `${side} ${part}`)
    .sort()
    .join(" and ");
}

/** What `slot` takes and presents in `grips`, as sentences: "You take Outside Center's right arm and right leg." */
export function describeGrips(grips: readonly Grip[], discipline: Discipline, slot: number): string {
  const getName = (otherSlot: number): string => getSlot(discipline, otherSlot).name;
  const ownGrips = getOwnGrips(grips, slot);
  const targets = [...new Set(ownGrips.map((grip) => grip.targetSlot))].map(
    (target) => `${getName(target)}'s ${describeLimbs(ownGrips.filter((grip) => grip.targetSlot === target))}`,
  );
  const receivedGrips = grips.filter((grip) => grip.targetSlot === slot && grip.part !== "wrist");
  const received = [...new Set(receivedGrips.map((grip) => grip.slot))].map(
    (holder) => `${getName(holder)} takes your ${describeLimbs(receivedGrips.filter((grip) => grip.slot === holder))}.`,
  );
  return [targets.length > 0 ? `You take ${targets.join(" and ")}.` : "You take no grips.", ...received].join(" ");
}
