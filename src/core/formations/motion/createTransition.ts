import { findRotation } from "../findRotation";
import { getElement } from "../getElement";
import type { Motion, Shape } from "../types";
import { getHeading, normalizeDegrees, rotatePose } from "../vectors";
import { planAvoidance } from "./avoidCollisions";
import { createSubgroup } from "./createSubgroup";
import { completePlanning, type Planning } from "./planning";

/** Coarser than for inters, because transitions are planned on the phone. */
const AVOIDANCE_OPTIONS = { sampleCount: 16, maxIterationCount: 16 };
/** How far, as a fraction of the distance from the centre, flyers back off to show the release. */
const RELEASE_SPREAD = 0.12;
const APPROACH_SPREAD = 1.45;

/** All grips open, each flyer takes the shorter turn, and `to` is built in the orientation nearest to `from`. */
export function planTransition(from: Shape, to: Shape): Planning<Motion> {
  const rotation = findRotation(to.poses, from.poses);
  const subgroups = from.poses.map((start, slot) => {
    const end = rotatePose(getElement(to.poses, slot), rotation);
    const offset = [((start.x + end.x) / 2) * RELEASE_SPREAD, ((start.y + end.y) / 2) * RELEASE_SPREAD] as const;
    const turn = normalizeDegrees(end.heading - start.heading);
    return createSubgroup({ slots: [slot], printedDegrees: null, start, end, turn, waypoints: [{ at: 0.5, offset }] });
  });
  return planAvoidance({ from, to, heldGrips: [], rotation, subgroups }, AVOIDANCE_OPTIONS);
}

export function createTransition(from: Shape, to: Shape): Motion {
  return completePlanning(planTransition(from, to));
}

/** Builds `shape` from an open start, in which the flyers are apart and face the centre. */
export function planApproach(shape: Shape): Planning<Motion> {
  const poses = shape.poses.map(({ x, y }) => ({
    x: x * APPROACH_SPREAD,
    y: y * APPROACH_SPREAD,
    heading: getHeading({ x, y }, { x: 0, y: 0 }),
  }));
  const rotation = findRotation(poses, shape.poses);
  const start = { name: "Approach", poses: poses.map((pose) => rotatePose(pose, rotation)), grips: [], keySlots: [] };
  return planTransition(start, shape);
}

export function createApproach(shape: Shape): Motion {
  return completePlanning(planApproach(shape));
}
