import { getGripHands, getGripPoint, solveArms } from "../../../src/core/formations/arms";
import { findContact, getBodyCircles, LEVEL_SEPARATION } from "../../../src/core/formations/body";
import { getElement } from "../../../src/core/formations/getElement";
import { getSlot } from "../../../src/core/formations/slots";
import type { Discipline, Frame } from "../../../src/core/formations/types";
import { getDistance } from "../../../src/core/formations/vectors";
import { formatGrip } from "../solver/parseShape";
import { getHandAngle } from "../solver/relaxShape";

export interface Violation {
  rule: "reach" | "hands" | "overlap" | "subgroups" | "degrees" | "source";
  message: string;
}

/** Centimetres; both absorb the rounding of published coordinates. */
const GRIP_TOLERANCE = 2;
const OVERLAP_TOLERANCE = 2;
/** Degrees outward from straight ahead. Beyond these an arm crosses the helmet or the flyer's own back. */
const POSSIBLE_HAND_ANGLE = { minimum: -35, maximum: 135 };

function findOpenGrips(frame: Frame, discipline: Discipline): Violation[] {
  const arms = solveArms(frame);
  const closedGrips = frame.grips.filter((grip) => grip.closure === 1);
  return closedGrips.flatMap((grip) =>
    getGripHands(grip).flatMap(({ slot, side }): Violation[] => {
      const point = getGripPoint(grip, frame.poses, arms);
      const isOpen = getDistance(getElement(arms, slot)[side].hand, point) > GRIP_TOLERANCE;
      const angle = getHandAngle(getElement(frame.poses, slot), side, point);
      const isTwisted = angle < POSSIBLE_HAND_ANGLE.minimum || angle > POSSIBLE_HAND_ANGLE.maximum;
      if (!isOpen && !isTwisted) return [];
      const problem = isOpen ? "is out of reach" : "crosses the flyer's own body";
      return [{ rule: "reach", message: `"${formatGrip(grip, discipline)}" ${problem}` }];
    }),
  );
}

function findReusedHands(frame: Frame, discipline: Discipline): Violation[] {
  const hands = frame.grips
    .flatMap(getGripHands)
    .map(({ slot, side }) => `${getSlot(discipline, slot).letters} ${side}`);
  return hands
    .filter((hand, index) => hands.indexOf(hand) !== index)
    .map((hand) => ({ rule: "hands", message: `hand "${hand}" holds two grips (a wrist grip occupies both hands)` }));
}

function findOverlaps({ poses }: Frame, discipline: Discipline): Violation[] {
  const circles = poses.map(getBodyCircles);
  return poses.flatMap((pose, slot) =>
    poses.slice(0, slot).flatMap((otherPose, otherSlot): Violation[] => {
      if (Math.abs((pose.height ?? 0) - (otherPose.height ?? 0)) >= LEVEL_SEPARATION) return [];
      if (findContact(getElement(circles, slot), getElement(circles, otherSlot)).gap >= -OVERLAP_TOLERANCE) return [];
      const letters = [otherSlot, slot].map((index) => getSlot(discipline, index).letters);
      return [{ rule: "overlap", message: `${letters.join(" and ")} overlap on the same level` }];
    }),
  );
}

export function findFrameViolations(frame: Frame, discipline: Discipline): Violation[] {
  return [
    ...findOpenGrips(frame, discipline),
    ...findReusedHands(frame, discipline),
    ...findOverlaps(frame, discipline),
  ];
}
