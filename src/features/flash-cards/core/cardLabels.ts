import { getSlot } from "../../../core/formations/slots";
import type { Discipline, FormationModel, Shape } from "../../../core/formations/types";
import { describeSlotSteps, describeSlotSwitch } from "../../formations/core/describeSlotSteps";
import { getFormationTitle } from "../../formations/core/getFormationTitle";

/** What the front of a card shows. */
export type CardFront = "code" | "picture";

function describeShape({ grips }: Shape, discipline: Discipline): string {
  const getName = (slot: number): string => getSlot(discipline, slot).name;
  return grips
    .map(({ slot, targetSlot, side, part }) => `${getName(slot)} takes ${getName(targetSlot)}'s ${side} ${part}.`)
    .join(" ");
}

/** The diagram in words, without its code or name. */
function describePicture({ geometry: { first, block }, discipline }: FormationModel): string {
  const firstText = describeShape(first, discipline);
  return block ? `${firstText} After the inter: ${describeShape(block.second, discipline)}` : firstText;
}

/** The screen-reader label of a card's front. It never contains the answer. */
export function getQuestionLabel(formation: FormationModel, front: CardFront): string {
  return front === "code"
    ? `${getFormationTitle(formation)}. What does it look like?`
    : `Which formation is this? ${describePicture(formation)}`;
}

function describeJob(formation: FormationModel, slot: number): string {
  const stepTexts = describeSlotSteps(formation, slot).map(({ text }) => text);
  return [...stepTexts, describeSlotSwitch(formation, slot)].filter(Boolean).join(" ");
}

/** The screen-reader label of a card's back: the job of `slot`, or every grip when there is no slot. */
export function getAnswerLabel(formation: FormationModel, slot: number | undefined): string {
  const details = slot === undefined ? describePicture(formation) : describeJob(formation, slot);
  return `${getFormationTitle(formation)}, ${formation.name}. ${details}`;
}
