import { isSameGrip } from "../../src/core/formations/grips";
import type { Grip, Shape } from "../../src/core/formations/types";
import type { BlockTechnique } from "../library/listBlockTechniques";
import { formatSlots } from "./formatSlots";

interface Contacts {
  /** The slots that the flyer holds. A wrist grip is mutual, so it counts here for both flyers. */
  takenSlots: number[];
  holderSlots: number[];
}

function getContacts(grips: readonly Grip[], slot: number): Contacts {
  const receivedGrips = grips.filter(({ targetSlot }) => targetSlot === slot);
  return {
    takenSlots: [
      ...grips.filter((grip) => grip.slot === slot).map(({ targetSlot }) => targetSlot),
      ...receivedGrips.filter(({ part }) => part === "wrist").map((grip) => grip.slot),
    ],
    holderSlots: receivedGrips.filter(({ part }) => part !== "wrist").map((grip) => grip.slot),
  };
}

/** The contacts of `slot` in `shape` that are open during the inter. */
export function getChangingContacts({ motion }: BlockTechnique, shape: Shape, slot: number): Contacts {
  const isHeld = (grip: Grip): boolean => motion.heldGrips.some((heldGrip) => isSameGrip(heldGrip, grip));
  const changingGrips = shape.grips.filter((grip) => !isHeld(grip));
  return getContacts(changingGrips, slot);
}

/** "Let go of Inside Center.", or an empty string for a flyer who releases nothing. */
export function describeRelease(block: BlockTechnique, slot: number): string {
  const { takenSlots } = getChangingContacts(block, block.motion.from, slot);
  return takenSlots.length > 0 ? `Let go of ${formatSlots(block.formation.discipline, takenSlots)}.` : "";
}

/** "Stay linked to Point." */
export function describeHold({ formation, motion }: BlockTechnique, slot: number): string {
  const { takenSlots, holderSlots } = getContacts(motion.heldGrips, slot);
  const linkedSlots = [...takenSlots, ...holderSlots];
  if (linkedSlots.length === 0) return "Fly with no grips.";
  return `Stay linked to ${formatSlots(formation.discipline, linkedSlots)}.`;
}

/** "Get ready to take Tail and to present to Point.", or an empty string for a flyer with no new contact. */
export function describeClose(block: BlockTechnique, slot: number): string {
  const { discipline } = block.formation;
  const { takenSlots, holderSlots } = getChangingContacts(block, block.motion.to, slot);
  const presentedSlots = holderSlots.filter((holderSlot) => !takenSlots.includes(holderSlot));
  const actions = [
    ...(takenSlots.length > 0 ? [`to take ${formatSlots(discipline, takenSlots)}`] : []),
    ...(presentedSlots.length > 0 ? [`to present to ${formatSlots(discipline, presentedSlots)}`] : []),
  ];
  return actions.length > 0 ? `Get ready ${actions.join(" and ")}.` : "";
}
