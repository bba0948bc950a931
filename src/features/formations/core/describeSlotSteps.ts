import { describeGrips } from "../../../core/formations/describeGrips";
import { describeInterTurn } from "../../../core/formations/describeTurn";
import type { Panel } from "../../../core/formations/drawing/drawFormation";
import { getInterMotion } from "../../../core/formations/motion/getInterMotion";
import { getSlot } from "../../../core/formations/slots";
import type { Discipline, FormationModel, Shape, TechniqueName } from "../../../core/formations/types";

export interface SlotStep {
  panel: Panel;
  name: string;
  /** The slot's grips in a shape, or its turn in the inter. */
  text: string;
  /** Who keys the shape. */
  keyText?: string;
}

function describeKey({ keySlots }: Shape, discipline: Discipline, slot: number): string | undefined {
  const otherNames = keySlots.filter((other) => other !== slot).map((other) => getSlot(discipline, other).name);
  const names = keySlots.includes(slot) ? ["You", ...otherNames] : otherNames;
  if (names.length === 0) return undefined;
  return `${names.join(" and ")} ${names.length === 1 && otherNames.length === 1 ? "keys" : "key"}.`;
}

/** The job of `slot` in words, one step per panel. For mirrored words, pass a mirrored `formation`. */
export function describeSlotSteps(
  { geometry, discipline }: FormationModel,
  slot: number,
  technique?: TechniqueName,
): SlotStep[] {
  const describeShape = (panel: Panel, shape: Shape): SlotStep => ({
    panel,
    name: shape.name,
    text: describeGrips(shape.grips, discipline, slot),
    keyText: describeKey(shape, discipline, slot),
  });
  const first = describeShape("first", geometry.first);
  const motion = getInterMotion(geometry, technique);
  if (!motion) return [first];
  const inter: SlotStep = { panel: "inter", name: "Inter", text: describeInterTurn(motion, discipline, slot) };
  return [first, inter, describeShape("second", motion.to)];
}

export function isSlotSwitching({ geometry }: FormationModel): boolean {
  return geometry.block?.nextSlots.some((nextSlot, slot) => nextSlot !== slot) ?? false;
}

/** The slot that `slot` continues in after the formation, as a sentence, if it is another one. */
export function describeSlotSwitch({ geometry, discipline }: FormationModel, slot: number): string | undefined {
  const nextSlot = geometry.block?.nextSlots[slot] ?? slot;
  return nextSlot === slot ? undefined : `You continue the dive as ${getSlot(discipline, nextSlot).name}.`;
}
