import { LEVEL_SEPARATION } from "./body";
import { getElement } from "./getElement";
import { sampleKeyframes } from "./motion/getMotionFrame";
import { getSlot } from "./slots";
import type { Discipline, Motion, Subgroup } from "./types";

/** A turn that no card prints is rounded to a multiple of this. */
const ROUNDING_DEGREES = 15;

export function getSlotSubgroup(motion: Motion, slot: number): Subgroup {
  return getElement(
    motion.subgroups,
    motion.subgroups.findIndex((subgroup) => subgroup.slots.includes(slot)),
  );
}

/** Degrees clockwise (to the flyer's right) that `slot` turns in `motion`: the official figure where one is printed. */
export function getTurnDegrees(motion: Motion, slot: number): number {
  const { turn, printedDegrees } = getSlotSubgroup(motion, slot);
  const flownDegrees = sampleKeyframes(turn, 1);
  const degrees = printedDegrees ?? Math.round(Math.abs(flownDegrees) / ROUNDING_DEGREES) * ROUNDING_DEGREES;
  return flownDegrees < 0 && degrees > 0 ? -degrees : degrees;
}

function describeLevel(motion: Motion, subgroup: Subgroup): string {
  const isOver = ({ height }: Subgroup): boolean => Math.max(...height) >= LEVEL_SEPARATION;
  if (isOver(subgroup)) return ", going over";
  return motion.subgroups.some(isOver) ? ", going under" : "";
}

function formatMove(motion: Motion, discipline: Discipline, slot: number, qualifier: string): string {
  const subgroup = getSlotSubgroup(motion, slot);
  const degrees = getTurnDegrees(motion, slot);
  const direction = degrees > 0 ? "right" : "left";
  const turn = degrees === 0 ? "Hold your heading" : `Turn ${qualifier}${Math.abs(degrees)}° ${direction}`;
  const partners = subgroup.slots.filter((other) => other !== slot).map((other) => getSlot(discipline, other).name);
  const partnerList = [partners.slice(0, -1).join(", "), ...partners.slice(-1)].filter(Boolean).join(" and ");
  return `${turn}${partnerList && ` with ${partnerList}`}${describeLevel(motion, subgroup)}.`;
}

/** The move of `slot` in an inter or a transition, as a short cue: "Turn 360° left with Point, going over." */
export function describeTurn(motion: Motion, discipline: Discipline, slot: number): string {
  return formatMove(motion, discipline, slot, "");
}

/** As `describeTurn`, but a turn that the official diagram does not print is given as an estimate. */
export function describeInterTurn(motion: Motion, discipline: Discipline, slot: number): string {
  return formatMove(motion, discipline, slot, getSlotSubgroup(motion, slot).printedDegrees === null ? "about " : "");
}
