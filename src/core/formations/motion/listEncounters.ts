import { getBodyCircles, LEVEL_SEPARATION, type Circle } from "../body";
import { getElement } from "../getElement";
import type { Motion, Point, Subgroup } from "../types";
import { easeBetween, getHeading, normalizeDegrees, subtractPoints } from "../vectors";
import { getSubgroupPoses, sampleKeyframes } from "./getMotionFrame";

/** The gap to keep in the middle of a motion. It leaves room for arms, and shrinks to 0 at both ends. */
const CLEARANCE = 22;

export interface EncounterBody {
  subgroupIndex: number;
  /** Relative to the subgroup's centre, as are `circles`. */
  center: Point;
  circles: Circle[];
  height: number;
}

/** Two flyers of different subgroups who are on the same level at one sampled moment. */
export interface Encounter {
  sampleIndex: number;
  first: EncounterBody;
  second: EncounterBody;
  clearance: number;
  /** The side of `second` that `first` should be on, so that the two pass each other consistently. */
  passingHeading: number;
  /** While the subgroups' relative position stays in this circle, the flyers are known to be clear. */
  clearRegion?: Circle;
}

export function getCenterAt(subgroup: Subgroup, progress: number): Point {
  return { x: sampleKeyframes(subgroup.x, progress), y: sampleKeyframes(subgroup.y, progress) };
}

/** The heading from `second` to `first` at each progress, sweeping evenly the way their paths wind. */
function getPassingHeadings(first: Subgroup, second: Subgroup, progresses: readonly number[]): number[] {
  const headings = progresses.map((progress) =>
    getHeading(getCenterAt(second, progress), getCenterAt(first, progress)),
  );
  const sweep = headings
    .slice(1)
    .reduce((sum, heading, index) => sum + normalizeDegrees(heading - getElement(headings, index)), 0);
  return progresses.map((progress) => getElement(headings, 0) + sweep * easeBetween(progress, 0.1, 0.9));
}

function getBodies(motion: Motion, subgroupIndex: number, progress: number): EncounterBody[] {
  const subgroup = getElement(motion.subgroups, subgroupIndex);
  const subgroupCenter = getCenterAt(subgroup, progress);
  return getSubgroupPoses(motion, subgroup, progress).map((pose) => {
    const center = subtractPoints(pose, subgroupCenter);
    return { subgroupIndex, center, circles: getBodyCircles({ ...pose, ...center }), height: pose.height ?? 0 };
  });
}

export function listEncounters(motion: Motion, progresses: readonly number[]): Encounter[] {
  const bodies = motion.subgroups.map((_, index) => progresses.map((progress) => getBodies(motion, index, progress)));
  const encounters: Encounter[] = [];
  motion.subgroups.forEach((firstSubgroup, firstIndex) => {
    motion.subgroups.slice(0, firstIndex).forEach((secondSubgroup, secondIndex) => {
      getPassingHeadings(firstSubgroup, secondSubgroup, progresses).forEach((passingHeading, sampleIndex) => {
        const progress = getElement(progresses, sampleIndex);
        const clearance = CLEARANCE * easeBetween(Math.min(progress, 1 - progress), 0.04, 0.3);
        for (const first of getElement(getElement(bodies, firstIndex), sampleIndex)) {
          for (const second of getElement(getElement(bodies, secondIndex), sampleIndex)) {
            if (Math.abs(first.height - second.height) >= LEVEL_SEPARATION) continue;
            encounters.push({ sampleIndex, first, second, clearance, passingHeading });
          }
        }
      });
    });
  });
  return encounters;
}
