import { findRotation } from "../../../src/core/formations/findRotation";
import { getElement } from "../../../src/core/formations/getElement";
import { isSameGrip } from "../../../src/core/formations/grips";
import { avoidCollisions } from "../../../src/core/formations/motion/avoidCollisions";
import { createSubgroup } from "../../../src/core/formations/motion/createSubgroup";
import { getSubgroupCenter } from "../../../src/core/formations/motion/getMotionFrame";
import { getSlots } from "../../../src/core/formations/slots";
import type { Block, Discipline, Shape, Technique } from "../../../src/core/formations/types";
import {
  getCentroid,
  getHeading,
  movePoint,
  normalizeDegrees,
  rotatePoint,
} from "../../../src/core/formations/vectors";
import type { BlockSource, SubgroupSource } from "../source";
import { parseShape, parseSlot } from "./parseShape";
import { relaxShape, roundShape } from "./relaxShape";

const AVOIDANCE_OPTIONS = { sampleCount: 72, maxIterationCount: 200 };
const OVER_WAYPOINTS = [
  { at: 0.25, height: 60 },
  { at: 0.75, height: 60 },
];
const ORIGIN = { x: 0, y: 0 };

type ParsedSubgroup = Omit<SubgroupSource<string>, "slots"> & { slots: number[] };

function parseSubgroups(sources: readonly SubgroupSource<string>[], discipline: Discipline): ParsedSubgroup[] {
  const subgroups = sources.map((source) => ({
    ...source,
    slots: source.slots.map((letters) => parseSlot(letters, discipline)),
  }));
  const slots = subgroups.flatMap((subgroup) => subgroup.slots);
  if (slots.length !== getSlots(discipline).length || new Set(slots).size !== slots.length) {
    throw new Error(
      `subgroups must list each slot once; received ${sources.map((source) => source.slots).join(" | ")}`,
    );
  }
  const invalidWaypoint = sources.flatMap((source) => source.waypoints ?? []).find(({ at }) => !(at > 0 && at < 1));
  if (invalidWaypoint) throw new Error(`waypoint.at must be between 0 and 1 exclusive; received ${invalidWaypoint.at}`);
  return subgroups;
}

/** The degrees beyond `subgroup.turn` that it must turn to get from `first` to `second`. */
function getExcessTurn(first: Shape, second: Shape, { slots, turn }: ParsedSubgroup): number {
  const getPoses = (shape: Shape): Shape["poses"] => slots.map((slot) => getElement(shape.poses, slot));
  return normalizeDegrees(findRotation(getPoses(first), getPoses(second)) - turn);
}

/** The rotation of `second` at which the subgroups, on average, turn exactly their degrees. */
function findSecondRotation(first: Shape, second: Shape, subgroups: readonly ParsedSubgroup[]): number {
  const directions = subgroups.map((subgroup) => movePoint(ORIGIN, getExcessTurn(first, second, subgroup), 1));
  return Math.round(-getHeading(ORIGIN, getCentroid(directions)));
}

function solveTechnique(first: Shape, second: Shape, sources: readonly ParsedSubgroup[], rotation: number): Technique {
  const directSubgroups = sources.map((source) => {
    const { slots, turn, isPrinted = true, isOver = false, waypoints = [] } = source;
    return createSubgroup({
      slots,
      printedDegrees: isPrinted && turn !== 0 ? Math.abs(turn) : null,
      start: getSubgroupCenter(first, slots),
      end: rotatePoint(getSubgroupCenter(second, slots), rotation),
      turn: turn + normalizeDegrees(getExcessTurn(first, second, source) + rotation),
      waypoints: isOver ? [...waypoints, ...OVER_WAYPOINTS] : waypoints,
    });
  });
  const motion = { from: first, to: second, heldGrips: [], rotation, subgroups: directSubgroups };
  const subgroups = avoidCollisions(motion, AVOIDANCE_OPTIONS).subgroups.map((subgroup) => ({
    ...subgroup,
    x: subgroup.x.map(Math.round),
    y: subgroup.y.map(Math.round),
    turn: subgroup.turn.map(Math.round),
    height: subgroup.height.map(Math.round),
  }));
  return { rotation, subgroups };
}

function parseNextSlots(source: BlockSource<string>, discipline: Discipline): number[] {
  const nextSlots = getSlots(discipline).map(({ letters }) =>
    parseSlot(source.nextSlots?.[letters] ?? letters, discipline),
  );
  if (new Set(nextSlots).size !== nextSlots.length) {
    throw new Error(`nextSlots must be a permutation; received ${JSON.stringify(source.nextSlots)}`);
  }
  return nextSlots;
}

/** Derives the inter from the solved `first` shape, the second shape, and each subgroup's turn. */
export function solveBlock(source: BlockSource<string>, first: Shape, discipline: Discipline): Block {
  const subgroups = parseSubgroups(source.inter, discipline);
  const relaxedSecond = source.second === source.first ? first : relaxShape(parseShape(source.second, discipline));
  const second = roundShape(relaxedSecond, findSecondRotation(first, relaxedSecond, subgroups));
  const heldGrips = first.grips.filter(
    (grip) =>
      subgroups.some(({ slots }) => slots.includes(grip.slot) && slots.includes(grip.targetSlot)) &&
      second.grips.some((secondGrip) => isSameGrip(grip, secondGrip)),
  );
  const verticalSubgroups = source.vertical && parseSubgroups(source.vertical, discipline);
  return {
    second,
    heldGrips,
    nextSlots: parseNextSlots(source, discipline),
    onLevel: solveTechnique(first, second, subgroups, 0),
    vertical:
      verticalSubgroups &&
      solveTechnique(first, second, verticalSubgroups, findSecondRotation(first, second, verticalSubgroups)),
  };
}
