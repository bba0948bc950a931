import { findContact, getBodyCircles } from "../body";
import { findRotation } from "../findRotation";
import { getElement } from "../getElement";
import type { Motion, Pose, Shape } from "../types";
import { getHeading, normalizeDegrees, rotatePose } from "../vectors";
import { planAvoidance } from "./avoidCollisions";
import { createSubgroup } from "./createSubgroup";
import { completePlanning, type Planning } from "./planning";

/** Coarser than for inters, because the phone plans transitions. With fewer samples, flyers can cross between two. */
const AVOIDANCE_OPTIONS = { sampleCount: 25, maxIterationCount: 48 };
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

function hasOverlap(poses: readonly Pose[]): boolean {
  const bodies = poses.map(getBodyCircles);
  return bodies.some((body, slot) => bodies.slice(0, slot).some((other) => findContact(body, other).gap < 0));
}

/** Builds `shape` from an open start, in which the flyers are apart and, if they have room to, face the centre. */
export function planApproach(shape: Shape): Planning<Motion> {
  const spreadPoses = shape.poses.map((pose) => ({
    ...pose,
    x: pose.x * APPROACH_SPREAD,
    y: pose.y * APPROACH_SPREAD,
  }));
  const facingPoses = spreadPoses.map((pose) => ({ ...pose, heading: getHeading(pose, { x: 0, y: 0 }) }));
  const poses = hasOverlap(facingPoses) ? spreadPoses : facingPoses;
  const rotation = findRotation(poses, shape.poses);
  const start = { name: "Approach", poses: poses.map((pose) => rotatePose(pose, rotation)), grips: [], keySlots: [] };
  return planTransition(start, shape);
}

export function createApproach(shape: Shape): Motion {
  return completePlanning(planApproach(shape));
}
