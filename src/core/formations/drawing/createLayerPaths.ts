import { getGripHands, solveArms } from "../arms";
import { getBodyPoint, HELMET } from "../body";
import { getElement } from "../getElement";
import type { Discipline, FlyerPose, Frame } from "../types";
import { createFigurePaths, createSuitPath, RIG_CENTER } from "./createFigurePaths";
import { createLettersPath } from "./createLettersPath";
import type { Layer, LayerPart } from "./layers";
import { createCirclePath } from "./pathData";

const MARKER_RADIUS = 6.4;
/** A marker appears once its grip is at least this far closed. */
const MARKER_CLOSURE = 0.9;
const SHADOW_OFFSET_PER_HEIGHT = 0.2;

function isRaised(pose: FlyerPose): boolean {
  "worklet";
  return (pose.height ?? 0) > 0;
}

function createShadowPath(pose: FlyerPose): string {
  "worklet";
  const offset = (pose.height ?? 0) * SHADOW_OFFSET_PER_HEIGHT;
  const shadowPose = { ...pose, x: pose.x + offset, y: pose.y + offset };
  return createSuitPath(shadowPose) + createCirclePath(getBodyPoint(shadowPose, HELMET, "right"), HELMET.radius);
}

/** The path data of each of `layers` in `frame`; an empty string where a layer has nothing to draw. */
export function createLayerPaths(frame: Frame, discipline: Discipline, layers: readonly Layer[]): string[] {
  "worklet";
  const arms = solveArms(frame);
  const flyerPaths = frame.poses.map((pose, flyer): Record<LayerPart, string> => {
    const { suit, legGear, armsAndHelmet, gear } = createFigurePaths(pose, getElement(arms, flyer));
    const letters = createLettersPath(discipline, flyer, getBodyPoint(pose, RIG_CENTER, "right"));
    const shadow = isRaised(pose) ? createShadowPath(pose) : "";
    return { shadow, suit, legGear, armsAndHelmet, gear, letters, markers: "" };
  });
  for (const grip of frame.grips) {
    if (grip.closure < MARKER_CLOSURE) continue;
    const marker = createCirclePath(getElement(arms, grip.slot)[grip.hand].hand, MARKER_RADIUS);
    for (const { slot } of getGripHands(grip)) getElement(flyerPaths, slot).markers += marker;
  }

  const raisedFlags = frame.poses.map((pose) => isRaised(pose));
  const hasRaisedFlyer = raisedFlags.includes(true);
  return layers.map((layer) => {
    if (layer.isRaised && !hasRaisedFlyer) return "";
    let path = "";
    for (const flyer of layer.flyers) {
      if (raisedFlags[flyer] === layer.isRaised) path += getElement(flyerPaths, flyer)[layer.part];
    }
    return path;
  });
}
