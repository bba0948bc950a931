import { getTurnDegrees } from "../../src/core/formations/describeTurn";
import { getElement } from "../../src/core/formations/getElement";
import { sampleKeyframes } from "../../src/core/formations/motion/getMotionFrame";
import type { Subgroup } from "../../src/core/formations/types";
import type { BlockTechnique } from "../library/listBlockTechniques";
import { formatSlots } from "./formatSlots";

export interface PlanStep {
  caption: string;
  /** From 0 (the first formation) to 1 (the second). */
  progress: number;
}

/** The grips between subgroups have just opened. */
const BREAK_STEP: PlanStep = { caption: "Break", progress: 0.16 };
const HALF_WAY_STEP: PlanStep = { caption: "Half-way", progress: 0.5 };
/** A picture with less than this left to turn looks like the finished formation. */
const MIN_REMAINING_DEGREES = 60;
const PROGRESS_SAMPLES = Array.from({ length: 1001 }, (_, index) => index / 1000);

function findProgressAtTurn({ turn }: Subgroup, degrees: number): number {
  return PROGRESS_SAMPLES.find((progress) => Math.abs(sampleKeyframes(turn, progress)) >= degrees) ?? 1;
}

/** A picture at each quarter turn of the longest printed turn, or at each half turn when it exceeds 360°. */
function listTurnSteps({ formation, motion }: BlockTechnique): PlanStep[] {
  const totalDegrees = Math.max(...motion.subgroups.map(({ printedDegrees }) => printedDegrees ?? 0));
  const leaders = motion.subgroups.filter(({ printedDegrees }) => printedDegrees === totalDegrees);
  const leaderSlots = leaders.flatMap(({ slots }) => slots);
  const isShared = motion.from.poses.every((_, slot) => Math.abs(getTurnDegrees(motion, slot)) === totalDegrees);
  const intervalDegrees = totalDegrees > 360 ? 180 : 90;

  const steps: PlanStep[] = [];
  for (let degrees = intervalDegrees; degrees <= totalDegrees - MIN_REMAINING_DEGREES; degrees += intervalDegrees) {
    const caption = isShared
      ? `${degrees}° picture`
      : `${formatSlots(formation.discipline, leaderSlots, "letters")} at ${degrees}°`;
    steps.push({ caption, progress: findProgressAtTurn(getElement(leaders, 0), degrees) });
  }
  return steps;
}

/** The pictures that a team stops on when it walks the block: both formations, and two or three between them. */
export function listPlanSteps(block: BlockTechnique): PlanStep[] {
  const { from, to } = block.motion;
  const turnSteps = listTurnSteps(block);
  const isRebuilt = from.name === to.name;
  return [
    { caption: isRebuilt ? `First ${from.name}` : from.name, progress: 0 },
    ...(turnSteps.length >= 2 ? turnSteps : [BREAK_STEP, HALF_WAY_STEP]),
    { caption: isRebuilt ? `Second ${to.name}` : to.name, progress: 1 },
  ];
}
