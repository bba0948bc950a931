import { BODY_RADIUS, findContact } from "../body";
import { getElement } from "../getElement";
import type { Motion, Point, Subgroup } from "../types";
import { easeBetween, getCentroid, getDistance, getHeading, movePoint, subtractPoints } from "../vectors";
import { KEYFRAME_COUNT } from "./createSubgroup";
import { getCenterAt, listEncounters, type Encounter } from "./listEncounters";
import { completePlanning, type Planning } from "./planning";

export interface AvoidanceOptions {
  sampleCount: number;
  maxIterationCount: number;
}

const ORIGIN = { x: 0, y: 0 };
/** The standard deviation, in progress, over which a push is spread to keep paths smooth. */
const PUSH_SPREAD = 0.075;
/** Added to every push, so that the last centimetres do not converge geometrically. */
const PUSH_OVERSHOOT = 4;
const PUSH_GAIN = 0.55;
const GAP_TOLERANCE = 1;

/** The push on the first flyer's subgroup, whose centre is at `offset` from the second's; `undefined` when clear. */
function getPush(encounter: Encounter, offset: Point): Point | undefined {
  const { first, second, clearance, clearRegion } = encounter;
  if (clearRegion && getDistance(offset, clearRegion) <= clearRegion.radius) return undefined;

  const centerDistance = getDistance(subtractPoints(second.center, first.center), offset);
  const minimumMargin = centerDistance - 2 * BODY_RADIUS - clearance;
  const contact = minimumMargin > 0 ? undefined : findContact(first.circles, second.circles, offset);
  const margin = contact ? contact.gap - clearance + GAP_TOLERANCE : minimumMargin;
  if (!contact || margin >= 0) {
    encounter.clearRegion = { ...offset, radius: margin };
    return undefined;
  }
  // The contact normal alone traps interlocked limbs, so it is averaged with two directions that always lead out.
  const headings = [contact.heading, getHeading(ORIGIN, offset), encounter.passingHeading];
  const direction = getCentroid(headings.map((heading) => movePoint(ORIGIN, heading, 1)));
  return movePoint(ORIGIN, getHeading(ORIGIN, direction), PUSH_OVERSHOOT - margin);
}

/** For each sample, its share of a push at each keyframe. The first and last keyframes never move. */
function createPushWeights(progresses: readonly number[]): number[][] {
  const normalization = PUSH_GAIN / (progresses.length * PUSH_SPREAD * Math.sqrt(2 * Math.PI));
  return progresses.map((progress) =>
    Array.from({ length: KEYFRAME_COUNT }, (_, keyframeIndex) => {
      const at = keyframeIndex / (KEYFRAME_COUNT - 1);
      const taper = easeBetween(Math.min(at, 1 - at), 0, 0.14);
      return normalization * taper * Math.exp(-(((at - progress) / PUSH_SPREAD) ** 2) / 2);
    }),
  );
}

/** Moves `subgroup` by `pushes`, which has one entry per sample. */
function applyPushes(subgroup: Subgroup, pushes: readonly Point[], pushWeights: readonly number[][]): void {
  pushes.forEach((push, sampleIndex) => {
    if (push.x === 0 && push.y === 0) return;
    getElement(pushWeights, sampleIndex).forEach((weight, index) => {
      subgroup.x[index] = (subgroup.x[index] ?? 0) + weight * push.x;
      subgroup.y[index] = (subgroup.y[index] ?? 0) + weight * push.y;
    });
  });
}

function addPush(total: Point, push: Point, sign: number): void {
  total.x += sign * push.x;
  total.y += sign * push.y;
}

/** Bends the subgroups' paths apart until flyers on the same level clear each other, or the iterations run out. */
export function* planAvoidance(motion: Motion, { sampleCount, maxIterationCount }: AvoidanceOptions): Planning<Motion> {
  const progresses = Array.from({ length: sampleCount }, (_, index) => (index + 0.5) / sampleCount);
  const encounters = listEncounters(motion, progresses);
  const pushWeights = createPushWeights(progresses);
  const subgroups = motion.subgroups.map((subgroup) => ({ ...subgroup, x: [...subgroup.x], y: [...subgroup.y] }));

  for (let iteration = 0, isClear = false; !isClear && iteration < maxIterationCount; iteration++) {
    yield;
    isClear = true;
    const centers = progresses.map((progress) => subgroups.map((subgroup) => getCenterAt(subgroup, progress)));
    const pushes = subgroups.map(() => progresses.map(() => ({ x: 0, y: 0 })));
    for (const encounter of encounters) {
      const { first, second, sampleIndex } = encounter;
      const sampleCenters = getElement(centers, sampleIndex);
      const firstCenter = getElement(sampleCenters, first.subgroupIndex);
      const push = getPush(encounter, subtractPoints(firstCenter, getElement(sampleCenters, second.subgroupIndex)));
      if (!push) continue;
      isClear = false;
      addPush(getElement(getElement(pushes, first.subgroupIndex), sampleIndex), push, 1);
      addPush(getElement(getElement(pushes, second.subgroupIndex), sampleIndex), push, -1);
    }
    subgroups.forEach((subgroup, index) => applyPushes(subgroup, getElement(pushes, index), pushWeights));
  }
  return { ...motion, subgroups };
}

export function avoidCollisions(motion: Motion, options: AvoidanceOptions): Motion {
  return completePlanning(planAvoidance(motion, options));
}
