import { getElement } from "../../../src/core/formations/getElement";
import { getMotionFrame } from "../../../src/core/formations/motion/getMotionFrame";
import type { Frame, Motion } from "../../../src/core/formations/types";
import { clamp } from "../../../src/core/formations/vectors";
import { sumFrameCounts, toFrameCount, type CaptionPanel, type Shot } from "./Scene";

const OPENING_HOLD_SEC = 0.6;
const CLOSING_HOLD_SEC = 1.2;
const READING_CHARACTERS_PER_SEC = 36;
const CAPTION_HOLD_SEC = { minimum: 1.2, maximum: 2.4 };
/** Frames between the poster frame and either end of its shot. */
const POSTER_MARGIN = 3;

/** The frames of `motion`, both ends included. */
export function sampleMotion(motion: Motion, durationSec: number): Frame[] {
  const lastIndex = toFrameCount(durationSec);
  return Array.from({ length: lastIndex + 1 }, (_, index) => getMotionFrame(motion, index / lastIndex));
}

/** Plays `frames` once, with a hold at each end. */
export function createPlaythrough(frames: readonly Frame[], style: Pick<Shot, "panel" | "highlightedSlot">): Shot[] {
  const holdSecByIndex = { 0: OPENING_HOLD_SEC, [frames.length - 1]: CLOSING_HOLD_SEC };
  return frames.map((frame, index) => ({
    ...style,
    frame,
    frameCount: Math.max(1, toFrameCount(holdSecByIndex[index] ?? 0)),
  }));
}

export function getReadingFrameCount({ text }: CaptionPanel): number {
  const { minimum, maximum } = CAPTION_HOLD_SEC;
  return toFrameCount(clamp(text.length / READING_CHARACTERS_PER_SEC, minimum, maximum));
}

/** The import takes its poster at one third of the duration. This lengthens one hold, so that `posterIndex` is there. */
export function alignPosterShot(shots: readonly Shot[], posterIndex: number): Shot[] {
  const totalCount = sumFrameCounts(shots);
  const earliestFrame = sumFrameCounts(shots.slice(0, posterIndex)) + POSTER_MARGIN;
  const latestFrame = earliestFrame + getElement(shots, posterIndex).frameCount - 2 * POSTER_MARGIN;
  const extraCountByIndex = {
    [shots.length - 1]: 3 * earliestFrame - totalCount,
    [posterIndex]: Math.ceil((totalCount - 3 * latestFrame) / 2),
  };
  return shots.map((shot, index) => ({
    ...shot,
    frameCount: shot.frameCount + Math.max(0, extraCountByIndex[index] ?? 0),
  }));
}

/** The shot that the import takes as the poster. */
export function getPosterShot(shots: readonly Shot[]): Shot {
  const shotByFrame = shots.flatMap((shot) => Array<Shot>(shot.frameCount).fill(shot));
  return getElement(shotByFrame, Math.floor(shotByFrame.length / 3));
}
