import type { Schemas } from "../../src/api/types";
import { describeGrips } from "../../src/core/formations/describeGrips";
import { describeInterTurn, getSlotSubgroup, getTurnDegrees } from "../../src/core/formations/describeTurn";
import { getElement } from "../../src/core/formations/getElement";
import type { Discipline, Shape } from "../../src/core/formations/types";
import type { BlockTechnique } from "../library/listBlockTechniques";
import { describeClose, describeHold, describeRelease, getChangingContacts } from "./describeInterGrips";
import { describePosition, describeTravel, formatTurn, getCrossingLevel, getTurnedDegrees } from "./describeMovement";
import { formatSlots } from "./formatSlots";
import type { PlanStep } from "./listPlanSteps";

export type PlanRow = Schemas["ContinuityPlan"]["slots"][number]["rows"][number];

const CROSSING_SENTENCES = { over: "You are going over.", under: "You are going under." };

function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(" ");
}

function describeKey({ keySlots }: Shape, discipline: Discipline, slot: number): string {
  if (!keySlots.includes(slot)) return `Watch ${formatSlots(discipline, keySlots)}.`;
  const otherSlots = keySlots.filter((keySlot) => keySlot !== slot);
  if (otherSlots.length === 0) return "Yours. Give it when every grip is on.";
  return `Shared with ${formatSlots(discipline, otherSlots)}. Give it when every grip is on.`;
}

/** Locates the flyer with whom `slot` closes the second formation, or else the one who keys it. */
function describeReference(block: BlockTechnique, slot: number, progress: number): string | undefined {
  const { formation, motion } = block;
  const { takenSlots, holderSlots } = getChangingContacts(block, motion.to, slot);
  const ownSlots = getSlotSubgroup(motion, slot).slots;
  const referenceSlot = [...takenSlots, ...holderSlots, ...motion.to.keySlots].find(
    (otherSlot) => !ownSlots.includes(otherSlot),
  );
  if (referenceSlot === undefined) return undefined;
  const position = describePosition(motion, slot, referenceSlot, progress);
  return `${formatSlots(formation.discipline, [referenceSlot])} is ${position}.`;
}

function describeTurnProgress({ motion }: BlockTechnique, slot: number, progress: number): string {
  const totalDegrees = getTurnDegrees(motion, slot);
  if (totalDegrees === 0) return `Hold your heading and ${describeTravel(motion, slot)}.`;
  const turnedDegrees = Math.abs(getTurnedDegrees(motion, slot, progress));
  return turnedDegrees === 0
    ? `Start your ${formatTurn(totalDegrees)}.`
    : `${turnedDegrees}° of ${formatTurn(totalDegrees)}.`;
}

function describeStop({ formation, motion, nextSlots }: BlockTechnique, slot: number): string {
  const totalDegrees = getTurnDegrees(motion, slot);
  const qualifier = getSlotSubgroup(motion, slot).printedDegrees === null ? "about " : "";
  const nextSlot = getElement(nextSlots, slot);
  return joinSentences(
    totalDegrees === 0 ? "Stop on your heading." : `Stop at ${qualifier}${formatTurn(totalDegrees)}.`,
    nextSlot !== slot && `Continue as ${formatSlots(formation.discipline, [nextSlot])}.`,
  );
}

/** The notes for `slot` at each of `steps`, whose first and last are the block's two formations. */
export function createPlanRows(block: BlockTechnique, steps: readonly PlanStep[], slot: number): PlanRow[] {
  const { motion } = block;
  const { discipline } = block.formation;
  const partnerSlots = getSlotSubgroup(motion, slot).slots.filter((otherSlot) => otherSlot !== slot);
  const partner = partnerSlots.length > 0 ? formatSlots(discipline, partnerSlots) : "Solo";
  const createShapeRow = (shape: Shape, turn: string): PlanRow => ({
    grips: describeGrips(shape.grips, discipline, slot),
    partner,
    turn,
    key: describeKey(shape, discipline, slot),
  });

  const interRows = steps.slice(1, -1).map(({ progress }, index, interSteps): PlanRow => {
    const crossingLevel = getCrossingLevel(motion, slot, progress);
    return {
      grips: joinSentences(
        index === 0 && describeRelease(block, slot),
        describeHold(block, slot),
        index === interSteps.length - 1 && describeClose(block, slot),
      ),
      partner,
      turn: joinSentences(
        describeTurnProgress(block, slot, progress),
        crossingLevel ? CROSSING_SENTENCES[crossingLevel] : describeReference(block, slot, progress),
      ),
      key: "",
    };
  });
  const move = describeInterTurn(motion, discipline, slot);
  return [
    createShapeRow(motion.from, `On the key, ${move.charAt(0).toLowerCase()}${move.slice(1)}`),
    ...interRows,
    createShapeRow(motion.to, describeStop(block, slot)),
  ];
}
