import { getElement } from "../getElement";
import { reassignGrip } from "../grips";
import type { Frame } from "../types";
import { clamp, rotatePose, subtractPoints } from "../vectors";
import type { Timeline } from "./createTimeline";
import { getMotionFrame } from "./getMotionFrame";

/** The index of the step in progress. Times outside the timeline give its first or last step. */
export function getStepIndex(timeline: Timeline, timeMs: number): number {
  "worklet";
  const index = timeline.steps.findIndex((step) => timeMs < step.endMs);
  return index === -1 ? timeline.steps.length - 1 : index;
}

/** The frame at `timeMs`, indexed by flyer: each keeps the colour and letters of the slot that they started in. */
export function getTimelineFrame(timeline: Timeline, timeMs: number): Frame {
  "worklet";
  const step = getElement(timeline.steps, getStepIndex(timeline, timeMs));
  const progress = clamp((timeMs - step.startMs) / (step.completionMs - step.startMs), 0, 1);
  const { poses, grips } = getMotionFrame(getElement(timeline.motions, step.motionIndex), progress);
  return {
    poses: poses.map((_, flyer) => rotatePose(getElement(poses, step.flyerBySlot.indexOf(flyer)), step.rotation)),
    grips: grips.map((grip) => reassignGrip(grip, step.flyerBySlot)),
  };
}

/** `frame` as `flyer` sees it: at the origin and heading up. */
export function centerFrameOnFlyer(frame: Frame, flyer: number): Frame {
  "worklet";
  const viewer = getElement(frame.poses, flyer);
  const poses = frame.poses.map((pose) => rotatePose({ ...pose, ...subtractPoints(pose, viewer) }, -viewer.heading));
  return { ...frame, poses };
}
