import { getElement } from "../getElement";
import type { Frame } from "../types";
import { rotatePose } from "../vectors";
import { drawFrame, type Drawing } from "./drawFrame";

const STAR_RADIUS = 112;
/** Clockwise from the top: Point, Inside Center, Tail, Outside Center. */
const CLOCKWISE_SLOTS = [0, 2, 3, 1];

/** The app's emblem: a 4-way star, rotated by `rotation` degrees. It needs no catalogue. */
export function drawStar(rotation: number): Drawing {
  const topPose = { x: 0, y: -STAR_RADIUS, heading: 180 };
  const frame: Frame = {
    poses: [0, 1, 2, 3].map((slot) => rotatePose(topPose, rotation + 90 * CLOCKWISE_SLOTS.indexOf(slot))),
    grips: CLOCKWISE_SLOTS.map((slot, index) => ({
      slot,
      hand: "left",
      targetSlot: getElement(CLOCKWISE_SLOTS, (index + 1) % CLOCKWISE_SLOTS.length),
      side: "right",
      part: "wrist",
      closure: 1,
    })),
  };
  return drawFrame(frame, "4way");
}
