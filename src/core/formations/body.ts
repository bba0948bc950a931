import type { FlyerPose, Point, Side } from "./types";
import { getHeading, RADIANS_PER_DEGREE, rotatePoint } from "./vectors";

// Body coordinates, in centimetres: the origin is the centre of the rig and the head points along -y.
// Points are those of the right side; the left side negates x.
export const SHOULDER = { x: 18, y: -30 };
export const RESTING_HAND = { x: 42, y: -75 };
/** A leg is gripped anywhere along its outer side from the knee to the ankle. */
export const LEG_GRIPPER = { x: 36, kneeY: 56, ankleY: 86 };
export const HELMET = { x: 0, y: -52, radius: 15 };
export const UPPER_ARM_LENGTH = 32;
export const FOREARM_LENGTH = 36;
export const ARM_REACH = UPPER_ARM_LENGTH + FOREARM_LENGTH;
/** No part of a flyer, arms included, is further than this from the origin. */
export const BODY_RADIUS = 106;
/** Flyers whose heights differ by at least this can pass over each other. */
export const LEVEL_SEPARATION = 40;

const CAMERA_HEIGHT = 700;

export interface Circle extends Point {
  radius: number;
}

const LEG_CIRCLES = [
  { x: 17, y: 36, radius: 12 },
  { x: 27, y: 57, radius: 11 },
  { x: 31, y: 74, radius: 8 },
  { x: 35, y: 89, radius: 8 },
];

/** The helmet, torso and legs as collision circles. Arms are left out, because they reach over other flyers. */
const BODY_CIRCLES: readonly Circle[] = [
  HELMET,
  { x: 0, y: -20, radius: 22 },
  { x: 0, y: 12, radius: 20 },
  ...LEG_CIRCLES,
  ...LEG_CIRCLES.map((circle) => ({ ...circle, x: -circle.x })),
];

export function getSideSign(side: Side): number {
  "worklet";
  return side === "right" ? 1 : -1;
}

/** A higher flyer is nearer to the camera and is drawn larger. */
export function getPerspectiveScale(height: number | undefined): number {
  "worklet";
  return 1 + (height ?? 0) / CAMERA_HEIGHT;
}

/** Converts a right-side body point, or its left counterpart, to formation coordinates. */
export function getBodyPoint(pose: FlyerPose, point: Point, side: Side): Point {
  "worklet";
  const scale = getPerspectiveScale(pose.height);
  const x = side === "right" ? point.x : -point.x;
  const radians = pose.heading * RADIANS_PER_DEGREE;
  const cosine = Math.cos(radians) * scale;
  const sine = Math.sin(radians) * scale;
  return { x: pose.x + x * cosine - point.y * sine, y: pose.y + x * sine + point.y * cosine };
}

export function getBodyCircles(pose: FlyerPose): Circle[] {
  const { x: cosine, y: sine } = rotatePoint({ x: 1, y: 0 }, pose.heading);
  return BODY_CIRCLES.map(({ x, y, radius }) => ({
    x: pose.x + x * cosine - y * sine,
    y: pose.y + x * sine + y * cosine,
    radius,
  }));
}

export interface Contact {
  /** Negative where the bodies overlap. */
  gap: number;
  /** The centre of the second body's nearest circle. */
  point: Point;
  /** From the second body towards the first. */
  heading: number;
}

/** Where two bodies are nearest, with the first moved by `offset`. */
export function findContact(first: readonly Circle[], second: readonly Circle[], offset?: Point): Contact {
  let nearest = { gap: Infinity, x: 0, y: 0, point: { x: 0, y: 0 } };
  for (const circle of first) {
    const x = circle.x + (offset?.x ?? 0);
    const y = circle.y + (offset?.y ?? 0);
    for (const point of second) {
      const deltaX = x - point.x;
      const deltaY = y - point.y;
      const gap = Math.sqrt(deltaX * deltaX + deltaY * deltaY) - circle.radius - point.radius;
      if (gap < nearest.gap) nearest = { gap, x, y, point };
    }
  }
  return { gap: nearest.gap, point: nearest.point, heading: getHeading(nearest.point, nearest) };
}
