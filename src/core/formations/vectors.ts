import type { Point } from "./types";

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolate(start: number, end: number, fraction: number): number {
  "worklet";
  return start + (end - start) * fraction;
}

/** Smoothstep: 0 up to `start`, 1 from `end`, with zero slope at both. */
export function easeBetween(value: number, start: number, end: number): number {
  "worklet";
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** The equivalent angle from -180 to 180. */
export function normalizeDegrees(degrees: number): number {
  "worklet";
  return degrees - 360 * Math.round(degrees / 360);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  "worklet";
  return { x: interpolate(start.x, end.x, fraction), y: interpolate(start.y, end.y, fraction) };
}

export function subtractPoints(point: Point, origin: Point): Point {
  "worklet";
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function getDistance(first: Point, second: Point): number {
  "worklet";
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

/** Rotates clockwise about the origin, with y pointing down. */
export function rotatePoint(point: Point, degrees: number): Point {
  "worklet";
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

/** The point at `distance` from `origin` along `heading`. */
export function movePoint(origin: Point, heading: number, distance: number): Point {
  "worklet";
  const radians = heading * RADIANS_PER_DEGREE;
  return { x: origin.x + Math.sin(radians) * distance, y: origin.y - Math.cos(radians) * distance };
}

export function getHeading(from: Point, to: Point): number {
  "worklet";
  return Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE;
}

export function getCentroid(points: readonly Point[]): Point {
  "worklet";
  const centroid = { x: 0, y: 0 };
  for (const point of points) {
    centroid.x += point.x / points.length;
    centroid.y += point.y / points.length;
  }
  return centroid;
}

/** Rotates a pose's position about the origin, and its heading with it. */
export function rotatePose<Pose extends Point & { heading: number }>(pose: Pose, degrees: number): Pose {
  "worklet";
  return { ...pose, ...rotatePoint(pose, degrees), heading: pose.heading + degrees };
}
