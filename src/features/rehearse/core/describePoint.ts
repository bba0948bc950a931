import { describeGrips } from "../../../core/formations/describeGrips";
import { describeTurn, getTurnDegrees } from "../../../core/formations/describeTurn";
import { getElement } from "../../../core/formations/getElement";
import { reassignGrip } from "../../../core/formations/grips";
import type { Timeline, TimelineStep } from "../../../core/formations/motion/createTimeline";
import type { Discipline } from "../../../core/formations/types";

/** One flyer's job in one point. */
export interface PointCue {
  /** Clockwise, which is to the flyer's right. */
  turnDegrees: number;
  turnText: string;
  gripsText: string;
}

/** Team-mates keep the names of the slots that they started in, as their colours and letters do. */
export function describePoint(timeline: Timeline, step: TimelineStep, discipline: Discipline, flyer: number): PointCue {
  const { flyerBySlot, motionIndex } = step;
  const motion = getElement(timeline.motions, motionIndex);
  const subgroups = motion.subgroups.map((subgroup) => ({
    ...subgroup,
    slots: subgroup.slots.map((slot) => getElement(flyerBySlot, slot)),
  }));
  const grips = motion.to.grips.map((grip) => reassignGrip(grip, flyerBySlot));
  return {
    turnDegrees: getTurnDegrees(motion, flyerBySlot.indexOf(flyer)),
    turnText: describeTurn({ ...motion, subgroups }, discipline, flyer),
    gripsText: describeGrips(grips, discipline, flyer),
  };
}
