import { BODY_RADIUS } from "../body";
import { getElement } from "../getElement";
import type { Timeline } from "../motion/createTimeline";
import { getMotionFrame } from "../motion/getMotionFrame";
import { getDistance } from "../vectors";
import { getBounds, type Bounds } from "./bounds";

const SAMPLE_PROGRESSES = Array.from({ length: 13 }, (_, index) => index / 12);

/** A square about the formation's centre, or about `centeredFlyer`, that contains the dive at any rotation. */
export function getTimelineBounds(timeline: Timeline, centeredFlyer?: number): Bounds {
  const slotsByMotion = timeline.motions.map(() => new Set<number>());
  for (const { motionIndex, flyerBySlot } of timeline.steps) {
    getElement(slotsByMotion, motionIndex).add(flyerBySlot.indexOf(centeredFlyer ?? 0));
  }
  const distances = timeline.motions.flatMap((motion, motionIndex) =>
    SAMPLE_PROGRESSES.flatMap((progress) => {
      const { poses } = getMotionFrame(motion, progress);
      return [...getElement(slotsByMotion, motionIndex)].flatMap((slot) => {
        const center = centeredFlyer === undefined ? { x: 0, y: 0 } : getElement(poses, slot);
        return poses.map((pose) => getDistance(pose, center));
      });
    }),
  );
  return getBounds([{ x: 0, y: 0, radius: Math.max(...distances) + BODY_RADIUS }]);
}
