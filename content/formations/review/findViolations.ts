import { getElement } from "../../../src/core/formations/getElement";
import { getInterMotion } from "../../../src/core/formations/motion/getInterMotion";
import { getMotionFrame, getShapeFrame, sampleKeyframes } from "../../../src/core/formations/motion/getMotionFrame";
import { getSlot } from "../../../src/core/formations/slots";
import type { Discipline, Grip, Motion, Shape, Subgroup } from "../../../src/core/formations/types";
import { solveFormation, type PoolEntry } from "../solver/solveFormation";
import type { ShapeSource, SubgroupSource } from "../source";
import { findDriftViolations } from "./findDriftViolations";
import { findFrameViolations, type Violation } from "./findFrameViolations";

const INTER_SAMPLE_COUNT = 120;
/** Formations are bent as they are flown, and the rules ask only for roughly the printed degrees. */
const TURN_TOLERANCE_DEGREES = 45;

function addPrefix(prefix: string, violations: readonly Violation[]): Violation[] {
  return violations.map((violation) => ({ ...violation, message: `${prefix}: ${violation.message}` }));
}

function findShapeViolations(shape: Shape, source: ShapeSource<string>, discipline: Discipline): Violation[] {
  return [...findFrameViolations(getShapeFrame(shape), discipline), ...findDriftViolations(source, discipline)];
}

function isConnected(slots: readonly number[], grips: readonly Grip[]): boolean {
  const reachedSlots = new Set(slots.slice(0, 1));
  for (const slot of reachedSlots) {
    for (const grip of grips) {
      if (grip.slot === slot || grip.targetSlot === slot) reachedSlots.add(grip.slot).add(grip.targetSlot);
    }
  }
  return reachedSlots.size === slots.length && slots.every((slot) => reachedSlots.has(slot));
}

function findSubgroupViolations(
  motion: Motion,
  subgroup: Subgroup,
  expectedTurn: number,
  discipline: Discipline,
): Violation[] {
  const violations: Violation[] = [];
  if (!isConnected(subgroup.slots, motion.heldGrips)) {
    violations.push({ rule: "subgroups", message: "is not joined by grips that both shapes have" });
  }
  const turn = sampleKeyframes(subgroup.turn, 1);
  if (Math.abs(turn - expectedTurn) > TURN_TOLERANCE_DEGREES) {
    violations.push({ rule: "degrees", message: `turns ${turn}°; expected ${expectedTurn}°` });
  }
  const turnSteps = subgroup.turn.slice(1).map((value, index) => value - getElement(subgroup.turn, index));
  if (subgroup.printedDegrees !== null && turnSteps.some((step) => step * turn < 0)) {
    violations.push({ rule: "degrees", message: "reverses its turn" });
  }
  return addPrefix(subgroup.slots.map((slot) => getSlot(discipline, slot).letters).join("+"), violations);
}

function findInterViolations(
  motion: Motion,
  sources: readonly SubgroupSource<string>[],
  discipline: Discipline,
): Violation[] {
  const firstOccurrences = new Map<string, Violation>();
  for (let index = 1; index < INTER_SAMPLE_COUNT; index++) {
    const progress = index / INTER_SAMPLE_COUNT;
    for (const { rule, message } of findFrameViolations(getMotionFrame(motion, progress), discipline)) {
      if (firstOccurrences.has(message)) continue;
      firstOccurrences.set(message, { rule, message: `${message}, from progress ${progress.toFixed(2)}` });
    }
  }
  const subgroupViolations = motion.subgroups.flatMap((subgroup, index) =>
    findSubgroupViolations(motion, subgroup, getElement(sources, index).turn, discipline),
  );
  return [...subgroupViolations, ...firstOccurrences.values()];
}

/** Solves `entry` and lists every rule of the model that the result breaks. */
export function findViolations(entry: PoolEntry): Violation[] {
  const { source, discipline } = entry;
  const { geometry } = solveFormation(entry);
  const violations = addPrefix("first", findShapeViolations(geometry.first, source.first, discipline));
  if (!geometry.block || !("inter" in source)) return violations;

  violations.push(...addPrefix("second", findShapeViolations(geometry.block.second, source.second, discipline)));
  for (const [technique, subgroups] of [
    ["onLevel", source.inter],
    ["vertical", source.vertical],
  ] as const) {
    const motion = getInterMotion(geometry, technique);
    if (motion && subgroups)
      violations.push(...addPrefix(technique, findInterViolations(motion, subgroups, discipline)));
  }
  return violations;
}
