import { getElement } from "./getElement";
import type { Grip } from "./types";

export function isSameGrip(first: Grip, second: Grip): boolean {
  "worklet";
  if (first.part !== second.part) return false;
  const isIdentical =
    first.slot === second.slot &&
    first.hand === second.hand &&
    first.targetSlot === second.targetSlot &&
    first.side === second.side;
  const isReversed =
    first.slot === second.targetSlot &&
    first.hand === second.side &&
    first.targetSlot === second.slot &&
    first.side === second.hand;
  return isIdentical || (first.part === "wrist" && isReversed);
}

/** Replaces each slot of `grip` with `newSlots[slot]`. */
export function reassignGrip<AnyGrip extends Grip>(grip: AnyGrip, newSlots: readonly number[]): AnyGrip {
  "worklet";
  return { ...grip, slot: getElement(newSlots, grip.slot), targetSlot: getElement(newSlots, grip.targetSlot) };
}
