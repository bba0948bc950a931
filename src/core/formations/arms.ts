import {
  ARM_REACH,
  FOREARM_LENGTH,
  getBodyPoint,
  getPerspectiveScale,
  getSideSign,
  LEG_GRIPPER,
  RESTING_HAND,
  SHOULDER,
  UPPER_ARM_LENGTH,
} from "./body";
import { getElement } from "./getElement";
import type { FlyerPose, Frame, Grip, Point, Side } from "./types";
import {
  clamp,
  easeBetween,
  getDistance,
  getHeading,
  interpolatePoint,
  movePoint,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
  rotatePoint,
  subtractPoints,
} from "./vectors";

export interface Arm {
  shoulder: Point;
  elbow: Point;
  hand: Point;
}

export type Arms = Record<Side, Arm>;

/** A hand nearer than this also drops below the shoulder, so its bones look shorter from above. */
const FORESHORTENING_DISTANCE = 52;
/** An arm grip follows an elbow that may itself be reaching for a grip; repeated passes converge. */
const GRIP_PASS_COUNT = 3;
/** An arm grip slides from the elbow down `fraction` of the forearm as the flyers' headings go from side-on to opposed. */
const FOREARM_GRIP = { fraction: 0.55, startDegrees: 125, endDegrees: 160 };

/** Two-bone inverse kinematics with the elbow outward. The hand stops short of a `target` that is out of reach. */
export function solveArm(pose: FlyerPose, side: Side, target: Point): Arm {
  "worklet";
  const scale = getPerspectiveScale(pose.height);
  const shoulder = getBodyPoint(pose, SHOULDER, side);
  const heading = getHeading(shoulder, target);
  const distance = clamp(getDistance(shoulder, target) / scale, 1, ARM_REACH);
  const foreshortening = clamp(distance / FORESHORTENING_DISTANCE, 0.7, 1);
  const upperArm = UPPER_ARM_LENGTH * foreshortening;
  const forearm = FOREARM_LENGTH * foreshortening;
  const cosine = (upperArm ** 2 + distance ** 2 - forearm ** 2) / (2 * upperArm * distance);
  const shoulderAngle = Math.acos(clamp(cosine, -1, 1)) / RADIANS_PER_DEGREE;
  return {
    shoulder,
    elbow: movePoint(shoulder, heading + shoulderAngle * getSideSign(side), upperArm * scale),
    hand: movePoint(shoulder, heading, distance * scale),
  };
}

const RESTING_ARM = solveArm({ x: 0, y: 0, heading: 0 }, "right", RESTING_HAND);

export function getRestingArm(pose: FlyerPose, side: Side): Arm {
  "worklet";
  return {
    shoulder: getBodyPoint(pose, RESTING_ARM.shoulder, side),
    elbow: getBodyPoint(pose, RESTING_ARM.elbow, side),
    hand: getBodyPoint(pose, RESTING_ARM.hand, side),
  };
}

/** The hands that a grip occupies. */
export function getGripHands(grip: Grip): { slot: number; side: Side }[] {
  "worklet";
  const holder = { slot: grip.slot, side: grip.hand };
  return grip.part === "wrist" ? [holder, { slot: grip.targetSlot, side: grip.side }] : [holder];
}

function getNearestLegPoint(pose: FlyerPose, side: Side, point: Point): Point {
  "worklet";
  const bodyY = rotatePoint(subtractPoints(point, pose), -pose.heading).y / getPerspectiveScale(pose.height);
  return getBodyPoint(pose, { x: LEG_GRIPPER.x, y: clamp(bodyY, LEG_GRIPPER.kneeY, LEG_GRIPPER.ankleY) }, side);
}

function getArmGripPoint({ elbow, hand }: Arm, headingDifference: number): Point {
  "worklet";
  const { fraction, startDegrees, endDegrees } = FOREARM_GRIP;
  const opposition = easeBetween(Math.abs(normalizeDegrees(headingDifference)), startDegrees, endDegrees);
  return interpolatePoint(elbow, hand, fraction * opposition);
}

export function getGripPoint(grip: Grip, poses: readonly FlyerPose[], arms: readonly Arms[]): Point {
  "worklet";
  const target = getElement(poses, grip.targetSlot);
  const holder = getElement(poses, grip.slot);
  if (grip.part === "arm") {
    return getArmGripPoint(getElement(arms, grip.targetSlot)[grip.side], holder.heading - target.heading);
  }
  const holderHand = getBodyPoint(holder, RESTING_HAND, grip.hand);
  if (grip.part === "leg") return getNearestLegPoint(target, grip.side, holderHand);
  return interpolatePoint(holderHand, getBodyPoint(target, RESTING_HAND, grip.side), 0.5);
}

/** Both arms of every flyer in `frame`. */
export function solveArms(frame: Frame): Arms[] {
  "worklet";
  const arms = frame.poses.map((pose) => ({ left: getRestingArm(pose, "left"), right: getRestingArm(pose, "right") }));
  for (let pass = 0; pass < GRIP_PASS_COUNT; pass++) {
    for (const grip of frame.grips) {
      if (pass > 0 && grip.part !== "arm") continue;
      const gripPoint = getGripPoint(grip, frame.poses, arms);
      for (const { slot, side } of getGripHands(grip)) {
        const pose = getElement(frame.poses, slot);
        const target = interpolatePoint(getBodyPoint(pose, RESTING_HAND, side), gripPoint, grip.closure);
        getElement(arms, slot)[side] = solveArm(pose, side, target);
      }
    }
  }
  return arms;
}
