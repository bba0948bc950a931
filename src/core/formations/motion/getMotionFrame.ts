import { getPerspectiveScale } from "../body";
import { getElement } from "../getElement";
import { isSameGrip } from "../grips";
import type { FlyerPose, Frame, FrameGrip, Motion, Point, Shape, Subgroup } from "../types";
import {
  clamp,
  easeBetween,
  getCentroid,
  interpolate,
  interpolatePoint,
  normalizeDegrees,
  rotatePoint,
  subtractPoints,
} from "../vectors";

/** Grips open during this first fraction of a motion and close during the same last fraction. */
const GRIP_CHANGE_FRACTION = 0.16;

export function sampleKeyframes(keyframes: readonly number[], progress: number): number {
  "worklet";
  const position = clamp(progress, 0, 1) * (keyframes.length - 1);
  const index = Math.min(Math.floor(position), keyframes.length - 2);
  return interpolate(getElement(keyframes, index), getElement(keyframes, index + 1), position - index);
}

export function getSubgroupCenter(shape: Pick<Shape, "poses">, slots: readonly number[]): Point {
  "worklet";
  return getCentroid(slots.map((slot) => getElement(shape.poses, slot)));
}

/** The poses of `subgroup.slots`, in that order. The subgroup bends from its form in `from` to its form in `to`. */
export function getSubgroupPoses(motion: Motion, subgroup: Subgroup, progress: number): FlyerPose[] {
  "worklet";
  const center = { x: sampleKeyframes(subgroup.x, progress), y: sampleKeyframes(subgroup.y, progress) };
  const turn = sampleKeyframes(subgroup.turn, progress);
  const height = sampleKeyframes(subgroup.height, progress);
  const scale = getPerspectiveScale(height);
  const startCenter = getSubgroupCenter(motion.from, subgroup.slots);
  const endCenter = getSubgroupCenter(motion.to, subgroup.slots);
  const endToStartDegrees = motion.rotation - sampleKeyframes(subgroup.turn, 1);
  const bend = easeBetween(progress, 0, 1);

  return subgroup.slots.map((slot) => {
    const start = getElement(motion.from.poses, slot);
    const end = getElement(motion.to.poses, slot);
    const endOffset = rotatePoint(subtractPoints(end, endCenter), endToStartDegrees);
    const offset = rotatePoint(interpolatePoint(subtractPoints(start, startCenter), endOffset, bend), turn);
    const heading = start.heading + turn + bend * normalizeDegrees(end.heading + endToStartDegrees - start.heading);
    return { x: center.x + offset.x * scale, y: center.y + offset.y * scale, heading, height };
  });
}

function getMotionGrips(motion: Motion, progress: number): FrameGrip[] {
  "worklet";
  const isReleasing = progress < 0.5;
  const closure = 1 - easeBetween(isReleasing ? progress : 1 - progress, 0, GRIP_CHANGE_FRACTION);
  const grips: FrameGrip[] = [];
  for (const grip of (isReleasing ? motion.from : motion.to).grips) {
    const isClosed = closure === 1 || motion.heldGrips.some((heldGrip) => isSameGrip(heldGrip, grip));
    if (isClosed || closure > 0) grips.push({ ...grip, closure: isClosed ? 1 : closure });
  }
  return grips;
}

export function getShapeFrame(shape: Pick<Shape, "poses" | "grips">): Frame {
  "worklet";
  return { poses: shape.poses, grips: shape.grips.map((grip) => ({ ...grip, closure: 1 })) };
}

/** The frame at `progress`, from 0 (`motion.from`) to 1 (`motion.to`). */
export function getMotionFrame(motion: Motion, progress: number): Frame {
  "worklet";
  const poses: FlyerPose[] = motion.from.poses.slice();
  for (const subgroup of motion.subgroups) {
    getSubgroupPoses(motion, subgroup, progress).forEach((pose, memberIndex) => {
      poses[getElement(subgroup.slots, memberIndex)] = pose;
    });
  }
  return { poses, grips: getMotionGrips(motion, progress) };
}
