import { getMotionFrame } from "../motion/getMotionFrame";
import type { Motion } from "../types";
import { getBounds, getFrameCircles, type Bounds } from "./bounds";

const SAMPLE_COUNT = 25;

/** Bounds that contain the whole of `motion`, so that the view stays still while it plays. */
export function getMotionBounds(motion: Motion): Bounds {
  const frames = Array.from({ length: SAMPLE_COUNT }, (_, index) => getMotionFrame(motion, index / (SAMPLE_COUNT - 1)));
  return getBounds(frames.flatMap(getFrameCircles));
}
