import { getRestingArm } from "../arms";
import { getBodyCircles, type Circle } from "../body";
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
const ARM_RADIUS = 7;

/** Circles that cover every flyer of `frame`, arms included. */
export function getFrameCircles(frame: Frame): Circle[] {
  return frame.poses.flatMap((pose) => [
    ...getBodyCircles(pose),
    ...[getRestingArm(pose, "left"), getRestingArm(pose, "right")].flatMap(({ elbow, hand }) => [
      { ...elbow, radius: ARM_RADIUS },
      { ...hand, radius: ARM_RADIUS },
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
