import { getElement } from "../getElement";
import type { Point } from "../types";

/** Path data is in millimetres, because integers format faster than decimals. */
export const PATH_UNITS_PER_CENTIMETER = 10;

export function toPathUnits(centimeters: number): number {
  "worklet";
  return Math.round(centimeters * PATH_UNITS_PER_CENTIMETER);
}

export function formatPoint(point: Point): string {
  "worklet";
  return `${toPathUnits(point.x)} ${toPathUnits(point.y)}`;
}

/** A closed quadratic B-spline with `points` as its control polygon. */
export function createRoundedPath(points: readonly Point[]): string {
  "worklet";
  let previous = getElement(points, points.length - 1);
  let path = "";
  for (const point of points) {
    const midpoint = formatPoint({ x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 });
    path += `${midpoint}Q${formatPoint(point)} `;
    previous = point;
  }
  return `M${path}${path.slice(0, path.indexOf("Q"))}Z`;
}

export function createCirclePath(center: Point, radius: number): string {
  "worklet";
  const size = toPathUnits(radius);
  const arc = `a${size} ${size} 0 1 1 `;
  return `M${formatPoint({ x: center.x - radius, y: center.y })}${arc}${2 * size} 0${arc}${-2 * size} 0Z`;
}
