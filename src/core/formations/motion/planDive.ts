import { getElement } from "../getElement";
import { reassignGrip } from "../grips";
import type { FormationModel, Geometry, Motion, Shape, TechniqueName } from "../types";
import { planApproach, planTransition } from "./createTransition";
import { getInterMotion } from "./getInterMotion";
import type { Planning } from "./planning";

/** The motion that builds one point. */
export interface Leg {
  kind: "transition" | "inter";
  /** The index, in the sequence, of the formation being built. */
  formationIndex: number;
  motion: Motion;
  nextSlots?: number[];
}

/** A dive's motions, which do not depend on its pace. */
export interface DivePlan {
  /** One pass through the sequence, starting with the transition from its last formation. */
  cycle: Leg[];
  /** Replaces the first motion of the first pass. */
  approach: Motion;
}

/** Moves the element at each index i to index `newSlots[i]`. */
export function permute<Element>(elements: readonly Element[], newSlots: readonly number[]): Element[] {
  return elements.map((_, slot) => getElement(elements, newSlots.indexOf(slot)));
}

/** The last shape of a formation, indexed by the slots that its flyers continue in. */
export function getExitShape({ first, block }: Geometry): Shape {
  if (!block) return first;
  const { second, nextSlots } = block;
  const grips = second.grips.map((grip) => reassignGrip(grip, nextSlots));
  return { ...second, poses: permute(second.poses, nextSlots), grips };
}

/** `formations` must share a discipline. */
export function* planDive(formations: readonly FormationModel[], technique?: TechniqueName): Planning<DivePlan> {
  if (formations.length === 0) throw new RangeError("formations must not be empty");
  const cycle: Leg[] = [];
  for (const [formationIndex, { geometry }] of formations.entries()) {
    const previous = getElement(formations, (formationIndex + formations.length - 1) % formations.length);
    const motion = yield* planTransition(getExitShape(previous.geometry), geometry.first);
    cycle.push({ kind: "transition", formationIndex, motion });
    const inter = getInterMotion(geometry, technique);
    if (inter) cycle.push({ kind: "inter", formationIndex, motion: inter, nextSlots: geometry.block?.nextSlots });
  }
  return { cycle, approach: yield* planApproach(getElement(formations, 0).geometry.first) };
}
