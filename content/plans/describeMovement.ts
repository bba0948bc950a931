import { LEVEL_SEPARATION } from "../../src/core/formations/body";
import { getSlotSubgroup, getTurnDegrees } from "../../src/core/formations/describeTurn";
import { getElement } from "../../src/core/formations/getElement";
import { getMotionFrame, sampleKeyframes } from "../../src/core/formations/motion/getMotionFrame";
import type { Motion, Point, Pose, Subgroup } from "../../src/core/formations/types";
import { getDistance, getHeading, normalizeDegrees } from "../../src/core/formations/vectors";

const ROUNDING_DEGREES = 15;
/** Centimetres. A shorter move reads as staying in place. */
const MIN_TRAVEL_DISTANCE = 40;
/** Clockwise from the flyer's heading. */
const POSITION_LABELS = ["ahead of you", "on your right", "behind you", "on your left"];
const TRAVEL_LABELS = ["move forward", "slide right", "move back", "slide left"];

function getQuadrantIndex(viewer: Pose, target: Point): number {
  return (Math.round(normalizeDegrees(getHeading(viewer, target) - viewer.heading) / 90) + 4) % 4;
}

/** "360° left". */
export function formatTurn(clockwiseDegrees: number): string {
  return `${Math.abs(clockwiseDegrees)}° ${clockwiseDegrees > 0 ? "right" : "left"}`;
}

/** Degrees clockwise that `slot` has turned by `progress`, rounded, and never more than its whole turn. */
export function getTurnedDegrees(motion: Motion, slot: number, progress: number): number {
  const turnedDegrees = sampleKeyframes(getSlotSubgroup(motion, slot).turn, progress);
  const totalDegrees = getTurnDegrees(motion, slot);
  const roundedDegrees = Math.round(Math.abs(turnedDegrees) / ROUNDING_DEGREES) * ROUNDING_DEGREES;
  return Math.sign(totalDegrees) * Math.min(roundedDegrees, Math.abs(totalDegrees));
}

/** Where `slot` sees `otherSlot` at `progress`: "on your left". */
export function describePosition(motion: Motion, slot: number, otherSlot: number, progress: number): string {
  const { poses } = getMotionFrame(motion, progress);
  return getElement(POSITION_LABELS, getQuadrantIndex(getElement(poses, slot), getElement(poses, otherSlot)));
}

/** The move of a flyer who does not turn: "slide left". */
export function describeTravel(motion: Motion, slot: number): string {
  const start = getElement(motion.from.poses, slot);
  const end = getElement(getMotionFrame(motion, 1).poses, slot);
  if (getDistance(start, end) < MIN_TRAVEL_DISTANCE) return "stay in place";
  return getElement(TRAVEL_LABELS, getQuadrantIndex(start, end));
}

/** Undefined while every subgroup is on level. */
export function getCrossingLevel(motion: Motion, slot: number, progress: number): "over" | "under" | undefined {
  const isOver = ({ height }: Subgroup): boolean => sampleKeyframes(height, progress) >= LEVEL_SEPARATION;
  if (isOver(getSlotSubgroup(motion, slot))) return "over";
  return motion.subgroups.some(isOver) ? "under" : undefined;
}
