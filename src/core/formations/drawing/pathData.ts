import { getPerspectiveScale } from "../body";
import { getElement } from "../getElement";
import type { FlyerPose, Point } from "../types";
import { interpolatePoint, rotatePoint } from "../vectors";

/** Path data is in millimetres, because integers format faster than decimals. */
export const PATH_UNITS_PER_CENTIMETER = 10;

export function toPathUnits(centimeters: number): number {
  "worklet";
  return Math.round(centimeters * PATH_UNITS_PER_CENTIMETER);
}

export function formatPoint(point: Point): string {
  "worklet";
  return Math.round(point.x * PATH_UNITS_PER_CENTIMETER) + " " + Math.round(point.y * PATH_UNITS_PER_CENTIMETER);
}

/** A point of a rigid outline in body coordinates and path units, with the path text that precedes it. */
export interface PathNode extends Point {
  prefix: string;
}

/** A closed quadratic B-spline with `points` as its control polygon. It ends on its first node. */
export function createRoundedOutline(points: readonly Point[]): PathNode[] {
  const createNode = (prefix: string, { x, y }: Point): PathNode => ({ prefix, x: toPathUnits(x), y: toPathUnits(y) });
  const getMidpoint = (index: number): Point =>
    interpolatePoint(getElement(points, index), getElement(points, (index + 1) % points.length), 0.5);
  return [
    createNode("M", getMidpoint(points.length - 1)),
    ...points.flatMap((point, index) => [createNode("Q", point), createNode(" ", getMidpoint(index))]),
  ];
}

/** Path data for `nodes` at `pose`. Most of a frame's time is spent in this loop, so it allocates no points. */
export function createOutlinePath(pose: FlyerPose, nodes: readonly PathNode[]): string {
  "worklet";
  const { x: cosine, y: sine } = rotatePoint({ x: getPerspectiveScale(pose.height), y: 0 }, pose.heading);
  const originX = toPathUnits(pose.x);
  const originY = toPathUnits(pose.y);
  const round = Math.round;
  let path = "";
  for (const { prefix, x, y } of nodes) {
    path += prefix + round(originX + x * cosine - y * sine) + " " + round(originY + x * sine + y * cosine);
  }
  return path;
}

export function createCirclePath(center: Point, radius: number): string {
  "worklet";
  const size = toPathUnits(radius);
  const arc = `a${size} ${size} 0 1 1 `;
  return `M${formatPoint({ x: center.x - radius, y: center.y })}${arc}${2 * size} 0${arc}${-2 * size} 0Z`;
}
