import type { Arm, Arms } from "../arms";
import { getBodyPoint, getPerspectiveScale, HELMET } from "../body";
import type { FlyerPose, Point } from "../types";
import { getDistance, interpolatePoint } from "../vectors";
import {
  createCirclePath,
  createOutlinePath,
  createRoundedOutline,
  formatCoordinates,
  type PathNode,
} from "./pathData";

type Outline = readonly (readonly [x: number, y: number])[];

function toNodes(outline: Outline): PathNode[] {
  return createRoundedOutline(outline.map(([x, y]) => ({ x, y })));
}

function mirrorOutline(outline: Outline): Outline {
  return outline.map(([x, y]) => [-x, y] as const).reverse();
}

// Control polygons in body coordinates; each describes the right half.
// prettier-ignore
const SUIT_HALF: Outline = [
  [8, -41], [25, -38], [24, -16], [19, 4], [24, 22], [33, 41], [39, 57], [39, 72], [41, 84], [27, 86], [23, 72],
  [18, 61], [8, 45], [1, 31],
];
// prettier-ignore
const BOOTIE: Outline = [[22, 76], [41, 72], [42, 84], [45, 103], [32, 100]];
// prettier-ignore
const RIG_HALF: Outline = [[5, -31], [16, -38], [15, -20], [18, 8], [17, 21], [6, 20]];
// prettier-ignore
const VISOR_HALF: Outline = [[6, -67.5], [12, -62], [15, -55], [8, -60]];
// prettier-ignore
const LEG_STRAP: Outline = [[1, 39], [10, 26], [29, 21], [13, 31]];

const SUIT = toNodes([...SUIT_HALF, ...mirrorOutline(SUIT_HALF)]);
const LEG_GEAR = [BOOTIE, mirrorOutline(BOOTIE), LEG_STRAP, mirrorOutline(LEG_STRAP)].flatMap(toNodes);
const GEAR = [RIG_HALF, VISOR_HALF].flatMap((half) => toNodes([...half, ...mirrorOutline(half)]));
const GLOVE_RADIUS = 6;
const SLEEVE_HALF_WIDTH = { shoulder: 8.5, elbow: 6.6, wrist: 4.6 };

export const RIG_CENTER = { x: 0, y: -3 };

export interface FigurePaths {
  suit: string;
  legGear: string;
  armsAndHelmet: string;
  gear: string;
}

/** The unit vector perpendicular to the segment from `start` to `end`. */
function getNormal(start: Point, end: Point): Point {
  "worklet";
  const length = getDistance(start, end);
  return { x: (start.y - end.y) / length, y: (end.x - start.x) / length };
}

function formatOffsetPoint(point: Point, normal: Point, distance: number): string {
  "worklet";
  return formatCoordinates(point.x + normal.x * distance, point.y + normal.y * distance);
}

/** A tapered sleeve. The path stays open at the shoulder, so that no outline separates it from the suit. */
function createSleevePath({ shoulder, elbow, hand }: Arm): string {
  "worklet";
  const upperNormal = getNormal(shoulder, elbow);
  const lowerNormal = getNormal(elbow, hand);
  const miterScale = 1 / Math.max(0.7, 1 + upperNormal.x * lowerNormal.x + upperNormal.y * lowerNormal.y);
  const miter = { x: (upperNormal.x + lowerNormal.x) * miterScale, y: (upperNormal.y + lowerNormal.y) * miterScale };
  const aboveElbow = interpolatePoint(elbow, shoulder, 0.3);
  const belowElbow = interpolatePoint(elbow, hand, 0.3);
  const { shoulder: top, elbow: middle, wrist } = SLEEVE_HALF_WIDTH;
  return (
    `M${formatOffsetPoint(shoulder, upperNormal, top)}L${formatOffsetPoint(aboveElbow, upperNormal, middle)}` +
    `Q${formatOffsetPoint(elbow, miter, middle)} ${formatOffsetPoint(belowElbow, lowerNormal, middle)}` +
    `L${formatOffsetPoint(hand, lowerNormal, wrist)} ${formatOffsetPoint(hand, lowerNormal, -wrist)} ` +
    `${formatOffsetPoint(belowElbow, lowerNormal, -middle)}` +
    `Q${formatOffsetPoint(elbow, miter, -middle)} ${formatOffsetPoint(aboveElbow, upperNormal, -middle)}` +
    `L${formatOffsetPoint(shoulder, upperNormal, -top)}`
  );
}

export function createSuitPath(pose: FlyerPose): string {
  "worklet";
  return createOutlinePath(pose, SUIT);
}

/** A belly flyer from above, as one path per paint. */
export function createFigurePaths(pose: FlyerPose, arms: Arms): FigurePaths {
  "worklet";
  const helmetRadius = HELMET.radius * getPerspectiveScale(pose.height);
  const helmet = createCirclePath(getBodyPoint(pose, HELMET, "right"), helmetRadius);
  const gloves = createCirclePath(arms.left.hand, GLOVE_RADIUS) + createCirclePath(arms.right.hand, GLOVE_RADIUS);
  return {
    suit: createSuitPath(pose),
    legGear: createOutlinePath(pose, LEG_GEAR),
    armsAndHelmet: createSleevePath(arms.left) + createSleevePath(arms.right) + helmet,
    gear: createOutlinePath(pose, GEAR) + gloves,
  };
}
