import { getSlotSubgroup, getTurnDegrees } from "../../../src/core/formations/describeTurn";
import { getElement } from "../../../src/core/formations/getElement";
import { getSlot } from "../../../src/core/formations/slots";
import type { Discipline, Shape } from "../../../src/core/formations/types";
import type { BlockTechnique } from "../../library/listBlockTechniques";
import { describeTravel, formatTurn, getCrossingLevel, getTurnedDegrees } from "../../plans/describeMovement";
import { formatSlots } from "../../plans/formatSlots";

const NO_BREAK_SPACE = "\u00a0";

export function describeKeySlots({ keySlots }: Shape, discipline: Discipline): string {
  return `Key: ${formatSlots(discipline, keySlots)}`;
}

/** One line per distinct move, such as "P+OC, IC+T: 90° left". */
function listMoveLines({ formation, motion }: BlockTechnique, describeMove: (slot: number) => string): string[] {
  const namesByMove = new Map<string, string[]>();
  for (const { slots } of motion.subgroups) {
    const move = describeMove(getElement(slots, 0));
    const name = slots.map((slot) => getSlot(formation.discipline, slot).letters).join("+");
    namesByMove.set(move, [...(namesByMove.get(move) ?? []), name]);
  }
  const isEveryoneSolo = motion.subgroups.length === motion.from.poses.length;
  const wholeTeamName = isEveryoneSolo ? "Everyone" : "Each piece";
  return [...namesByMove].map(
    ([move, names]) => `${namesByMove.size === 1 ? wholeTeamName : names.join(", ")}: ${move}`,
  );
}

function describeMoveAt({ motion }: BlockTechnique, slot: number, progress: number): string {
  const isSolo = getSlotSubgroup(motion, slot).slots.length === 1;
  if (getTurnDegrees(motion, slot) === 0) return isSolo ? describeTravel(motion, slot) : "hold heading";
  const turnedDegrees = getTurnedDegrees(motion, slot, progress);
  const turn = turnedDegrees === 0 ? "start the turn" : formatTurn(turnedDegrees).replace(" ", NO_BREAK_SPACE);
  return [turn, getCrossingLevel(motion, slot, progress)].filter(Boolean).join(", ");
}

/** The caption of a block's picture at `progress`, for the whole team. */
export function describeTeamStep(block: BlockTechnique, progress: number): string {
  const { formation, motion, nextSlots } = block;
  if (progress === 0) return describeKeySlots(motion.from, formation.discipline);
  if (progress < 1) return listMoveLines(block, (slot) => describeMoveAt(block, slot, progress)).join("\n");

  const switchingSlots = nextSlots.filter((nextSlot, slot) => nextSlot !== slot);
  const switchingNames =
    switchingSlots.length === nextSlots.length ? "All pairs" : formatSlots(formation.discipline, switchingSlots);
  const switchLines = switchingSlots.length > 0 ? [`${switchingNames} switch slots`] : [];
  return [describeKeySlots(motion.to, formation.discipline), ...switchLines].join("\n");
}
