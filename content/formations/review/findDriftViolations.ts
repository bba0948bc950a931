import { getGripPoint, solveArms } from "../../../src/core/formations/arms";
import { getElement } from "../../../src/core/formations/getElement";
import { getSlot } from "../../../src/core/formations/slots";
import type { Discipline, Grip, Pose, Shape } from "../../../src/core/formations/types";
import { getDistance, getHeading, normalizeDegrees } from "../../../src/core/formations/vectors";
import { formatGrip, parseShape } from "../solver/parseShape";
import { relaxShape, scaleRoughPoses } from "../solver/relaxShape";
import type { ShapeSource } from "../source";
import type { Violation } from "./findFrameViolations";

const MAX_DRIFT_DEGREES = 35;
/** Centimetres by which another hand or side must be nearer for a grip to be reported. */
const SWAPPED_SIDE_MARGIN = 55;
const SIDES = ["left", "right"] as const;

function getGripHeading({ poses }: Shape, grip: Grip): number {
  return getHeading(getElement(poses, grip.slot), getElement(poses, grip.targetSlot));
}

/** How far apart the resting hand and the gripped limb are in `poses`. */
function getGripGap(grip: Grip, poses: Pose[]): number {
  const arms = solveArms({ poses, grips: [] });
  const hand = getElement(arms, grip.slot)[grip.hand].hand;
  const target =
    grip.part === "wrist" ? getElement(arms, grip.targetSlot)[grip.side].hand : getGripPoint(grip, poses, arms);
  return getDistance(hand, target);
}

function findSwappedSides(rough: Shape, discipline: Discipline): Violation[] {
  const poses = scaleRoughPoses(rough);
  return rough.grips.flatMap((grip): Violation[] => {
    const variants = SIDES.flatMap((hand) => SIDES.map((side) => ({ ...grip, hand, side })));
    const nearer = variants.find(
      (variant) => getGripGap(variant, poses) + SWAPPED_SIDE_MARGIN < getGripGap(grip, poses),
    );
    if (!nearer) return [];
    const message = `the rough poses suggest "${formatGrip(nearer, discipline)}", not "${formatGrip(grip, discipline)}"`;
    return [{ rule: "source", message }];
  });
}

/** The solver can close a grip with a wrong hand or side, so the grips and the result are compared with the rough poses. */
export function findDriftViolations(source: ShapeSource<string>, discipline: Discipline): Violation[] {
  const rough = parseShape(source, discipline);
  const solved = relaxShape(rough);
  const drifts = [
    ...solved.poses.map((pose, slot) => ({
      subject: `the heading of ${getSlot(discipline, slot).letters}`,
      degrees: pose.heading - getElement(rough.poses, slot).heading,
    })),
    ...solved.grips.map((grip) => ({
      subject: `the line between the flyers of "${formatGrip(grip, discipline)}"`,
      degrees: getGripHeading(solved, grip) - getGripHeading(rough, grip),
    })),
  ];
  const driftViolations = drifts
    .map(({ subject, degrees }) => ({ subject, degrees: Math.round(normalizeDegrees(degrees)) }))
    .filter(({ degrees }) => Math.abs(degrees) > MAX_DRIFT_DEGREES)
    .map(({ subject, degrees }): Violation => ({
      rule: "source",
      message: `${subject} is ${degrees}° from the rough poses; check the poses and the sides of the grips`,
    }));
  return [...findSwappedSides(rough, discipline), ...driftViolations];
}
