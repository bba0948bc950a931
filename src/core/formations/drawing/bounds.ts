import { getBodyCircles, getBodyPoint, RESTING_HAND, type Circle } from "../body";
import type { Frame } from "../types";
import { toPathUnits } from "./pathData";

/** A rectangle in centimetres. */
export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

const PADDING = 20;
const RESTING_ELBOW = { x: 50, y: -40 };

/** Circles that cover every flyer of `frame`, arms included. */
export function getFrameCircles(frame: Frame): Circle[] {
  return frame.poses.flatMap((pose) => [
    ...getBodyCircles(pose),
    ...[RESTING_HAND, RESTING_ELBOW].flatMap((point) => [
      { ...getBodyPoint(pose, point, "left"), radius: 7 },
      { ...getBodyPoint(pose, point, "right"), radius: 7 },
    ]),
  ]);
}

export function getBounds(circles: readonly Circle[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y, radius } of circles) {
    left = Math.min(left, x - radius - PADDING);
    top = Math.min(top, y - radius - PADDING);
    right = Math.max(right, x + radius + PADDING);
    bottom = Math.max(bottom, y + radius + PADDING);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function formatViewBox({ x, y, width, height }: Bounds): string {
  return [x, y, width, height].map(toPathUnits).join(" ");
}
