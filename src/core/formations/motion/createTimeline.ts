import { getElement } from "../getElement";
import { reassignGrip } from "../grips";
import type { FormationModel, Geometry, Motion, Shape, TechniqueName } from "../types";
import { createApproach, createTransition } from "./createTransition";
import { getInterMotion } from "./getInterMotion";

/** One point: the motion that builds a shape, and then the hold of that shape. */
export interface TimelineStep {
  kind: "transition" | "inter";
  /** The index, in the sequence, of the formation being built. */
  formationIndex: number;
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

type Leg = Pick<TimelineStep, "kind" | "formationIndex"> & { motion: Motion; nextSlots?: number[] };

/** Moves the element at each index i to index `newSlots[i]`. */
function permute<Element>(elements: readonly Element[], newSlots: readonly number[]): Element[] {
  return elements.map((_, slot) => getElement(elements, newSlots.indexOf(slot)));
}

/** The last shape of a formation, indexed by the slots that its flyers continue in. */
function getExitShape({ first, block }: Geometry): Shape {
  if (!block) return first;
  const { second, nextSlots } = block;
  const grips = second.grips.map((grip) => reassignGrip(grip, nextSlots));
  return { ...second, poses: permute(second.poses, nextSlots), grips };
}

/** The motions of one pass through the sequence, starting with the transition from its last formation. */
function createCycle(formations: readonly FormationModel[], technique?: TechniqueName): Leg[] {
  return formations.flatMap(({ geometry }, formationIndex): Leg[] => {
    const previous = getElement(formations, (formationIndex + formations.length - 1) % formations.length);
    const motion = createTransition(getExitShape(previous.geometry), geometry.first);
    const transition: Leg = { kind: "transition", formationIndex, motion };
    const inter = getInterMotion(geometry, technique);
    const nextSlots = geometry.block?.nextSlots;
    return inter ? [transition, { kind: "inter", formationIndex, motion: inter, nextSlots }] : [transition];
  });
}

/** Plans a dive through `formations`, which share a discipline. The result is plain data that a worklet can read. */
export function createTimeline(formations: readonly FormationModel[], options: TimelineOptions): Timeline {
  const { pointCount, durationMs, technique } = options;
  if (formations.length === 0) throw new RangeError("formations must not be empty");
  if (!Number.isInteger(pointCount) || pointCount < 1 || pointCount > MAX_POINT_COUNT) {
    throw new RangeError(`pointCount must be an integer from 1 to ${MAX_POINT_COUNT}; received ${pointCount}`);
  }
  if (!(durationMs > 0)) throw new RangeError(`durationMs must be positive; received ${durationMs}`);

  const firstShape = getElement(formations, 0).geometry.first;
  const cycle = createCycle(formations, technique);
  const motions = [...cycle.map((leg) => leg.motion), createApproach(firstShape)];
  const legs = Array.from({ length: pointCount }, (_, index) => getElement(cycle, index % cycle.length));
  const msPerWeight = durationMs / legs.reduce((sum, leg) => sum + MOTION_WEIGHTS[leg.kind] + HOLD_WEIGHT, 0);

  const steps: TimelineStep[] = [];
  let [startMs, rotation] = [0, 0];
  let flyerBySlot = firstShape.poses.map((_, slot) => slot);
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
