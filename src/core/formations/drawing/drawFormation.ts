import { mirrorFormation } from "../mirrorFormation";
import { getInterMotion } from "../motion/getInterMotion";
import { getMotionFrame, getShapeFrame } from "../motion/getMotionFrame";
import type { FormationModel, TechniqueName } from "../types";
import { drawFrame, type Drawing } from "./drawFrame";
import { drawInter } from "./drawInter";
import { getMotionBounds } from "./getMotionBounds";

export type Panel = "first" | "inter" | "second";

export interface DiagramOptions {
  /** Defaults to `first`, which is all that a random has. */
  panel?: Panel;
  /** Draws the inter at this progress from 0 to 1, without arrows, in place of `panel`. */
  progress?: number;
  technique?: TechniqueName;
  highlightedSlot?: number | null;
  isMirrored?: boolean;
}

export function drawFormation(formation: FormationModel, options: DiagramOptions = {}): Drawing {
  const { panel = "first", progress, technique, highlightedSlot, isMirrored } = options;
  const { geometry, discipline } = isMirrored ? mirrorFormation(formation) : formation;
  const motion = getInterMotion(geometry, technique);
  if (motion && progress !== undefined) {
    const drawing = drawFrame(getMotionFrame(motion, progress), discipline, highlightedSlot);
    return { ...drawing, bounds: getMotionBounds(motion) };
  }
  if (motion && panel === "inter") return drawInter(motion, discipline, highlightedSlot);
  const frame = motion && panel === "second" ? getMotionFrame(motion, 1) : getShapeFrame(geometry.first);
  return drawFrame(frame, discipline, highlightedSlot);
}
