import type { Arm, Arms } from "../arms";
import { getBodyPoint, getPerspectiveScale, HELMET, transformBodyPoints } from "../body";
import type { FlyerPose, Point } from "../types";
import { getHeading, interpolatePoint, movePoint, normalizeDegrees, RADIANS_PER_DEGREE } from "../vectors";
import { createCirclePath, createRoundedPath, formatPoint } from "./pathData";

type Outline = readonly (readonly [x: number, y: number])[];

function toPoints(outline: Outline): Point[] {
  return outline.map(([x, y]) => ({ x, y }));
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
const BOOTIE: Outline = [[24, 76], [32, 76], [40, 73], [42, 84], [44, 99], [36, 103], [28, 90]];
// prettier-ignore
const RIG_HALF: Outline = [[6, -31], [12, -37], [16, -33], [15, -20], [17, -6], [17, 12], [16, 20], [8, 20]];
// prettier-ignore
const VISOR_HALF: Outline = [[6, -67.5], [12, -62], [15, -55], [8, -60]];
// prettier-ignore
const LEG_STRAP: Outline = [[4, 34], [11, 26], [22, 21], [24, 26], [14, 30], [6, 39]];

const SUIT = toPoints([...SUIT_HALF, ...mirrorOutline(SUIT_HALF)]);
const LEG_GEAR = [BOOTIE, LEG_STRAP].flatMap((outline) => [toPoints(outline), toPoints(mirrorOutline(outline))]);
const GEAR = [RIG_HALF, VISOR_HALF].map((half) => toPoints([...half, ...mirrorOutline(half)]));
const GLOVE_RADIUS = 6;

export const RIG_CENTER = { x: 0, y: -3 };

export interface FigurePaths {
  suit: string;
  legGear: string;
  armsAndHelmet: string;
  gear: string;
}

/** A tapered sleeve. The path stays open at the shoulder, so that no outline separates it from the suit. */
function createSleevePath({ shoulder, elbow, hand }: Arm): string {
  "worklet";
  const upperArmHeading = getHeading(shoulder, elbow);
  const forearmHeading = getHeading(elbow, hand);
  const halfBend = normalizeDegrees(forearmHeading - upperArmHeading) / 2;
  const elbowWidth = 6.8 / Math.max(0.6, Math.cos(halfBend * RADIANS_PER_DEGREE));
  const getEdge = (normal: number): string[] => {
    const start = movePoint(shoulder, upperArmHeading + normal, 8.5);
    const corner = movePoint(elbow, upperArmHeading + halfBend + normal, elbowWidth);
    const end = movePoint(hand, forearmHeading + normal, 4.6);
    const points = [start, interpolatePoint(corner, start, 0.25), corner, interpolatePoint(corner, end, 0.25), end];
    return points.map((point) => formatPoint(point));
  };
  const out = getEdge(-90);
  const back = getEdge(90);
  return `M${out[0]}L${out[1]}Q${out[2]} ${out[3]}L${out[4]} ${back[4]} ${back[3]}Q${back[2]} ${back[1]}L${back[0]}`;
}

function createOutlinesPath(pose: FlyerPose, outlines: readonly Point[][]): string {
  "worklet";
  return outlines.map((outline) => createRoundedPath(transformBodyPoints(pose, outline))).join("");
}

export function createSuitPath(pose: FlyerPose): string {
  "worklet";
  return createRoundedPath(transformBodyPoints(pose, SUIT));
}

/** A belly flyer from above, as one path per paint. */
export function createFigurePaths(pose: FlyerPose, arms: Arms): FigurePaths {
  "worklet";
  const helmetRadius = HELMET.radius * getPerspectiveScale(pose.height);
  const helmet = createCirclePath(getBodyPoint(pose, HELMET, "right"), helmetRadius);
  const gloves = createCirclePath(arms.left.hand, GLOVE_RADIUS) + createCirclePath(arms.right.hand, GLOVE_RADIUS);
  return {
    suit: createSuitPath(pose),
    legGear: createOutlinesPath(pose, LEG_GEAR),
    armsAndHelmet: createSleevePath(arms.left) + createSleevePath(arms.right) + helmet,
    gear: createOutlinesPath(pose, GEAR) + gloves,
  };
}
