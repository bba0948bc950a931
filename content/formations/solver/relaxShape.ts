import { getGripHands, getGripPoint, solveArms } from "../../../src/core/formations/arms";
import {
  BODY_RADIUS,
  findContact,
  getBodyCircles,
  getBodyPoint,
  getSideSign,
  RESTING_HAND,
  SHOULDER,
  type Circle,
} from "../../../src/core/formations/body";
import { getElement } from "../../../src/core/formations/getElement";
import { getShapeFrame } from "../../../src/core/formations/motion/getMotionFrame";
import type { Point, Pose, Shape, Side } from "../../../src/core/formations/types";
import {
  clamp,
  getCentroid,
  getDistance,
  getHeading,
  interpolate,
  movePoint,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
  rotatePose,
  subtractPoints,
} from "../../../src/core/formations/vectors";

const ITERATION_COUNT = 160;
/** Rough poses are scaled until flyers joined by a grip are this far apart on average. */
const TYPICAL_GRIP_SPACING = 145;
const BODY_CLEARANCE = 9;
const FREE_HAND_RADIUS = 7;
/** Where a hand is comfortable: its distance from the shoulder, and its angle outward from straight ahead. */
const HAND_DISTANCE = { minimum: 36, maximum: 60 };
const HAND_ANGLE = { minimum: -15, maximum: 115 };
/** A body's moment of inertia over its mass, in cm². A larger value turns less and slides more. */
const INERTIA = 9000;
/** The fraction of each kind of error that one iteration removes. */
const STIFFNESS = { contact: 0.5, reach: 0.4, restingHand: 0.025, roughHeading: 0.06, roughPosition: 0.008 };

/** Moves `pose` as a rigid body pushed at `point` by `stiffness` times `error`. */
function pushBody(pose: Pose, point: Point, error: Point, stiffness: number): void {
  const lever = subtractPoints(point, pose);
  pose.heading += (stiffness * (lever.x * error.y - lever.y * error.x)) / INERTIA / RADIANS_PER_DEGREE;
  pose.x += stiffness * error.x;
  pose.y += stiffness * error.y;
}

/** The direction of `target` from the shoulder, in degrees outward from straight ahead. */
export function getHandAngle(pose: Pose, side: Side, target: Point): number {
  const angle = (getHeading(getBodyPoint(pose, SHOULDER, side), target) - pose.heading) * getSideSign(side);
  const middle = (HAND_ANGLE.minimum + HAND_ANGLE.maximum) / 2;
  return middle + normalizeDegrees(angle - middle);
}

function getNearestComfortablePoint(pose: Pose, side: Side, target: Point): Point {
  const shoulder = getBodyPoint(pose, SHOULDER, side);
  const angle = clamp(getHandAngle(pose, side, target), HAND_ANGLE.minimum, HAND_ANGLE.maximum);
  const distance = clamp(getDistance(shoulder, target), HAND_DISTANCE.minimum, HAND_DISTANCE.maximum);
  return movePoint(shoulder, pose.heading + angle * getSideSign(side), distance);
}

function closeGrips(shape: Shape, pullFraction: number): void {
  const arms = solveArms(getShapeFrame(shape));
  const pulls = shape.grips.flatMap((grip) => {
    const point = getGripPoint(grip, shape.poses, arms);
    return getGripHands(grip).flatMap(({ slot, side }) => {
      const holder = getElement(shape.poses, slot);
      const target = getElement(shape.poses, slot === grip.slot ? grip.targetSlot : grip.slot);
      return [
        { hand: getNearestComfortablePoint(holder, side, point), stiffness: STIFFNESS.reach },
        { hand: getBodyPoint(holder, RESTING_HAND, side), stiffness: STIFFNESS.restingHand * pullFraction },
      ].map((pull) => ({ ...pull, holder, target, point }));
    });
  });
  for (const { holder, target, point, hand, stiffness } of pulls) {
    pushBody(holder, point, subtractPoints(point, hand), stiffness / 2);
    pushBody(target, point, subtractPoints(hand, point), stiffness / 2);
  }
}

/** Each flyer's body and free hands. A free hand that touched another flyer would look like a grip. */
function getObstacleCircles({ poses, grips }: Shape): Circle[][] {
  const occupiedHands = grips.flatMap(getGripHands);
  return poses.map((pose, slot) => [
    ...getBodyCircles(pose),
    ...(["left", "right"] as const)
      .filter((side) => !occupiedHands.some((hand) => hand.slot === slot && hand.side === side))
      .map((side) => ({ ...getBodyPoint(pose, RESTING_HAND, side), radius: FREE_HAND_RADIUS })),
  ]);
}

function separateBodies(shape: Shape): void {
  const { poses } = shape;
  const circles = getObstacleCircles(shape);
  poses.forEach((first, firstSlot) => {
    poses.slice(0, firstSlot).forEach((second, secondSlot) => {
      if (getDistance(first, second) > 2 * BODY_RADIUS) return;
      const { gap, point, heading } = findContact(getElement(circles, firstSlot), getElement(circles, secondSlot));
      if (gap >= BODY_CLEARANCE) return;
      const error = movePoint({ x: 0, y: 0 }, heading, BODY_CLEARANCE - gap);
      pushBody(first, point, error, STIFFNESS.contact / 2);
      pushBody(second, point, error, -STIFFNESS.contact / 2);
    });
  });
}

function centerPoses(poses: readonly Pose[], scale: number): Pose[] {
  const center = getCentroid(poses);
  return poses.map(({ x, y, heading }) => ({ x: (x - center.x) * scale, y: (y - center.y) * scale, heading }));
}

/** The rough poses of `shape`, centred and scaled to centimetres. */
export function scaleRoughPoses(shape: Shape): Pose[] {
  const totalSpacing = shape.grips.reduce(
    (sum, grip) => sum + getDistance(getElement(shape.poses, grip.slot), getElement(shape.poses, grip.targetSlot)),
    0,
  );
  return centerPoses(shape.poses, (TYPICAL_GRIP_SPACING * shape.grips.length) / totalSpacing);
}

/** Moves the rough poses of `shape` until its grips close and no bodies touch. The result is centred on the origin. */
export function relaxShape(shape: Shape): Shape {
  const roughPoses = scaleRoughPoses(shape);
  const poses = roughPoses.map((pose) => ({ ...pose }));

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    // The preferences fade out over the last third, which leaves reach and contact to be met exactly.
    const pullFraction = clamp(3 * (1 - iteration / ITERATION_COUNT) - 0.3, 0, 1);
    poses.forEach((pose, slot) => {
      const rough = getElement(roughPoses, slot);
      pose.heading = interpolate(pose.heading, rough.heading, STIFFNESS.roughHeading * pullFraction);
      pushBody(pose, pose, subtractPoints(rough, pose), STIFFNESS.roughPosition * pullFraction);
    });
    closeGrips({ ...shape, poses }, pullFraction);
    separateBodies({ ...shape, poses });
  }
  return { ...shape, poses: centerPoses(poses, 1) };
}

/** Rotates `shape` about the origin, and rounds it to whole centimetres and degrees for publishing. */
export function roundShape(shape: Shape, rotation = 0): Shape {
  const poses = shape.poses
    .map((pose) => rotatePose(pose, rotation))
    .map(({ x, y, heading }) => ({
      x: Math.round(x),
      y: Math.round(y),
      heading: Math.round(normalizeDegrees(heading)),
    }));
  return { ...shape, poses };
}
