import { getElement } from "../getElement";
import type { FormationModel, Motion, TechniqueName } from "../types";
import { permute, planDive, type DivePlan, type Leg } from "./planDive";
import { completePlanning } from "./planning";

/** One point: the motion that builds a shape, and then the hold of that shape. */
export interface TimelineStep extends Pick<Leg, "kind" | "formationIndex"> {
  motionIndex: number;
  startMs: number;
  /** When the shape is complete and the point scores. */
  completionMs: number;
  endMs: number;
  /** Degrees clockwise by which earlier steps have rotated the team. */
  rotation: number;
  /** The flyer, identified by starting slot, who flies each slot of the motion. */
  flyerBySlot: number[];
}

export interface Timeline {
  motions: Motion[];
  steps: TimelineStep[];
  durationMs: number;
}

export interface TimelineOptions {
  /** The sequence repeats until this many points are scored. */
  pointCount: number;
  durationMs: number;
  technique?: TechniqueName;
}

const MAX_POINT_COUNT = 200;
/** Relative durations. */
const MOTION_WEIGHTS = { transition: 1, inter: 1.8 };
const HOLD_WEIGHT = 0.35;

/** Gives each point of a planned dive its time. The result is plain data that a worklet can read. */
export function scheduleDive(
  { cycle, approach }: DivePlan,
  { pointCount, durationMs }: Omit<TimelineOptions, "technique">,
): Timeline {
  if (!Number.isInteger(pointCount) || pointCount < 1 || pointCount > MAX_POINT_COUNT) {
    throw new RangeError(`pointCount must be an integer from 1 to ${MAX_POINT_COUNT}; received ${pointCount}`);
  }
  if (!(durationMs > 0)) throw new RangeError(`durationMs must be positive; received ${durationMs}`);

  const motions = [...cycle.map((leg) => leg.motion), approach];
  const legs = Array.from({ length: pointCount }, (_, index) => getElement(cycle, index % cycle.length));
  const msPerWeight = durationMs / legs.reduce((sum, leg) => sum + MOTION_WEIGHTS[leg.kind] + HOLD_WEIGHT, 0);

  const steps: TimelineStep[] = [];
  let [startMs, rotation] = [0, 0];
  let flyerBySlot = approach.to.poses.map((_, slot) => slot);
  legs.forEach(({ kind, formationIndex, nextSlots }, index) => {
    const motionIndex = index === 0 ? cycle.length : index % cycle.length;
    const completionMs = startMs + MOTION_WEIGHTS[kind] * msPerWeight;
    const endMs = completionMs + HOLD_WEIGHT * msPerWeight;
    steps.push({ kind, formationIndex, motionIndex, startMs, completionMs, endMs, rotation, flyerBySlot });
    startMs = endMs;
    rotation += getElement(motions, motionIndex).rotation;
    if (nextSlots) flyerBySlot = permute(flyerBySlot, nextSlots);
  });
  return { motions, steps, durationMs };
}

/** Plans and schedules a dive in one call, which blocks until every transition is planned. */
export function createTimeline(formations: readonly FormationModel[], options: TimelineOptions): Timeline {
  return scheduleDive(completePlanning(planDive(formations, options.technique)), options);
}
