import type { Slot } from "../../../src/core/formations/slots";
import type { Discipline, Frame } from "../../../src/core/formations/types";

export const FRAME_RATE = 30;

/** Large type only, so that it can be read in a thumbnail. */
export interface TitlePanel {
  kind: "title";
  codes: string[];
  /** The index in `codes` of the formation being flown. */
  activeIndex: number;
  name: string;
  label: string;
  /** Colours the label. */
  slot?: Slot;
}

export interface CaptionPanel {
  kind: "caption";
  heading: string;
  label: string;
  slot?: Slot;
  title: string;
  text: string;
  stepIndex: number;
  stepCount: number;
}

export type Panel = TitlePanel | CaptionPanel;

/** One picture, shown for `frameCount` frames. Shots that share a `frame` or `panel` object share its rendering. */
export interface Shot {
  frame: Frame;
  highlightedSlot?: number;
  panel: Panel;
  frameCount: number;
}

export interface Scene {
  discipline: Discipline;
  shots: Shot[];
  /** How many of the first shots show the flyers closing from an open start. The camera zooms in with them. */
  approachShotCount: number;
}

export function toFrameCount(durationSec: number): number {
  return Math.round(durationSec * FRAME_RATE);
}

export function sumFrameCounts(shots: readonly Shot[]): number {
  return shots.reduce((total, { frameCount }) => total + frameCount, 0);
}
