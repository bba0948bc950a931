import { getBodyPoint, HELMET } from "../../../core/formations/body";
import { createSuitPath } from "../../../core/formations/drawing/createFigurePaths";
import { createCirclePath, formatPoint } from "../../../core/formations/drawing/pathData";
import { getElement } from "../../../core/formations/getElement";
import type { Timeline } from "../../../core/formations/motion/createTimeline";
import { getTimelineFrame } from "../../../core/formations/motion/getTimelineFrame";
import type { FlyerPose } from "../../../core/formations/types";
import { interpolate } from "../../../core/formations/vectors";

const SEGMENT_COUNT = 24;

/** The poses through which `flyer` builds the point at `stepIndex`. After the last point there are none. */
export function listPathPoses(timeline: Timeline, stepIndex: number, flyer: number): FlyerPose[] {
  "worklet";
  const step = timeline.steps[stepIndex];
  if (!step) return [];
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const timeMs = interpolate(step.startMs, step.completionMs, index / SEGMENT_COUNT);
    return getElement(getTimelineFrame(timeline, timeMs).poses, flyer);
  });
}

/** Path data that follows the helmet, because a turn in place does not move the flyer's centre. */
export function createTrackPath(poses: readonly FlyerPose[]): string {
  "worklet";
  if (poses.length === 0) return "M0 0";
  return "M" + poses.map((pose) => formatPoint(getBodyPoint(pose, HELMET, "right"))).join(" ");
}

/** Path data for the flyer's silhouette in the last of `poses`. */
export function createDestinationPath(poses: readonly FlyerPose[]): string {
  "worklet";
  const pose = poses[poses.length - 1];
  if (!pose) return "M0 0";
  return createSuitPath(pose) + createCirclePath(getBodyPoint(pose, HELMET, "right"), HELMET.radius);
}
