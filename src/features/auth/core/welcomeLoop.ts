import { getElement } from "../../../core/formations/getElement";
import { createTimeline, type Timeline } from "../../../core/formations/motion/createTimeline";
import { getTimelineFrame } from "../../../core/formations/motion/getTimelineFrame";
import type { FormationModel, Frame } from "../../../core/formations/types";
import { normalizeDegrees, rotatePose } from "../../../core/formations/vectors";

const POINT_DURATION_MS = 2200;

export interface WelcomeLoop {
  timeline: Timeline;
  /** The time in `timeline` at which the first formation is complete. */
  startMs: number;
  durationMs: number;
  /** Degrees by which one pass rotates the team. */
  rotation: number;
}

/** A dive through `randoms` from the first one back to it. */
export function createWelcomeLoop(randoms: readonly FormationModel[]): WelcomeLoop {
  const pointCount = randoms.length + 1;
  const timeline = createTimeline(randoms, { pointCount, durationMs: pointCount * POINT_DURATION_MS });
  const firstStep = getElement(timeline.steps, 0);
  const lastStep = getElement(timeline.steps, randoms.length);
  const getEndRotation = ({ rotation, motionIndex }: typeof firstStep): number =>
    rotation + getElement(timeline.motions, motionIndex).rotation;
  return {
    timeline,
    startMs: firstStep.completionMs,
    durationMs: lastStep.completionMs - firstStep.completionMs,
    rotation: normalizeDegrees(getEndRotation(lastStep) - getEndRotation(firstStep)),
  };
}

/** The team drifts back by the loop's rotation as it flies, so that the last frame equals the first. */
export function getWelcomeFrame({ timeline, startMs, durationMs, rotation }: WelcomeLoop, timeMs: number): Frame {
  "worklet";
  const elapsedMs = timeMs % durationMs;
  const frame = getTimelineFrame(timeline, startMs + elapsedMs);
  return { ...frame, poses: frame.poses.map((pose) => rotatePose(pose, (-rotation * elapsedMs) / durationMs)) };
}
