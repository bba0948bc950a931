import { getElement } from "./getElement";
import type { Pose } from "./types";
import { getCentroid, movePoint, RADIANS_PER_DEGREE, subtractPoints } from "./vectors";

/** Weighs a change of heading against travel: it is the distance from a flyer's centre to the point matched. */
const HEADING_LEVER = 80;

/** The clockwise rotation of `poses` about their centroid that best matches `targets`, by least squares. */
export function findRotation(poses: readonly Pose[], targets: readonly Pose[]): number {
  const [center, targetCenter] = [getCentroid(poses), getCentroid(targets)];
  let [crossProduct, dotProduct] = [0, 0];
  poses.forEach((pose, index) => {
    const target = getElement(targets, index);
    for (const lever of [HEADING_LEVER, -HEADING_LEVER]) {
      const from = subtractPoints(movePoint(pose, pose.heading, lever), center);
      const to = subtractPoints(movePoint(target, target.heading, lever), targetCenter);
      crossProduct += from.x * to.y - from.y * to.x;
      dotProduct += from.x * to.x + from.y * to.y;
    }
  });
  return Math.atan2(crossProduct, dotProduct) / RADIANS_PER_DEGREE;
}
