import { getElement } from "../getElement";
import type { Point, Subgroup } from "../types";
import { easeBetween, interpolate } from "../vectors";

export const KEYFRAME_COUNT = 25;

/** Turning starts after the grips open and ends before they close. */
const TURN_MARGIN = 0.07;

/** A constraint on a subgroup at one moment. Each omitted field is interpolated. */
export interface Waypoint {
  /** Progress, between 0 and 1 exclusive. */
  at: number;
  /** Centimetres from the straight path between the subgroup's two centres. */
  offset?: readonly [x: number, y: number];
  /** Degrees clockwise turned so far. */
  turn?: number;
  height?: number;
}

export interface SubgroupPlan extends Pick<Subgroup, "slots" | "printedDegrees"> {
  start: Point;
  end: Point;
  turn: number;
  waypoints: readonly Waypoint[];
}

interface Knot {
  at: number;
  value: number;
}

function createKnots(
  waypoints: readonly Waypoint[],
  getValue: (waypoint: Waypoint) => number | undefined,
  endValue = 0,
): Knot[] {
  const knots = waypoints.flatMap((waypoint) => {
    const value = getValue(waypoint);
    return value === undefined ? [] : [{ at: waypoint.at, value }];
  });
  return [{ at: 0, value: 0 }, ...knots.sort((first, second) => first.at - second.at), { at: 1, value: endValue }];
}

function findKnotInterval(knots: readonly Knot[], progress: number): [Knot, Knot] {
  const endIndex = Math.max(
    1,
    knots.findIndex((knot) => knot.at >= progress),
  );
  return [getElement(knots, endIndex - 1), getElement(knots, endIndex)];
}

/** Comes to rest at every knot. */
function sampleEased(knots: readonly Knot[], progress: number): number {
  const [start, end] = findKnotInterval(knots, progress);
  return interpolate(start.value, end.value, easeBetween(progress, start.at, end.at));
}

/** Accelerates once and brakes once, passing the inner knots without stopping. */
function sampleContinuous(knots: readonly Knot[], progress: number): number {
  const ease = (value: number): number => easeBetween(value, TURN_MARGIN, 1 - TURN_MARGIN);
  const [start, end] = findKnotInterval(knots, progress);
  const span = ease(end.at) - ease(start.at);
  return span === 0 ? end.value : interpolate(start.value, end.value, (ease(progress) - ease(start.at)) / span);
}

/** The keyframes of a subgroup's direct path, before collision avoidance. */
export function createSubgroup({ slots, printedDegrees, start, end, turn, waypoints }: SubgroupPlan): Subgroup {
  const progresses = Array.from({ length: KEYFRAME_COUNT }, (_, index) => index / (KEYFRAME_COUNT - 1));
  const createAxis = (axis: "x" | "y"): number[] => {
    const offsetKnots = createKnots(waypoints, ({ offset }) => offset?.[axis === "x" ? 0 : 1]);
    return progresses.map(
      (progress) =>
        interpolate(start[axis], end[axis], easeBetween(progress, TURN_MARGIN, 1 - TURN_MARGIN)) +
        sampleEased(offsetKnots, progress),
    );
  };
  const turnKnots = createKnots(waypoints, (waypoint) => waypoint.turn, turn);
  const heightKnots = createKnots(waypoints, (waypoint) => waypoint.height);
  return {
    slots,
    printedDegrees,
    x: createAxis("x"),
    y: createAxis("y"),
    turn: progresses.map((progress) => sampleContinuous(turnKnots, progress)),
    height: progresses.map((progress) => sampleEased(heightKnots, progress)),
  };
}
