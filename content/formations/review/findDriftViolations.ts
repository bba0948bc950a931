import { getElement } from "../../../src/core/formations/getElement";
import { getSlot } from "../../../src/core/formations/slots";
import type { Discipline, Grip, Shape } from "../../../src/core/formations/types";
import { getHeading, normalizeDegrees } from "../../../src/core/formations/vectors";
import { formatGrip, parseShape } from "../solver/parseShape";
import { relaxShape } from "../solver/relaxShape";
import type { ShapeSource } from "../source";
import type { Violation } from "./findFrameViolations";

const MAX_DRIFT_DEGREES = 35;

function getGripHeading({ poses }: Shape, grip: Grip): number {
  return getHeading(getElement(poses, grip.slot), getElement(poses, grip.targetSlot));
}

/** The solver can close a grip with a wrong hand or side, but only by moving flyers far from their rough poses. */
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
  return drifts
    .map(({ subject, degrees }) => ({ subject, degrees: Math.round(normalizeDegrees(degrees)) }))
    .filter(({ degrees }) => Math.abs(degrees) > MAX_DRIFT_DEGREES)
    .map(({ subject, degrees }) => ({
      rule: "source",
      message: `${subject} is ${degrees}° from the rough poses; check the poses and the sides of the grips`,
    }));
}
