import { getElement } from "../../src/core/formations/getElement";
import type { Side } from "../../src/core/formations/types";
import type { GripSource, RoughPose, ShapeSource } from "./source";

/** `holder` faces `target` from `side` of `target`, and takes that side's arm and leg. */
export function takeSidebody<Slot extends string>(holder: Slot, target: Slot, side: Side): GripSource<Slot>[] {
  const otherSide = side === "left" ? "right" : "left";
  return [`${holder} ${side} > ${target} ${side} arm`, `${holder} ${otherSide} > ${target} ${side} leg`];
}

/** `holder` is behind `target`, and takes both legs. */
export function takeCat<Slot extends string>(holder: Slot, target: Slot): GripSource<Slot>[] {
  return [`${holder} left > ${target} left leg`, `${holder} right > ${target} right leg`];
}

/** Side by side and head to foot, each with the other on `side`: each takes the other's near leg. */
export function takeCompressed<Slot extends string>(first: Slot, second: Slot, side: Side): GripSource<Slot>[] {
  return [`${first} ${side} > ${second} ${side} leg`, `${second} ${side} > ${first} ${side} leg`];
}

/** Face to face, with both wrists. */
export function takeBothWrists<Slot extends string>(first: Slot, second: Slot): GripSource<Slot>[] {
  return [`${first} left > ${second} right wrist`, `${first} right > ${second} left wrist`];
}

/** `left` and `right` face in behind `front`, hold each other's wrist, and each take the leg of `front` on their side. */
export function takeTriangle<Slot extends string>(front: Slot, left: Slot, right: Slot): GripSource<Slot>[] {
  return [
    `${left} left > ${front} left leg`,
    `${right} right > ${front} right leg`,
    `${left} right > ${right} left wrist`,
  ];
}

function listRingPairs<Slot extends string>(slots: readonly Slot[]): [Slot, Slot][] {
  return slots.map((slot, index) => [slot, getElement(slots, (index + 1) % slots.length)]);
}

/** A ring that faces in and holds wrists. */
export function takeStar<Slot extends string>(clockwiseSlots: readonly Slot[]): GripSource<Slot>[] {
  return listRingPairs(clockwiseSlots).map(([slot, next]) => `${slot} left > ${next} right wrist` as const);
}

/** A ring in which each flyer's `insideHand` takes the inside leg of the next flyer in `slots`. */
export function takeDonut<Slot extends string>(slots: readonly Slot[], insideHand: Side): GripSource<Slot>[] {
  return listRingPairs(slots).map(([slot, next]) => `${slot} ${insideHand} > ${next} ${insideHand} leg` as const);
}

/** `shape` with other flyers in its positions: `{ P: "OC" }` puts Outside Center where Point was. */
export function reassignShape<Slot extends string>(
  shape: ShapeSource<Slot>,
  replacements: Partial<Record<Slot, Slot>>,
): ShapeSource<Slot> {
  const replaceSlot = (slot: string): Slot => replacements[slot as Slot] ?? (slot as Slot);
  const poses = Object.entries(shape.poses).map(([slot, pose]) => [replaceSlot(slot), pose]);
  return {
    ...shape,
    keys: shape.keys.map(replaceSlot),
    poses: Object.fromEntries(poses) as ShapeSource<Slot>["poses"],
    grips: shape.grips.map((grip) => grip.replace(/[A-Z]+/g, replaceSlot) as GripSource<Slot>),
  };
}

/** `shape` with left and right exchanged. */
export function mirrorShape<Slot extends string>(shape: ShapeSource<Slot>): ShapeSource<Slot> {
  const poses = Object.entries<RoughPose>(shape.poses).map(([slot, [x, y, heading]]) => [slot, [-x, y, -heading]]);
  const swapSide = (side: string): Side => (side === "left" ? "right" : "left");
  return {
    ...shape,
    poses: Object.fromEntries(poses) as ShapeSource<Slot>["poses"],
    grips: shape.grips.map((grip) => grip.replace(/left|right/g, swapSide) as GripSource<Slot>),
  };
}
