import { getPerspectiveScale } from "../body";
import { getElement } from "../getElement";
import type { FlyerPose, Point } from "../types";
import { interpolatePoint, rotatePoint } from "../vectors";

/** Path data is in millimetres, because integers format faster than decimals. */
const PATH_UNITS_PER_CENTIMETER = 10;

export function toPathUnits(centimeters: number): number {
  "worklet";
  return Math.round(centimeters * PATH_UNITS_PER_CENTIMETER);
}

/** Takes centimetres. Code that runs every frame calls it directly, to avoid allocating a point. */
export function formatCoordinates(x: number, y: number): string {
  "worklet";
  return Math.round(x * PATH_UNITS_PER_CENTIMETER) + " " + Math.round(y * PATH_UNITS_PER_CENTIMETER);
}

export function formatPoint(point: Point): string {
  "worklet";
  return formatCoordinates(point.x, point.y);
}

/** A point of a rigid outline in body coordinates and path units, with the path text that precedes it. */
export interface PathNode extends Point {
  prefix: string;
}

/** Each reflection adds the rounding error of a midpoint, so every control point at this interval is written out. */
const EXPLICIT_CONTROL_POINT_INTERVAL = 8;

/**
 * A closed quadratic B-spline with `points` as its control polygon. It ends on its first node. The `T` command derives
 * a control point by reflecting the previous one, which almost halves the nodes that a frame must format.
 */
export function createRoundedOutline(points: readonly Point[]): PathNode[] {
  const createNode = (prefix: string, { x, y }: Point): PathNode => ({
    prefix,
    x: x * PATH_UNITS_PER_CENTIMETER,
    y: y * PATH_UNITS_PER_CENTIMETER,
  });
  const getMidpoint = (index: number): Point =>
    interpolatePoint(getElement(points, index), getElement(points, (index + 1) % points.length), 0.5);
  return [
    createNode("M", getMidpoint(points.length - 1)),
    ...points.flatMap((point, index) =>
      index % EXPLICIT_CONTROL_POINT_INTERVAL === 0
        ? [createNode("Q", point), createNode(" ", getMidpoint(index))]
        : [createNode("T", getMidpoint(index))],
    ),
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
  return `M${formatCoordinates(center.x - radius, center.y)}${arc}${2 * size} 0${arc}${-2 * size} 0Z`;
}
